import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { LocalPhoto } from '@/lib/photos/types';

import { CameraSheet } from './CameraSheet';

interface CameraButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'style'> {
  onCapture(photo: LocalPhoto): void;
}

export function CameraButton({ onCapture, ...buttonProps }: CameraButtonProps) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function acceptCapture(photo: LocalPhoto): void {
    setIsCameraOpen(false);
    onCapture(photo);
  }

  return (
    <>
      <Button {...buttonProps} icon="camera" isLarge onPress={() => setIsCameraOpen(true)} />
      {isCameraOpen && <CameraSheet onCapture={acceptCapture} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}
