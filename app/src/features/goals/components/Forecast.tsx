import type { SavingPace } from '@kaurimi/core/api/goals';
import { buildSavingPlan, FORECAST_HORIZON_YEARS, forecastGoal } from '@kaurimi/core/rules/goalForecast';
import { countMissingCoins } from '@kaurimi/core/rules/goals';
import { useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import type { GoalSaverProps } from '../types';
import { useGoalDateFormatter } from '../useGoalDateFormatter';
import { ForecastSources } from './ForecastSources';
import { TargetDateNotice } from './TargetDateNotice';
import { WhatIfControl } from './WhatIfControl';

export function Forecast({
  goal,
  saver,
  pace,
  isStarred,
}: GoalSaverProps & { pace: SavingPace; isStarred: boolean }) {
  const { t } = useLocale();
  const { today } = useOverview();
  const formatGoalDate = useGoalDateFormatter();
  const plan = useMemo(
    () => buildSavingPlan({ today, saver, pace, isStarred }),
    [today, saver, pace, isStarred],
  );
  const missingCoins = countMissingCoins(goal);
  const forecast = forecastGoal(plan, missingCoins);
  return (
    <>
      {forecast.type === 'date' ? (
        <>
          <AppText variant="title" role="heading" aria-level={2}>
            {t('goals.forecast.around', { date: formatGoalDate(forecast.date) })}
          </AppText>
          <ForecastSources plan={plan} inflow={forecast} />
        </>
      ) : (
        <CardHeading
          title={t(`goals.forecast.${forecast.type}`, { years: FORECAST_HORIZON_YEARS })}
          description={t(`goals.forecast.${forecast.type}Hint`)}
        />
      )}
      {goal.targetDate ? (
        <TargetDateNotice plan={plan} missingCoins={missingCoins} targetDate={goal.targetDate} />
      ) : null}
      <Separator />
      <WhatIfControl goal={goal} plan={plan} baseline={forecast} />
    </>
  );
}
