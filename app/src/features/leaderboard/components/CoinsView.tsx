import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useIsPremium } from '@/features/plan/useIsPremium';
import { useLocale } from '@/lib/i18n/useLocale';

import type { PeriodSelection } from '../periodParams';
import { useLastBoardDate, useLeaderboard } from '../useBoardQueries';
import { CoinsRow } from './CoinsRow';
import { Podium } from './Podium';
import { RankedList } from './RankedList';

export function CoinsView({ selection }: { selection: PeriodSelection }) {
  const { t } = useLocale();
  const query = useLeaderboard(selection);
  const isPremium = useIsPremium();
  const lastDate = useLastBoardDate();
  if (!query.data) return <QueryFallback query={query} />;

  const { rows, period, startDate, endDate } = query.data;
  const isRunning = isPremium && endDate >= lastDate;
  const maxCoins = Math.max(...rows.map(({ coins, pendingCoins }) => coins + pendingCoins));
  const emptyKey = isRunning ? 'leaderboard.emptyPodium.running' : 'leaderboard.emptyPodium.ended';
  return (
    <Card>
      {rows.some(({ place }) => place !== null) ? (
        <Podium rows={rows} />
      ) : (
        <EmptyState
          icon="trophy"
          tone="warning"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      )}
      <RankedList>
        {rows.map((row) => (
          <CoinsRow
            key={row.memberId}
            row={row}
            selection={{ period, date: startDate }}
            maxCoins={maxCoins}
            isRunning={isRunning}
          />
        ))}
      </RankedList>
    </Card>
  );
}
