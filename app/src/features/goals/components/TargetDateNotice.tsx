import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { calculateWeeklyShortfall, type SavingPlan } from '@kaurimi/core/rules/goalForecast';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useGoalDateFormatter } from '../useGoalDateFormatter';

interface TargetDateNoticeProps {
  plan: SavingPlan;
  missingCoins: number;
  targetDate: CalendarDate;
}

export function TargetDateNotice({ plan, missingCoins, targetDate }: TargetDateNoticeProps) {
  const { t } = useLocale();
  const formatGoalDate = useGoalDateFormatter();
  const date = formatGoalDate(targetDate);
  const shortfall = calculateWeeklyShortfall(plan, missingCoins, targetDate);
  if (shortfall === null)
    return <Notice tone="neutral" icon="calendar" message={t('goals.forecast.noDaysLeft', { date })} />;
  if (shortfall === 0) return <Notice tone="good" message={t('goals.forecast.onTrack', { date })} />;
  return (
    <Notice
      tone="warning"
      icon="calendar"
      message={t('goals.forecast.shortfall', { date, count: shortfall })}
    />
  );
}
