import type { IconKey } from '@kaurimi/core/rules/icons';
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { EmojiPicker } from '@/components/form/EmojiPicker';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { corner } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

import type { GoalFormState } from '../useGoalForm';

const SUGGESTED_ICONS: IconKey[] = ['bike', 'game', 'toy', 'puzzle', 'ball', 'headphones', 'ticket', 'trip'];

export function PictureField({
  form,
  storedPhotoUrl,
}: {
  form: GoalFormState;
  storedPhotoUrl: string | null;
}) {
  const { t } = useLocale();
  const { value: icon, onChange } = useController({ control: form.control, name: 'icon' }).field;
  const { newPhoto, picker, removePhoto } = form.photo;
  const unchangedPhotoUrl = newPhoto === undefined ? storedPhotoUrl : null;
  const hasPhoto = Boolean(newPhoto ?? unchangedPhotoUrl);
  const photoLabel = t('goals.form.photo');
  return (
    <>
      {hasPhoto ? (
        <Row wrap>
          {newPhoto && (
            <Image source={newPhoto.uri} accessible accessibilityLabel={photoLabel} style={styles.photo} />
          )}
          {unchangedPhotoUrl ? (
            <RemotePhoto url={unchangedPhotoUrl} label={photoLabel} style={styles.photo} />
          ) : null}
          <Button
            variant="plain"
            icon="trash-outline"
            label={t('goals.form.removePhoto')}
            onPress={removePhoto}
          />
        </Row>
      ) : (
        <EmojiPicker value={icon} onChange={onChange} suggestions={SUGGESTED_ICONS} />
      )}
      <Button
        variant="outline"
        icon="image-outline"
        label={t(hasPhoto ? 'goals.form.changePhoto' : 'goals.form.usePhoto')}
        isLoading={picker.isPending}
        onPress={picker.mutate}
      />
      <ErrorNotice error={picker.error} />
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 96, borderRadius: corner.lg } });
