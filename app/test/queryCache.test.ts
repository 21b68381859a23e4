import { createQueryCache } from '@/lib/session/queryCache';

test('only the first pages of a long list are stored', async () => {
  const pageIndexes = [0, 1, 2, 3, 4, 5];
  const cache = createQueryCache('owner');
  cache.startPersisting();
  cache.queryClient.setQueryData(['history'], { pages: pageIndexes, pageParams: pageIndexes });
  await jest.runAllTimersAsync();

  const restoredCache = createQueryCache('owner');
  await restoredCache.restore();
  expect(restoredCache.queryClient.getQueryData(['history']).pages).toEqual([0, 1, 2, 3]);
});
