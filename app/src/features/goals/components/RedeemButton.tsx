import { goalEndpoints } from '@kaurimi/core/api/goals';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';

import type { GoalSaverProps } from '../types';

export function RedeemButton({ goal, saver, onQueued }: GoalSaverProps & { onQueued?(): void }) {
  const { t } = useLocale();
  const enqueueOnce = useEnqueueOnce(onQueued);
  const actionLabel = t('goals.queued.redeem', { title: goal.title });
  return (
    <Button
      variant="good"
      icon="gift"
      isLarge
      label={t('goals.redeem.action')}
      accessibilityLabel={actionLabel}
      onPress={() =>
        enqueueOnce(
          goalEndpoints.redeem,
          { params: { id: goal.id }, body: { memberId: saver.id } },
          actionLabel,
        )
      }
    />
  );
}
