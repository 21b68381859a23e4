import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useLocale } from '@/lib/i18n/useLocale';
import type { LocalPhoto } from '@/lib/photos/types';

import { CameraPreview } from './CameraPreview';

interface CameraSheetProps {
  onCapture(photo: LocalPhoto): void;
  onClose(): void;
}

/** Requests the camera permission when it opens. */
export function CameraSheet({ onCapture, onClose }: CameraSheetProps) {
  const { t } = useLocale();
  const [permission] = useCameraPermissions({ request: true });

  function openDeviceSettings(): void {
    // The permission is read again the next time that the sheet opens.
    onClose();
    void openSettings();
  }

  const settingsButton = { label: t('tasks.camera.openSettings'), onPress: openDeviceSettings };
  return (
    <Sheet title={t('tasks.camera.title')} onClose={onClose}>
      {permission === null && <Spinner />}
      {permission?.granted === true && <CameraPreview onCapture={onCapture} />}
      {permission?.granted === false && (
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title={t('tasks.camera.deniedTitle')}
          message={t('tasks.camera.deniedMessage')}
          action={Platform.OS === 'web' ? undefined : settingsButton}
        />
      )}
    </Sheet>
  );
}
