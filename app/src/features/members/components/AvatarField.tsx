import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { corner } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

import type { AvatarDraft } from '../useAvatarDraft';

const AVATAR_SIZE = 64;

interface AvatarFieldProps {
  avatar: AvatarDraft;
  name: string;
  colorIndex: number;
}

export function AvatarField({ avatar, name, colorIndex }: AvatarFieldProps) {
  const { t } = useLocale();
  const { picker, pickedPhoto, savedUrl } = avatar;
  const hasPhoto = pickedPhoto !== null || savedUrl !== null;
  return (
    <FieldFrame
      label={t('members.form.photo')}
      error={picker.isError ? t('members.form.photoFailed') : undefined}
    >
      <Row>
        {pickedPhoto ? (
          <Image
            source={pickedPhoto.uri}
            accessible
            accessibilityLabel={t('members.form.pickedPhoto')}
            style={styles.preview}
          />
        ) : (
          <Avatar member={{ name: name || '?', colorIndex, avatarUrl: savedUrl }} size={AVATAR_SIZE} />
        )}
        <Column grow>
          <Button
            variant="outline"
            label={t(hasPhoto ? 'members.form.changePhoto' : 'members.form.choosePhoto')}
            onPress={picker.mutate}
          />
        </Column>
        {hasPhoto && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('members.form.removePhoto')}
            onPress={avatar.removePhoto}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: corner.pill },
});
