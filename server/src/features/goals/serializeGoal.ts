import type { Goal, GoalStatus } from '@kaurimi/core/api/goals';
import { getPhotoUrl } from '@kaurimi/core/api/photos';

import type { FamilyState } from '../../context/types';
import { getChipInCoins } from './postings';
import type { GoalRow } from './tables';

function getGoalStatus(goal: GoalRow): GoalStatus {
  if (goal.closedAt !== null) return 'closed';
  return goal.saved === goal.target ? 'reached' : 'active';
}

export function serializeGoal(state: FamilyState, goal: GoalRow): Goal {
  return {
    ...goal,
    status: getGoalStatus(goal),
    photoUrl: goal.photoId && getPhotoUrl(goal.photoId),
    chipInCoins: getChipInCoins(goal),
    parts: goal.parts.map((part) => ({
      ...part,
      isStarred: state.members.some(
        ({ id, starredGoalId }) => id === part.memberId && starredGoalId === goal.id,
      ),
      isCelebrated: part.celebratedTarget >= goal.target,
    })),
  };
}
