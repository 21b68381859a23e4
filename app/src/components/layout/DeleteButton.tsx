import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';

import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  /** Also the title of the confirmation sheet. */
  label: string;
  /** States what the deletion does. */
  message: string;
  onConfirm(): void;
}

export function DeleteButton({ label, message, onConfirm }: DeleteButtonProps) {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="outlineDanger" icon="trash" label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title={label}
          message={message}
          confirm={{ label: t('common.delete'), variant: 'danger', onPress: onConfirm }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
