export function countMissingCoins(goal: { saved: number; target: number }): number {
  return Math.max(0, goal.target - goal.saved);
}

/** Returns undefined when the member neither owns nor shares the goal. */
export function findGoalPart<Part extends { memberId: string }>(
  goal: { parts: Part[] },
  memberId: string,
): Part | undefined {
  return goal.parts.find((part) => part.memberId === memberId);
}

/** Only the owner or a parent may edit or close a goal. */
export function canManageGoal(
  goal: { memberId: string },
  member: { id: string; hasParentRights: boolean },
): boolean {
  return member.id === goal.memberId || member.hasParentRights;
}
