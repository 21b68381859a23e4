import { RefusalError } from '@kaurimi/core/api/refusals';
import { type NewTask, type TaskChanges, taskRefusals } from '@kaurimi/core/api/tasks';
import { getUpcomingOccurrence, rotateTurnOrder, type Schedule } from '@kaurimi/core/rules/recurrence';
import { getLocalDateTime } from '@kaurimi/core/rules/timeZone';
import { v7 as createId } from 'uuid';

import { getMember } from '../../context/guards';
import type { FamilyState, MemberWriteContext } from '../../context/types';
import type { TaskRow } from './tables';

export function assertAssigneesExist(
  state: FamilyState,
  { assigneeId, rotationIds = [] }: TaskChanges,
): void {
  for (const memberId of assigneeId ? [assigneeId] : rotationIds) getMember(state, memberId);
}

/** `turnOrder` starts at the current occurrence, whereas the stored order starts at occurrence 0. */
export function getStoredRotation(state: FamilyState, schedule: Schedule, turnOrder: string[]): string[] {
  return rotateTurnOrder(turnOrder, -getUpcomingOccurrence(schedule, state.today).index);
}

/** Returns the assignee of each copy to create. */
function listAssigneeIds(state: FamilyState, input: NewTask): (string | null)[] {
  if (!input.allChildren) return [input.assigneeId ?? null];
  const children = state.members.filter((member) => member.role === 'child');
  if (children.length === 0) throw new RefusalError(taskRefusals.noChildren);
  return children.map((child) => child.id);
}

export function createTasks(
  context: MemberWriteContext,
  input: NewTask,
  { isProposed = false } = {},
): Promise<TaskRow[]> {
  assertAssigneesExist(context, input);
  const due = input.dueAt ? getLocalDateTime(input.dueAt, context.family.timeZone) : null;
  const schedule: Schedule = {
    recurrence: input.recurrence ?? 'none',
    weekdays: input.recurrence === 'daily' ? (input.weekdays ?? []) : [],
    startDate: due?.date ?? context.today,
  };
  const rows = listAssigneeIds(context, input).map((assigneeId) => ({
    id: createId(),
    familyId: context.family.id,
    title: input.title,
    icon: input.icon ?? 'star',
    reward: input.reward,
    assigneeId,
    rotationIds: getStoredRotation(context, schedule, input.rotationIds ?? []),
    ...schedule,
    dueTime: due?.time ?? null,
    checklist: input.checklist ?? [],
    photoRequired: input.photoRequired ?? false,
    autoApprovalSetBy: input.autoApprove ? context.viewer.id : null,
    isProposed,
    createdBy: context.viewer.id,
    createdAt: context.nowIso,
    scheduleChangedAt: context.nowIso,
  }));
  return context.db.insertInto('tasks').values(rows).returningAll().execute();
}
