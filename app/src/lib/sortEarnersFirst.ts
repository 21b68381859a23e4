import type { MemberProfile } from '@kaurimi/core/api/members';

/** Moves members with the parent role to the end, and otherwise keeps the order. */
export function sortEarnersFirst<Profile extends MemberProfile>(profiles: Profile[]): Profile[] {
  return [
    ...profiles.filter(({ role }) => role !== 'parent'),
    ...profiles.filter(({ role }) => role === 'parent'),
  ];
}
