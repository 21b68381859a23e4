import { isDeepStrictEqual } from 'node:util';

import { RefusalError } from '@kaurimi/core/api/refusals';
import { type TaskChanges, taskRefusals } from '@kaurimi/core/api/tasks';
import { getOccurrence } from '@kaurimi/core/rules/recurrence';
import { getLocalDateTime } from '@kaurimi/core/rules/timeZone';

import type { MemberContext, MemberWriteContext } from '../../context/types';
import { assertAssigneesExist, getStoredRotation } from './createTasks';
import {
  isOccurrenceCompleted,
  listRotationOrder,
  loadOccurrenceState,
  type OccurrenceState,
} from './occurrenceState';
import type { TaskRow } from './tables';

type ScheduleColumns = Pick<TaskRow, 'recurrence' | 'weekdays' | 'startDate' | 'dueTime'>;
type AssignmentColumns = Pick<TaskRow, 'assigneeId' | 'rotationIds'>;

export function assertNotProposed(task: TaskRow): void {
  if (task.isProposed) throw new RefusalError(taskRefusals.stillProposed);
}

function resolveSchedule(
  context: MemberContext,
  { task, occurrence }: OccurrenceState,
  changes: TaskChanges,
): ScheduleColumns {
  const recurrence = changes.recurrence ?? task.recurrence;
  const due = changes.dueAt ? getLocalDateTime(changes.dueAt, context.family.timeZone) : null;
  // A form sends the current due date back. Keeping the anchor then preserves "the 31st" through February.
  const keepsAnchor = recurrence === task.recurrence && (due === null || due.date === occurrence.dueDate);
  return {
    recurrence,
    weekdays: recurrence === 'daily' ? (changes.weekdays ?? task.weekdays) : [],
    startDate: keepsAnchor ? task.startDate : (due?.date ?? context.today),
    dueTime: changes.dueAt === undefined ? task.dueTime : (due?.time ?? null),
  };
}

function resolveAssignment(
  context: MemberContext,
  { task, occurrence }: OccurrenceState,
  schedule: ScheduleColumns,
  changes: TaskChanges,
): AssignmentColumns {
  const currentOrder = changes.assigneeId === undefined ? listRotationOrder(context, task, occurrence) : [];
  const turnOrder = changes.rotationIds ?? currentOrder;
  if (turnOrder.length === 0) {
    return {
      assigneeId: changes.assigneeId === undefined ? task.assigneeId : changes.assigneeId,
      rotationIds: [],
    };
  }
  return { assigneeId: null, rotationIds: getStoredRotation(context, schedule, turnOrder) };
}

/** Moves the current claim and completion to the new schedule's occurrence, so an edit never re-opens paid work. */
async function carryOverOccurrence(
  context: MemberWriteContext,
  previous: OccurrenceState,
  task: TaskRow,
): Promise<Partial<Pick<TaskRow, 'claimedBy' | 'claimedOccurrenceDate' | 'completedAt'>>> {
  const occurrence = getOccurrence(task, context.today);
  if (occurrence === null) return { completedAt: null };
  let state = await loadOccurrenceState(context, task, context.today);
  if (previous.request && isOccurrenceCompleted(previous) && !isOccurrenceCompleted(state)) {
    const wasDoneInAdvance =
      previous.task.recurrence !== 'none' && previous.occurrence.startDate > context.today;
    await context.db
      .updateTable('requests')
      .set({ occurrenceDate: occurrence.startDate })
      .where('id', '=', previous.request.id)
      // Work from before the new period, such as Monday's on a weekly task made daily, stays where it is.
      .$if(task.recurrence !== 'none' && !wasDoneInAdvance, (builder) =>
        builder.where('workDate', '>=', occurrence.startDate),
      )
      .execute();
    state = await loadOccurrenceState(context, task, context.today);
  }
  const isFinished = task.recurrence === 'none' && state.request?.status === 'approved';
  return {
    claimedBy: state.assigneeId === previous.assigneeId ? previous.claimedBy : null,
    claimedOccurrenceDate: occurrence.startDate,
    completedAt: isFinished ? state.request?.decidedAt : null,
  };
}

function isScheduleChanged(task: TaskRow, rescheduledTask: TaskRow): boolean {
  return !isDeepStrictEqual(rescheduledTask, { ...task });
}

function isCompletableBy({ assigneeId, rotationIds }: TaskRow, memberId: string): boolean {
  if (rotationIds.length > 0) return rotationIds.includes(memberId);
  return assigneeId === null || assigneeId === memberId;
}

/** An editor who could earn more by the edit takes over the automatic approval, so it excludes their own work. */
function resolveAutoApproval(
  { viewer }: MemberContext,
  task: TaskRow,
  rescheduledTask: TaskRow,
  changes: TaskChanges,
): string | null {
  if (!(changes.autoApprove ?? task.autoApprovalSetBy !== null)) return null;
  const isRewardChanged = changes.reward !== undefined && changes.reward !== task.reward;
  const isOwnScheduleChanged =
    isScheduleChanged(task, rescheduledTask) && isCompletableBy(rescheduledTask, viewer.id);
  return isRewardChanged || isOwnScheduleChanged ? viewer.id : (task.autoApprovalSetBy ?? viewer.id);
}

export async function updateTask(
  context: MemberWriteContext,
  task: TaskRow,
  changes: TaskChanges,
): Promise<TaskRow> {
  assertNotProposed(task);
  assertAssigneesExist(context, changes);
  const state = await loadOccurrenceState(context, task, context.today);
  const schedule = resolveSchedule(context, state, changes);
  const scheduleChanges = { ...schedule, ...resolveAssignment(context, state, schedule, changes) };
  const rescheduledTask = { ...task, ...scheduleChanges };
  const occurrenceChanges = isScheduleChanged(task, rescheduledTask)
    ? { ...(await carryOverOccurrence(context, state, rescheduledTask)), scheduleChangedAt: context.nowIso }
    : {};

  const { title, reward, icon, checklist, photoRequired } = changes;
  return context.db
    .updateTable('tasks')
    .set({
      title,
      reward,
      icon,
      checklist,
      photoRequired,
      autoApprovalSetBy: resolveAutoApproval(context, task, rescheduledTask, changes),
      ...scheduleChanges,
      ...occurrenceChanges,
    })
    .where('id', '=', task.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
