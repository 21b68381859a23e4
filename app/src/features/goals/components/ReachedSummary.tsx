import type { Goal } from '@kaurimi/core/api/goals';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';

import { useSavingDuration } from '../useSavingDuration';
import { CoinRing } from './CoinRing';
import { GoalPicture } from './GoalPicture';

export function ReachedSummary({ goal }: { goal: Goal }) {
  const duration = useSavingDuration(goal);
  return (
    <Column gap="xs" align="center">
      <CoinRing>
        <GoalPicture goal={goal} size={104} />
      </CoinRing>
      <AppText variant="title" align="center">
        {goal.title}
      </AppText>
      <CoinAmount coins={goal.target} variant="display" />
      <AppText color="secondary" align="center">
        {duration}
      </AppText>
    </Column>
  );
}
