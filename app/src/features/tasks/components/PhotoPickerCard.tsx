import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import type { LocalPhoto } from '@/lib/photos/types';
import { useLibraryPicker } from '@/lib/photos/useLibraryPicker';

import { CameraButton } from './CameraButton';
import { usePhotoStyles } from './photoStyles';

interface PhotoPickerCardProps {
  photo: LocalPhoto | null;
  isRequired: boolean;
  isUploading: boolean;
  onChange(photo: LocalPhoto | null): void;
}

export function PhotoPickerCard({ photo, isRequired, isUploading, onChange }: PhotoPickerCardProps) {
  const photoStyles = usePhotoStyles();
  const { t } = useLocale();
  const picker = useLibraryPicker(onChange);

  if (photo) {
    const removeButton = (
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('tasks.photo.remove')}
        onPress={() => onChange(null)}
        isDisabled={isUploading}
      />
    );
    return (
      <Card title={t('tasks.photo.title')} trailing={removeButton}>
        <Image
          source={photo.uri}
          contentFit="contain"
          accessible
          accessibilityLabel={t('tasks.photo.draftLabel')}
          style={photoStyles.photo}
        />
      </Card>
    );
  }

  return (
    <Card
      title={t('tasks.photo.title')}
      description={t(isRequired ? 'tasks.photo.required' : 'tasks.photo.optional')}
    >
      <Row gap="sm" wrap>
        <CameraButton
          variant="outline"
          label={t('tasks.photo.camera')}
          onCapture={onChange}
          style={styles.button}
        />
        <Button
          variant="outline"
          isLarge
          style={styles.button}
          icon="images"
          label={t('tasks.photo.library')}
          onPress={picker.mutate}
          isLoading={picker.isPending}
        />
      </Row>
      {picker.isError && <Notice tone="danger" message={t('tasks.photo.unreadable')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
