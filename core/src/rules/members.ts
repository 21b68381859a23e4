import type { Family, Plan } from '../api/family';
import type { Member } from '../api/members';
import { FREE_PLAN_MEMBER_LIMIT } from './limits';

type MemberAccess = Pick<Member, 'id' | 'userId' | 'hasParentRights'>;

export function isMemberLimitReached(plan: Plan, memberCount: number): boolean {
  return plan === 'free' && memberCount >= FREE_PLAN_MEMBER_LIMIT;
}

export function isFamilyOwner(family: Pick<Family, 'ownerId'>, member: MemberAccess): boolean {
  return member.userId !== null && member.userId === family.ownerId;
}

/**
 * Returns the first other member who could run the family without `memberId`. A parent with no confirmed
 * e-mail address does not count, because only another parent could sign them in again.
 */
export function findSuccessorParent<Candidate extends MemberAccess>(
  members: Candidate[],
  memberId: string,
): Candidate | undefined {
  return members.find(
    ({ id, userId, hasParentRights }) => id !== memberId && hasParentRights && userId !== null,
  );
}

/** Members spend their own coins. A parent may also spend a child's, but never another adult's. */
export function canSpendCoinsOf(
  viewer: Pick<Member, 'id' | 'hasParentRights'>,
  member: Pick<Member, 'id' | 'role'>,
): boolean {
  return member.id === viewer.id || (viewer.hasParentRights && member.role === 'child');
}
