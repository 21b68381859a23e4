import type { PropsWithChildren } from 'react';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { useVoiceOverAnnouncement } from '@/lib/useVoiceOverAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  useVoiceOverAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="captionStrong" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
