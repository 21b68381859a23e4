import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { ButtonProps } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';
import type { MutationState } from '@/lib/useGuardedMutation';

import { ActionButtons } from './ActionButtons';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  /** The mutation that `confirm` starts. */
  mutation?: MutationState;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  mutation,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <ActionButtons
        primary={{ ...confirm, isLoading: mutation?.isPending }}
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        error={mutation?.error}
      />
    </Sheet>
  );
}
