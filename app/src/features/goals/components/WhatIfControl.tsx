import type { Goal } from '@kaurimi/core/api/goals';
import { countDaysBetween } from '@kaurimi/core/rules/calendar';
import {
  addWeeklyCoins,
  forecastGoal,
  type GoalForecast,
  type SavingPlan,
} from '@kaurimi/core/rules/goalForecast';
import { countMissingCoins } from '@kaurimi/core/rules/goals';
import { useState } from 'react';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/lib/i18n/useLocale';

import { useGoalDateFormatter } from '../useGoalDateFormatter';
import { StepSlider } from './StepSlider';

const STEP_COUNT = 20;
const STEP_TARGET_FRACTION = 0.01;

/** Returns about 1% of `target`, rounded down to 1, 2 or 5 times a power of ten. */
function calculateStepCoins(target: number): number {
  const exactCoins = Math.max(1, target * STEP_TARGET_FRACTION);
  const magnitude = 10 ** Math.floor(Math.log10(exactCoins));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= exactCoins) ?? 1);
}

interface WhatIfControlProps {
  goal: Goal;
  plan: SavingPlan;
  /** The forecast without extra coins. */
  baseline: GoalForecast;
}

export function WhatIfControl({ goal, plan, baseline }: WhatIfControlProps) {
  const { t } = useLocale();
  const formatGoalDate = useGoalDateFormatter();
  const [stepIndex, setStepIndex] = useState(0);
  const extraWeeklyCoins = stepIndex * calculateStepCoins(goal.target);
  const extraText = t('goals.whatIf.extra', { count: extraWeeklyCoins });

  function describeOutcome(): string {
    if (extraWeeklyCoins === 0) return t('goals.whatIf.hint');
    const forecast = forecastGoal(addWeeklyCoins(plan, extraWeeklyCoins), countMissingCoins(goal));
    if (forecast.type !== 'date') return t('goals.whatIf.stillFar');
    const date = formatGoalDate(forecast.date);
    const count = baseline.type === 'date' ? countDaysBetween(forecast.date, baseline.date) : 0;
    return count > 0 ? t('goals.whatIf.sooner', { date, count }) : t('goals.forecast.around', { date });
  }

  return (
    <Column gap="xxs">
      <AppText variant="bodyStrong">{extraWeeklyCoins === 0 ? t('goals.whatIf.title') : extraText}</AppText>
      <StepSlider
        label={t('goals.whatIf.slider')}
        valueText={extraText}
        stepIndex={stepIndex}
        stepCount={STEP_COUNT}
        onChange={setStepIndex}
      />
      <AppText
        variant={extraWeeklyCoins === 0 ? 'caption' : 'captionStrong'}
        color={extraWeeklyCoins === 0 ? 'secondary' : 'good'}
        aria-live="polite"
      >
        {describeOutcome()}
      </AppText>
    </Column>
  );
}
