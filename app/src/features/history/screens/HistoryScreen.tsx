import type { TransactionFilter } from '@kaurimi/core/api/transactions';
import { useState } from 'react';

import { ListFrame } from '@/components/layout/ListFrame';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { EmptyHistoryCard } from '../components/EmptyHistoryCard';
import { HistoryDayCard } from '../components/HistoryDayCard';
import { HistoryFilters } from '../components/HistoryFilters';
import { useHistoryDays } from '../useHistoryDays';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const [filter, setFilter] = useState<TransactionFilter>({ memberId: route.params?.memberId });
  const { query, days } = useHistoryDays(filter);
  const showsMemberNames = hasParentRights && filter.memberId === undefined;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <ListFrame
      title={t('navigation.links.History')}
      subtitle={t('history.subtitle')}
      items={days}
      getItemKey={(day) => day.date}
      renderItem={({ item }) => <HistoryDayCard day={item} showsMemberNames={showsMemberNames} />}
      emptyState={
        days ? <EmptyHistoryCard filter={filter} onChange={setFilter} /> : <QueryFallback query={query} />
      }
      afterItems={<NextPageButton label={t('history.showOlder')} query={query} />}
      onEndReached={loadNextPage}
    >
      <HistoryFilters filter={filter} onChange={setFilter} />
    </ListFrame>
  );
}
