import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';

import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useLocale();
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error, t)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/** Renders `children` whenever there is data, including cached data whose refetch failed. */
export function QueryBoundary<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
