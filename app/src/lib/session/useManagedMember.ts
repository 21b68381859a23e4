import type { Member } from '@kaurimi/core/api/members';

import { useOverview } from './useOverview';

/** Returns undefined when the member was removed or the viewer has no parent rights. */
export function useManagedMember(memberId: string | undefined): Member | undefined {
  const { viewer, members } = useOverview();
  return viewer.hasParentRights ? members.find(({ id }) => id === memberId) : undefined;
}
