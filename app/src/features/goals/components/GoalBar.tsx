import type { Goal } from '@kaurimi/core/api/goals';
import { calculateProgressPercent } from '@kaurimi/core/rules/progress';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/lib/i18n/useLocale';

import { useGoalSegments } from '../useGoalSegments';

interface GoalBarProps {
  goal: Goal;
  /** An unconfirmed change, drawn translucent: positive adds to the bar, negative fades its end. */
  coinChange: number;
  height?: number;
}

export function GoalBar({ goal, coinChange, height }: GoalBarProps) {
  const { t, formatPercent } = useLocale();
  const segments = useGoalSegments(goal);
  const { title, saved, target } = goal;
  const percent = formatPercent(calculateProgressPercent(saved, target));
  return (
    <ProgressBar
      label={title}
      value={saved}
      target={target}
      valueText={t('goals.progress.valueText', { saved, count: target, percent })}
      previewValue={saved + coinChange}
      segments={segments}
      height={height}
      hasMarks
    />
  );
}
