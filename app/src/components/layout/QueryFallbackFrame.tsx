import { QueryFallback, type QueryState } from '@/components/ui/QueryBoundary';

import { ScreenFrame } from './ScreenFrame';
import type { ScreenHeaderProps } from './ScreenHeader';

/** A whole screen that shows the loading or error state of `query`. */
export function QueryFallbackFrame({
  query,
  ...headerProps
}: ScreenHeaderProps & { query: QueryState<unknown> }) {
  return (
    <ScreenFrame {...headerProps}>
      <QueryFallback query={query} />
    </ScreenFrame>
  );
}
