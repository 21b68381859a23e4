import type { Goal } from '@kaurimi/core/api/goals';
import type { MemberProfile } from '@kaurimi/core/api/members';

/** Lists the owner first. Removed members are left out. */
export function formatSaverNames(goal: Goal, profiles: MemberProfile[]): string {
  return goal.parts
    .flatMap(({ memberId }) => profiles.find(({ id }) => id === memberId)?.name ?? [])
    .join(', ');
}
