import type { LeaderboardSettings } from '@kaurimi/core/api/leaderboard';
import { LEADERBOARD_VIEWS, listBoardMembers } from '@kaurimi/core/rules/leaderboardViews';

import { assertPremium, getMember } from '../../context/guards';
import type { FamilyState, FamilyWriteContext } from '../../context/types';
import { updateFamily } from '../family/updateFamily';
import { updateMember } from '../members/updateMember';
import { assertBoardReadable } from './access';

export function getBoardSettings(state: FamilyState): LeaderboardSettings {
  assertBoardReadable(state);
  const boardMembers = listBoardMembers(state.members);
  return {
    defaultView: LEADERBOARD_VIEWS.find((view) => view === state.family.leaderboardDefaultView) ?? null,
    members: state.members.map((member) => ({
      memberId: member.id,
      isOnBoard: boardMembers.includes(member),
    })),
  };
}

export async function updateBoardSettings(
  context: FamilyWriteContext,
  changes: Partial<LeaderboardSettings>,
): Promise<LeaderboardSettings> {
  assertPremium(context);
  await updateFamily(context, { leaderboardDefaultView: changes.defaultView });
  for (const { memberId, isOnBoard } of changes.members ?? []) {
    await updateMember(context, getMember(context, memberId), { isOnLeaderboard: isOnBoard });
  }
  return getBoardSettings(context);
}
