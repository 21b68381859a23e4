import { useState } from 'react';

import { useOverview } from '@/lib/session/useOverview';

/** Selects whose coins to cash out: the viewer's own, or any child's when the viewer has parent rights. */
export function useCashoutMember() {
  const { viewer, members } = useOverview();
  const candidates = members.filter(({ id, role }) => id === viewer.id || role === 'child');
  const [memberId, selectMember] = useState(() => {
    const fundedMember = [viewer, ...candidates].find(({ spendable }) => spendable > 0);
    return (fundedMember ?? viewer).id;
  });
  return { candidates, member: candidates.find(({ id }) => id === memberId) ?? viewer, selectMember };
}
