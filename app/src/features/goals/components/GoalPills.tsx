import type { Goal } from '@kaurimi/core/api/goals';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Pill } from '@/components/ui/Pill';

import { useGoalPills } from '../useGoalPills';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';

export function GoalPills({ goal, memberId }: { goal: Goal; memberId: string }) {
  const pills = useGoalPills(goal, memberId);
  const { hasChanges, coinChange } = useUnsyncedGoalState(goal.id);
  if (pills.length === 0 && !hasChanges) return null;
  return (
    <Row gap="xs" wrap>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
      {hasChanges && <PendingSyncPill />}
      {coinChange !== 0 && <CoinAmount coins={coinChange} variant="label" color="secondary" isSigned />}
    </Row>
  );
}
