import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

/** Renders nothing after the last page. */
export function NextPageButton({ label, query }: { label: string; query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        variant="outline"
        label={label}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
