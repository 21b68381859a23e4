import { isActionableStatus, type Task } from '@kaurimi/core/api/tasks';

/** Who claimed or completed the current occurrence, or else its assignee. null while it is open to all. */
export function getTaskOwnerId(task: Task): string | null {
  return task.claimedBy ?? task.assigneeId;
}

export function isAvailableTo(task: Task, memberId: string): boolean {
  return (getTaskOwnerId(task) ?? memberId) === memberId;
}

export function canComplete(task: Task, memberId: string): boolean {
  return isActionableStatus(task.status) && isAvailableTo(task, memberId);
}

export function canClaim(task: Task): boolean {
  return task.status === 'open' && task.assigneeId === null;
}

export function canReleaseClaim(task: Task, member: { id: string; hasParentRights: boolean }): boolean {
  const isSharedClaim = task.status === 'claimed' && task.assigneeId === null;
  return isSharedClaim && (task.claimedBy === member.id || member.hasParentRights);
}

/** Returns the id of the member's own pending completion or proposal, or else null. */
export function getCancellableRequestId(task: Task, memberId: string): string | null {
  const isPending = task.status === 'done' || task.status === 'proposed';
  return isPending && getTaskOwnerId(task) === memberId ? task.requestId : null;
}

export function isCompletedTask({ status }: Task): boolean {
  return status === 'done' || status === 'approved';
}

/** True for the member's own and open-to-all tasks of the current occurrence, completed ones included. */
export function isCurrentTaskOf(task: Task, memberId: string): boolean {
  return isAvailableTo(task, memberId) && (isActionableStatus(task.status) || isCompletedTask(task));
}
