import type { Endpoint, EndpointInput, EndpointResponse } from '@kaurimi/core/api/endpoint';
import type { Page } from '@kaurimi/core/api/fields';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/session/accountScope';

interface ApiQueryOptions {
  enabled?: boolean;
  /** Keeps showing the previous input's data while the new input loads. */
  keepsPreviousData?: boolean;
  /** For data that changes without a live update. */
  refetchIntervalMs?: number;
}

type PageItem<E extends Endpoint> = EndpointResponse<E> extends Page<infer Item> ? Item : never;

/** Reads a GET endpoint. The result is cached on the device and refetched after every change in the family. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: ApiQueryOptions = {},
) {
  const { api } = useAccountScope();
  return useQuery<EndpointResponse<E>>({
    queryKey: [endpoint.path, input],
    queryFn: () => api.call(endpoint, input),
    enabled: options.enabled,
    refetchInterval: options.refetchIntervalMs,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads a paged list. `data` is the items of all pages loaded so far. */
export function usePagedApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  { enabled }: Pick<ApiQueryOptions, 'enabled'> = {},
) {
  const { api } = useAccountScope();
  return useInfiniteQuery({
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: async ({ pageParam }) =>
      (await api.call(endpoint, {
        ...input,
        query: { ...input.query, cursor: pageParam ?? undefined },
      })) as Page<PageItem<E>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled,
  });
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
