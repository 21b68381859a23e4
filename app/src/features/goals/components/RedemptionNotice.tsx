import type { Goal } from '@kaurimi/core/api/goals';
import { requestEndpoints } from '@kaurimi/core/api/requests';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RedemptionNotice({ goal }: { goal: Goal }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const queue = useActionQueue();
  const { viewer, pendingRequests } = useOverview();
  const request = pendingRequests.find(({ id }) => id === goal.redemptionRequestId);
  const isCancelling =
    useUnsyncedInputs(requestEndpoints.cancel, ({ params }) => params.id === request?.id).length > 0;

  function cancelRequest(id: string): void {
    const label = t('goals.queued.cancelRedemption', { title: goal.title });
    queue.enqueue(requestEndpoints.cancel, { params: { id } }, { label });
  }

  return (
    <Notice icon="time" message={t('goals.redeem.waiting')}>
      {request && request.memberId === viewer.id && (
        <Button
          variant="outline"
          label={isCancelling ? t('sync.pending') : t('goals.redeem.cancel')}
          isDisabled={isCancelling}
          onPress={() => cancelRequest(request.id)}
        />
      )}
      {request && viewer.hasParentRights && (
        <Button
          label={t('goals.redeem.openQueue')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      )}
    </Notice>
  );
}
