import type { Goal } from '@kaurimi/core/api/goals';
import { calculateProgressPercent } from '@kaurimi/core/rules/progress';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useGoalPills } from '../useGoalPills';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { GoalBar } from './GoalBar';
import { GoalPicture } from './GoalPicture';
import { GoalPills } from './GoalPills';

interface GoalRowProps {
  goal: Goal;
  /** The member whose star is shown. */
  memberId: string;
  /** Set in a list of several members' goals. */
  saverNames?: string;
}

/** A goal with its bar. Opens the Goal screen. */
export const GoalRow = memo(function GoalRow({ goal, memberId, saverNames }: GoalRowProps) {
  const { t, formatPercent } = useLocale();
  const navigation = useAppNavigation();
  const pills = useGoalPills(goal, memberId);
  const { coinChange, hasChanges } = useUnsyncedGoalState(goal.id);
  const percent = formatPercent(calculateProgressPercent(goal.saved, goal.target));
  const amounts = { saved: goal.saved, count: goal.target };
  const labelParts = [
    goal.title,
    saverNames,
    t('goals.progress.valueText', { ...amounts, percent }),
    ...pills.map((pill) => pill.label),
    hasChanges && t('sync.pending'),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
      style={styles.row}
    >
      <Row>
        <GoalPicture goal={goal} size={56} />
        <Column gap="xxs" grow>
          {saverNames ? (
            <AppText variant="label" color="accent">
              {saverNames}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">{goal.title}</AppText>
          <AppText variant="caption" color="secondary">
            {t('goals.progress.savedOfTarget', amounts)}
          </AppText>
        </Column>
        <Row gap="xxs">
          <AppText variant="heading" color={goal.status === 'reached' ? 'good' : 'text'}>
            {percent}
          </AppText>
          <Icon name="chevron-forward" color="muted" size={18} />
        </Row>
      </Row>
      <GoalBar goal={goal} coinChange={coinChange} />
      <GoalPills goal={goal} memberId={memberId} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { gap: space.sm } });
