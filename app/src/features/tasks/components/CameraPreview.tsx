import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SubmitButtons } from '@/components/form/SubmitButtons';
import { Notice } from '@/components/ui/Notice';
import { corner } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { preparePhoto } from '@/lib/photos/preparePhoto';
import type { LocalPhoto } from '@/lib/photos/types';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const WINDOW_HEIGHT_RATIO = 0.5;

/** Requires the camera permission. */
export function CameraPreview({ onCapture }: { onCapture(photo: LocalPhoto): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useGuardedMutation({
    mutationFn: async (camera: CameraView) => preparePhoto(await camera.takePictureAsync()),
    onSuccess: onCapture,
  });

  if (cameraStatus === 'failed') return <Notice tone="warning" message={t('tasks.camera.unavailable')} />;
  return (
    <>
      <View aria-hidden style={[styles.frame, { height }]}>
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => setCameraStatus((status) => (status === 'failed' ? status : 'ready'))}
          onMountError={() => setCameraStatus('failed')}
          style={styles.camera}
        />
      </View>
      <SubmitButtons
        label={t('tasks.camera.capture')}
        icon="camera"
        onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
        isDisabled={cameraStatus !== 'ready'}
        mutation={capture}
      />
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { borderRadius: corner.xl, overflow: 'hidden', backgroundColor: palette.track },
  camera: { flex: 1 },
}));
