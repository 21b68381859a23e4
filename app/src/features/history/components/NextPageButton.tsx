import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useLocale } from '@/lib/i18n/useLocale';

/** Renders nothing after the last page. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        variant="outline"
        label={t('history.showOlder')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
