import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/lib/session/queryCache';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

function renderMutation(options) {
  const queryClient = createQueryClient();
  const { result, unmount } = renderHook(() => useGuardedMutation(options), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  return { mutate: () => act(async () => result.current.mutate()), unmount };
}

test.each([
  ['is ignored while the first runs', () => new Promise(() => {}), false, 1],
  ['is ignored after a success', async () => {}, false, 1],
  ['runs after a success when the mutation is repeatable', async () => {}, true, 2],
  ['runs after a failure', () => Promise.reject(new Error('refused')), false, 2],
])('a second call %s', async (_description, implementation, isRepeatable, expectedCallCount) => {
  const mutationFn = jest.fn(implementation);
  const { mutate } = renderMutation({ mutationFn, isRepeatable });
  await mutate();
  await mutate();
  expect(mutationFn).toHaveBeenCalledTimes(expectedCallCount);
});

test('onSuccess is skipped after an unmount', async () => {
  let resolveMutation;
  const onSuccess = jest.fn();
  const { mutate, unmount } = renderMutation({
    mutationFn: () => new Promise((resolve) => (resolveMutation = resolve)),
    onSuccess,
  });
  await mutate();
  unmount();
  await act(async () => resolveMutation());
  expect(onSuccess).not.toHaveBeenCalled();
});
