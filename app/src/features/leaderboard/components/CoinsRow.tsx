import type { LeaderboardRow } from '@kaurimi/core/api/leaderboard';

import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Pill } from '@/components/ui/Pill';
import { RankPill } from '@/features/achievements/components/RankPill';
import { StreakPill } from '@/features/achievements/components/StreakPill';
import { getRankName } from '@/features/achievements/ranks';
import { useLocale } from '@/lib/i18n/useLocale';

import type { PeriodSelection } from '../periodParams';
import { RankedRow } from './RankedRow';

interface CoinsRowProps {
  row: LeaderboardRow;
  selection: PeriodSelection;
  maxCoins: number;
  /** The streak and the rank are today's, so only a period that is still running shows them. */
  isRunning: boolean;
}

export function CoinsRow({ row, selection, maxCoins, isRunning }: CoinsRowProps) {
  const { t } = useLocale();
  const { coins, pendingCoins, place, previousPlace, taskCount, streakDays, rank } = row;
  const placesGained = place !== null && previousPlace !== null ? previousPlace - place : 0;
  const hasStreak = isRunning && streakDays > 0;
  const taskText = taskCount > 0 && t('leaderboard.row.tasks', { count: taskCount });
  const pendingText = pendingCoins > 0 && t('leaderboard.row.pending', { count: pendingCoins });
  const emptyText =
    coins + pendingCoins === 0 && t(isRunning ? 'leaderboard.row.notYet' : 'leaderboard.row.rested');
  const hasRank = isRunning && !emptyText;

  return (
    <RankedRow
      memberId={row.memberId}
      selection={selection}
      place={place}
      placesGained={placesGained}
      bar={{ score: coins, pendingScore: pendingCoins, maxScore: maxCoins }}
      value={coins > 0 && <CoinAmount coins={coins} variant="heading" />}
      accessibilityTexts={[
        emptyText || t('common.coins', { count: coins }),
        placesGained !== 0 &&
          t(placesGained > 0 ? 'leaderboard.row.movedUp' : 'leaderboard.row.movedDown', {
            count: Math.abs(placesGained),
          }),
        pendingText,
        taskText,
        hasStreak && t('achievements.streak.days', { count: streakDays }),
        hasRank && getRankName(rank, t),
      ]}
    >
      {emptyText && (
        <AppText variant="caption" color="secondary">
          {emptyText}
        </AppText>
      )}
      {pendingText && <Pill icon="hourglass-outline" label={pendingText} />}
      {taskText && <Pill icon="checkmark" tone="good" label={taskText} />}
      {hasStreak && <StreakPill streakDays={streakDays} />}
      {hasRank && <RankPill rank={rank} />}
    </RankedRow>
  );
}
