import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import { REPEATING_PERIODS, type RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';
import { useState } from 'react';

import { ListFrame } from '@/components/layout/ListFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { usePagedApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { PastPeriodCard } from '../components/PastPeriodCard';
import { PeriodControl } from '../components/PeriodControl';
import { WinsCard } from '../components/WinsCard';

function PastPeriodList() {
  const { t } = useLocale();
  const [period, setPeriod] = useState<RepeatingPeriod>('week');
  const query = usePagedApiQuery(leaderboardEndpoints.listHistory, { query: { period } });
  return (
    <ListFrame
      title={t('leaderboard.history.title')}
      items={query.data}
      getItemKey={({ startDate }) => startDate}
      renderItem={({ item }) => <PastPeriodCard period={period} result={item} />}
      emptyState={
        query.data ? (
          <EmptyState
            icon="trophy"
            title={t('leaderboard.history.emptyTitle')}
            message={t(`leaderboard.history.empty.${period}`)}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      afterItems={<NextPageButton label={t('leaderboard.history.showEarlier')} query={query} />}
    >
      <PeriodControl periods={REPEATING_PERIODS} value={period} onChange={setPeriod} />
      <WinsCard period={period} />
    </ListFrame>
  );
}

export function LeaderboardHistoryScreen() {
  const { t } = useLocale();
  return (
    <PremiumGate title={t('leaderboard.history.title')}>
      <PastPeriodList />
    </PremiumGate>
  );
}
