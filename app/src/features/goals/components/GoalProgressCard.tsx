import { countMissingCoins } from '@kaurimi/core/rules/goals';
import { calculateProgressPercent } from '@kaurimi/core/rules/progress';
import type { PropsWithChildren } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import type { GoalSaverProps } from '../types';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { GoalBar } from './GoalBar';
import { GoalLegend } from './GoalLegend';
import { GoalPicture } from './GoalPicture';
import { GoalPills } from './GoalPills';

export function GoalProgressCard({ goal, saver, children }: PropsWithChildren<GoalSaverProps>) {
  const { t, formatCoinValue, formatPercent } = useLocale();
  const family = useFamily();
  const { coinChange } = useUnsyncedGoalState(goal.id);
  const missingCoins = countMissingCoins(goal);
  return (
    <Card>
      <Row gap="lg">
        <GoalPicture goal={goal} size={96} />
        <Column gap="xxs" align="flex-start" grow>
          <AppText variant="heading" role="heading" aria-level={2}>
            {goal.title}
          </AppText>
          <PulseOnChange value={goal.saved}>
            <AppText variant="hero" color={missingCoins === 0 ? 'good' : 'text'} maxFontSizeMultiplier={1.5}>
              {formatPercent(calculateProgressPercent(goal.saved, goal.target))}
            </AppText>
          </PulseOnChange>
          <AppText variant="bodyStrong" color="secondary">
            {t('goals.progress.savedOfTarget', { saved: goal.saved, count: goal.target })}
          </AppText>
        </Column>
      </Row>
      <GoalBar goal={goal} coinChange={coinChange} height={24} />
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="bodyStrong">
          {missingCoins > 0
            ? t('goals.progress.missing', {
                count: missingCoins,
                value: formatCoinValue(missingCoins, family),
              })
            : t('goals.progress.worth', { value: formatCoinValue(goal.target, family) })}
        </AppText>
        <GoalPills goal={goal} memberId={saver.id} />
      </Row>
      <GoalLegend goal={goal} />
      {children}
    </Card>
  );
}
