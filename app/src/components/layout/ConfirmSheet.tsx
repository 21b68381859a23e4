import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { ButtonProps } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';

import { ActionButtons } from './ActionButtons';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  error?: unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  error,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <ActionButtons
        primary={confirm}
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        error={error}
      />
    </Sheet>
  );
}
