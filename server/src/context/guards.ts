import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { isInFuture } from '@kaurimi/core/rules/duration';

import type { MemberRow } from '../db/tables';
import type { FamilyState, MemberContext, SessionContext } from './types';

/** Refuses with `not_found` when a query returned no row. */
export function requireFound<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new RefusalError(refusals.notFound);
  return row;
}

/** Refuses with `not_found` for a removed member or a member of another family. */
export function getMember(state: FamilyState, memberId: string): MemberRow {
  return requireFound(state.members.find((member) => member.id === memberId));
}

/** Returns the member whose private data the viewer asks for. Only parents may name another member. */
export function getVisibleMember(context: MemberContext, memberId: string = context.viewer.id): MemberRow {
  const member = getMember(context, memberId);
  if (member !== context.viewer) assertParent(context);
  return member;
}

export function getMemberName(state: FamilyState, memberId: string | null): string | undefined {
  return state.allMembers.find((member) => member.id === memberId)?.name;
}

export function listParents(state: FamilyState): MemberRow[] {
  return state.members.filter((member) => member.hasParentRights);
}

export function assertParent(context: MemberContext): void {
  if (!context.viewer.hasParentRights) throw new RefusalError(refusals.parentRequired);
}

export function assertPinUnlocked(context: SessionContext): void {
  if (!isInFuture(context.session.pinUnlockedUntil, context.now))
    throw new RefusalError(refusals.pinRequired);
}

export function assertPremium(state: FamilyState): void {
  if (state.family.plan !== 'premium') throw new RefusalError(refusals.premiumRequired);
}
