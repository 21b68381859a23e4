import { type Goal, goalEndpoints } from '@kaurimi/core/api/goals';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CloseGoalSheetProps {
  goal: Goal;
  /** `leave` ends only the viewer's part of a shared goal. */
  action: 'close' | 'leave';
  onClose(): void;
}

export function CloseGoalSheet({ goal, action, onClose }: CloseGoalSheetProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const enqueueOnce = useEnqueueOnce(() => {
    onClose();
    navigation.goBack();
  });
  const actionLabel = t(`goals.queued.${action}`, { title: goal.title });
  return (
    <ConfirmSheet
      title={t(`goals.${action}.title`)}
      message={t(`goals.${action}.message`)}
      confirm={{
        label: t(`goals.${action}.confirm`),
        variant: 'danger',
        onPress: () => enqueueOnce(goalEndpoints[action], { params: { id: goal.id } }, actionLabel),
      }}
      onClose={onClose}
    >
      {action === 'close' && goal.chipInCoins > 0 && (
        <Notice tone="warning" message={t('goals.chipIn.cancelMessage')} />
      )}
    </ConfirmSheet>
  );
}
