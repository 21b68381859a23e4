import type { Family } from '@kaurimi/core/api/family';
import type { Home, Overview } from '@kaurimi/core/api/home';
import type { Member, MemberProfile } from '@kaurimi/core/api/members';

import { createRequiredContext } from '@/lib/createRequiredContext';

/** Available to every signed-in screen. */
export const [HomeContext, useHome] = createRequiredContext<Home>('HomeContext');

/** Available only to members of a family. Changes on every write, so list rows use the narrower hooks below. */
export const [OverviewContext, useOverview] = createRequiredContext<Overview>('OverviewContext');
export const [FamilyContext, useFamily] = createRequiredContext<Family>('FamilyContext');
export const [ViewerContext, useViewer] = createRequiredContext<Member>('ViewerContext');
export const [ProfilesContext, useProfiles] = createRequiredContext<MemberProfile[]>('ProfilesContext');

/** Returns undefined for a removed member. */
export function useProfile(memberId: string | null): MemberProfile | undefined {
  return useProfiles().find(({ id }) => id === memberId);
}
