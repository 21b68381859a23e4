import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { pickLibraryPhoto } from '@/lib/photos/preparePhoto';
import type { LocalPhoto } from '@/lib/photos/types';

import { CameraSheet } from './CameraSheet';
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
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const libraryPick = useMutation({
    mutationFn: () => pickLibraryPhoto(),
    onSuccess: (pickedPhoto) => pickedPhoto && onChange(pickedPhoto),
  });

  function acceptCapture(capturedPhoto: LocalPhoto): void {
    setIsCameraOpen(false);
    onChange(capturedPhoto);
  }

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

  const buttonProps = { variant: 'outline', isLarge: true, style: styles.button } as const;
  return (
    <Card
      title={t('tasks.photo.title')}
      description={t(isRequired ? 'tasks.photo.required' : 'tasks.photo.optional')}
    >
      <Row gap="sm" wrap>
        <Button
          {...buttonProps}
          icon="camera"
          label={t('tasks.photo.camera')}
          onPress={() => setIsCameraOpen(true)}
        />
        <Button
          {...buttonProps}
          icon="images"
          label={t('tasks.photo.library')}
          onPress={() => libraryPick.mutate()}
          isLoading={libraryPick.isPending}
        />
      </Row>
      {libraryPick.isError && <Notice tone="danger" message={t('tasks.photo.unreadable')} />}
      {isCameraOpen && <CameraSheet onCapture={acceptCapture} onClose={() => setIsCameraOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
