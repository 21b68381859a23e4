import type { Goal } from '@kaurimi/core/api/goals';

import type { PillProps } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

import { useGoalStar } from './useGoalStar';

/** Lists the statuses of `goal` as `memberId` sees it. */
export function useGoalPills(goal: Goal, memberId: string): PillProps[] {
  const { t } = useLocale();
  const { isStarred } = useGoalStar(goal, memberId);
  const pills: PillProps[] = [];
  if (goal.redemptionRequestId)
    pills.push({ label: t('goals.status.waiting'), icon: 'time', tone: 'warning' });
  else if (goal.status === 'reached')
    pills.push({ label: t('goals.status.reached'), icon: 'trophy', tone: 'good' });
  else if (isStarred) {
    pills.push({ label: t('goals.status.starred'), icon: 'star', tone: 'warning' });
  }
  if (goal.parts.length > 1) pills.push({ label: t('goals.status.shared'), icon: 'people', tone: 'accent' });
  return pills;
}
