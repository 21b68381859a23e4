import type { Member, MemberProfile } from '@kaurimi/core/api/members';
import { getPhotoUrl } from '@kaurimi/core/api/photos';
import { convertBasisPointsToPercent } from '@kaurimi/core/rules/money';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { calculateRank } from '@kaurimi/core/rules/rank';
import { getCurrentStreakDays } from '@kaurimi/core/rules/streak';

import type { FamilyState } from '../../context/types';
import type { MemberRow } from '../../db/tables';

export function serializeProfile(member: MemberRow): MemberProfile {
  const { id, name, role, hasParentRights, birthday, colorIndex, avatarPhotoId } = member;
  return {
    id,
    name,
    role,
    hasParentRights,
    birthday,
    colorIndex,
    avatarUrl: avatarPhotoId && getPhotoUrl(avatarPhotoId),
  };
}

export function serializeMember(state: FamilyState, member: MemberRow): Member {
  return {
    ...member,
    avatarUrl: member.avatarPhotoId && getPhotoUrl(member.avatarPhotoId),
    interestRatePct: convertBasisPointsToPercent(member.interestBasisPoints),
    streakDays: getCurrentStreakDays(member, state.today, (date) =>
      isPausedOn(state.family.taskPauses, member.id, date),
    ),
    rank: calculateRank(member.lifetimeEarned),
    inviteCode: null,
  };
}
