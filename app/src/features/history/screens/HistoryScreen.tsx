import type { TransactionFilter } from '@kaurimi/core/api/transactions';
import { useState } from 'react';

import { ListFrame } from '@/components/layout/ListFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { HistoryDayCard } from '../components/HistoryDayCard';
import { HistoryFilters } from '../components/HistoryFilters';
import { NextPageButton } from '../components/NextPageButton';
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

  function renderEmptyState() {
    if (!days) return <QueryFallback query={query} />;
    if (!filter.kind && !filter.from && !filter.to) {
      return <EmptyState icon="time" title={t('history.empty.title')} message={t('history.empty.message')} />;
    }
    return (
      <EmptyState
        icon="search"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message')}
        action={{
          label: t('history.noMatch.clear'),
          onPress: () => setFilter({ memberId: filter.memberId }),
        }}
      />
    );
  }

  return (
    <ListFrame
      title={t('navigation.links.History')}
      subtitle={t('history.subtitle')}
      items={days}
      getItemKey={(day) => day.date}
      renderItem={({ item }) => <HistoryDayCard day={item} showsMemberNames={showsMemberNames} />}
      emptyState={renderEmptyState()}
      afterItems={<NextPageButton query={query} />}
      onEndReached={loadNextPage}
    >
      <HistoryFilters filter={filter} onChange={setFilter} />
    </ListFrame>
  );
}
