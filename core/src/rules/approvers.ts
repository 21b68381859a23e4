/** Returns who may decide a request of `requesterId`. Nobody decides their own while another parent could. */
export function selectApprovers<Member extends { id: string; hasParentRights: boolean }>(
  members: Member[],
  requesterId: string,
): Member[] {
  const parents = members.filter((member) => member.hasParentRights);
  const otherParents = parents.filter((parent) => parent.id !== requesterId);
  return otherParents.length > 0 ? otherParents : parents;
}

export function canDecideRequest(
  members: { id: string; hasParentRights: boolean }[],
  deciderId: string,
  requesterId: string,
): boolean {
  return selectApprovers(members, requesterId).some((approver) => approver.id === deciderId);
}
