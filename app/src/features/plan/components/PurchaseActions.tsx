import { ActionButtons } from '@/components/layout/ActionButtons';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import type { BillingService } from '@/services/types';

import { useUpgrade } from '../useUpgrade';

export function PurchaseActions({ billing }: { billing: BillingService }) {
  const { t } = useLocale();
  const { mutate, data: outcome, error, isPending, variables: method } = useUpgrade(billing);
  return (
    <>
      {outcome && outcome !== 'upgraded' && (
        <Notice
          tone={outcome === 'storeFailed' ? 'danger' : 'neutral'}
          message={t(`plan.outcome.${outcome}`)}
        />
      )}
      <ActionButtons
        error={error}
        primary={{
          label: t('plan.purchase'),
          isLoading: isPending && method === 'purchase',
          isDisabled: isPending,
          onPress: () => mutate('purchase'),
        }}
        secondary={{
          label: t('plan.restore'),
          isLoading: isPending && method === 'restore',
          isDisabled: isPending,
          onPress: () => mutate('restore'),
        }}
      />
    </>
  );
}
