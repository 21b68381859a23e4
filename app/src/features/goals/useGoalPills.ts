import type { Goal } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';
import type { ComponentProps } from 'react';

import type { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';

type PillProps = ComponentProps<typeof Pill>;

/** Lists the statuses of `goal` as `memberId` sees it. */
export function useGoalPills(goal: Goal, memberId: string): PillProps[] {
  const { t } = useLocale();
  const pills: PillProps[] = [];
  if (goal.redemptionRequestId)
    pills.push({ label: t('goals.status.waiting'), icon: 'time', tone: 'warning' });
  else if (goal.status === 'reached')
    pills.push({ label: t('goals.status.reached'), icon: 'trophy', tone: 'good' });
  else if (findGoalPart(goal, memberId)?.isStarred) {
    pills.push({ label: t('goals.status.starred'), icon: 'star', tone: 'warning' });
  }
  if (goal.parts.length > 1) pills.push({ label: t('goals.status.shared'), icon: 'people', tone: 'accent' });
  return pills;
}
