import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { MovePreview } from './MovePreview';

export function CancelChipInSheet({ goal, onClose }: { goal: Goal; onClose(): void }) {
  const { t } = useLocale();
  const { coinChange } = useUnsyncedGoalState(goal.id);
  const callServer = useServerCall();
  const cancellation = useGuardedMutation({
    mutationFn: () => callServer(goalEndpoints.cancelChipIn, { params: { id: goal.id } }),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('goals.chipIn.cancelTitle')}
      message={t('goals.chipIn.cancelMessage')}
      confirm={{ label: t('goals.chipIn.cancelConfirm'), variant: 'danger', onPress: cancellation.mutate }}
      mutation={cancellation}
      onClose={onClose}
    >
      <MovePreview goal={goal} queuedCoins={coinChange} coins={-goal.chipInCoins} />
    </ConfirmSheet>
  );
}
