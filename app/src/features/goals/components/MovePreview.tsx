import type { Goal } from '@kaurimi/core/api/goals';
import { calculateProgressPercent } from '@kaurimi/core/rules/progress';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/lib/i18n/useLocale';

import { GoalBar } from './GoalBar';
import { GoalPicture } from './GoalPicture';

interface MovePreviewProps {
  goal: Goal;
  /** Queued deposits minus queued withdrawals. */
  queuedCoins: number;
  coins: number;
}

/** Shows the goal as it would be after the queued moves and a further move of `coins`, which is signed. */
export function MovePreview({ goal, queuedCoins, coins }: MovePreviewProps) {
  const { t, formatPercent } = useLocale();
  const coinChange = queuedCoins + coins;
  const saved = Math.max(0, Math.min(goal.target, goal.saved + coinChange));
  const percent = formatPercent(calculateProgressPercent(saved, goal.target));
  return (
    <Row>
      <GoalPicture goal={goal} size={56} />
      <Column gap="xs" grow>
        <GoalBar goal={goal} coinChange={coinChange} height={20} />
        <AppText
          variant="captionStrong"
          color={saved === goal.target ? 'good' : 'secondary'}
          aria-live="polite"
        >
          {t('goals.progress.preview', { saved, target: goal.target, percent })}
        </AppText>
      </Column>
    </Row>
  );
}
