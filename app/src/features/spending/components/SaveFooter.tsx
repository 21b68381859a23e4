import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';

interface SaveFooterProps {
  mutation: { isPending: boolean; error: unknown };
  onPress(): void;
}

export function SaveFooter({ mutation, onPress }: SaveFooterProps) {
  const { t } = useLocale();
  return (
    <ActionButtons
      primary={{ label: t('common.save'), onPress, isLoading: mutation.isPending }}
      error={mutation.error}
    />
  );
}
