import { memo } from 'react';

import { FamilyBalancesCard } from './FamilyBalancesCard';

/** Everything below the queue. Memoized, so that a decision does not re-render it. */
export const HomeSections = memo(function HomeSections() {
  return <FamilyBalancesCard />;
});
