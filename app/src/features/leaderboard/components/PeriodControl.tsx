import type { LeaderboardPeriod } from '@kaurimi/core/rules/leaderboardPeriod';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useLocale } from '@/lib/i18n/useLocale';

interface PeriodControlProps<Period> {
  periods: readonly Period[];
  value: Period;
  onChange(period: NoInfer<Period>): void;
}

export function PeriodControl<Period extends LeaderboardPeriod>({
  periods,
  value,
  onChange,
}: PeriodControlProps<Period>) {
  const { t } = useLocale();
  const getPeriodName = (period: LeaderboardPeriod) => t(`leaderboard.periods.${period}`);
  return (
    <SegmentedControl
      label={t('leaderboard.periods.label')}
      choices={periods.map((period) => ({ value: period, label: getPeriodName(period) }))}
      value={value}
      onChange={onChange}
    />
  );
}
