import { RefusalError } from '@kaurimi/core/api/refusals';
import { taskRefusals } from '@kaurimi/core/api/tasks';
import { getUpcomingOccurrence } from '@kaurimi/core/rules/recurrence';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { assertParent, getMemberName } from '../../context/guards';
import type { FamilyState, MemberWriteContext } from '../../context/types';
import { isOccurrenceCompleted, loadOccurrenceState, type OccurrenceState } from './occurrenceState';
import type { TaskRow } from './tables';
import { assertNotProposed } from './updateTask';

/** Refuses unless `memberId` may claim or complete the occurrence. */
export function assertOccurrenceAvailable(
  familyState: FamilyState,
  state: OccurrenceState,
  memberId: string,
): void {
  assertNotProposed(state.task);
  if (state.assigneeId !== null && state.assigneeId !== memberId)
    throw new RefusalError(taskRefusals.assignedToOther);
  if (!state.isScheduledOnDate) throw new RefusalError(taskRefusals.notScheduled);
  if (isOccurrenceCompleted(state)) throw new RefusalError(taskRefusals.alreadyDone);
  if (state.claimedBy !== null && state.claimedBy !== memberId && state.assigneeId === null) {
    throw new RefusalError(taskRefusals.alreadyClaimed, {
      name: getMemberName(familyState, state.claimedBy) ?? '',
    });
  }
}

export function saveClaim(
  context: MemberWriteContext,
  { task, occurrence }: OccurrenceState,
  claimedBy: string | null,
): Promise<TaskRow> {
  return context.db
    .updateTable('tasks')
    .set({ claimedBy, claimedOccurrenceDate: occurrence.startDate })
    .where('id', '=', task.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function hasOccurrenceEnded(context: MemberWriteContext, task: TaskRow, instant: string): boolean {
  const { endDate } = getUpcomingOccurrence(task, getLocalDate(instant, context.family.timeZone));
  return endDate !== null && endDate < context.today;
}

export async function claimTask(
  context: MemberWriteContext,
  task: TaskRow,
  claimedAt = context.nowIso,
): Promise<TaskRow> {
  // A claim that was queued offline lapses with its occurrence, and must not take the current one.
  if (hasOccurrenceEnded(context, task, claimedAt)) return task;
  const state = await loadOccurrenceState(context, task, context.today);
  assertOccurrenceAvailable(context, state, context.viewer.id);
  return saveClaim(context, state, context.viewer.id);
}

export async function releaseClaim(context: MemberWriteContext, task: TaskRow): Promise<TaskRow> {
  const state = await loadOccurrenceState(context, task, context.today);
  const holderId = state.claimedBy ?? state.assigneeId;
  if (holderId !== null && holderId !== context.viewer.id) assertParent(context);
  return saveClaim(context, state, null);
}
