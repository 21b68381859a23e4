import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import type { MutationState } from '@/lib/useGuardedMutation';

export function ResendCodeButton({ mutation, onPress }: { mutation: MutationState; onPress(): void }) {
  const { t } = useLocale();
  return (
    <>
      {mutation.isSuccess && <Notice tone="good" message={t('auth.code.resent')} />}
      <ErrorNotice error={mutation.error} />
      <Button
        variant="plain"
        label={t('auth.code.resend')}
        onPress={onPress}
        isLoading={mutation.isPending}
      />
    </>
  );
}
