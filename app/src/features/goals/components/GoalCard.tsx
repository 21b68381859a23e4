import type { Goal } from '@kaurimi/core/api/goals';
import type { Member } from '@kaurimi/core/api/members';
import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { useProfiles } from '@/lib/session/useOverview';

import { formatSaverNames } from '../formatSaverNames';
import { useGoalPhase } from '../useGoalPhase';
import { GoalRow } from './GoalRow';
import { QuickDepositButtons } from './QuickDepositButtons';
import { RedeemButton } from './RedeemButton';

/** Without a `saver`, the card names the goal's members and offers no action. */
export const GoalCard = memo(function GoalCard({ goal, saver }: { goal: Goal; saver: Member | undefined }) {
  const profiles = useProfiles();
  const phase = useGoalPhase(goal);
  return (
    <Card>
      <GoalRow
        goal={goal}
        memberId={saver?.id ?? goal.memberId}
        saverNames={saver ? undefined : formatSaverNames(goal, profiles)}
      />
      {saver && phase === 'saving' && <QuickDepositButtons goal={goal} saver={saver} />}
      {saver && phase === 'reached' && <RedeemButton goal={goal} saver={saver} />}
    </Card>
  );
});
