import { isActionableStatus, type Task, type TaskStatus } from '@kaurimi/core/api/tasks';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { getNextOccurrence } from '@kaurimi/core/rules/recurrence';
import { convertLocalToInstant } from '@kaurimi/core/rules/timeZone';

import type { MemberContext } from '../../context/types';
import { getRequestPhotoUrl } from '../requests/serializeRequest';
import {
  isOccurrenceCompleted,
  listRotationOrder,
  loadOccurrenceState,
  loadOccurrenceStates,
  type OccurrenceState,
} from './occurrenceState';
import type { TaskRow } from './tables';

/** A sibling sees that an open-to-all task is taken, but not the photo or the reason for a rejection. */
function getVisibleRequest({ viewer }: MemberContext, { request }: OccurrenceState) {
  return viewer.hasParentRights || request?.memberId === viewer.id ? request : undefined;
}

function getTaskStatus(context: MemberContext, state: OccurrenceState): TaskStatus {
  if (state.task.isProposed) return 'proposed';
  if (isOccurrenceCompleted(state)) return state.request?.status === 'approved' ? 'approved' : 'done';
  if (isPausedOn(context.family.taskPauses, state.assigneeId, context.today)) return 'paused';
  if (!state.isScheduledOnDate) return 'scheduled';
  if (state.claimedBy) return 'claimed';
  return getVisibleRequest(context, state) ? 'rejected' : 'open';
}

function serializeOccurrence(context: MemberContext, state: OccurrenceState): Task {
  const { task, occurrence } = state;
  const status = getTaskStatus(context, state);
  const request = getVisibleRequest(context, state);
  const dueAt =
    task.dueTime === null
      ? null
      : convertLocalToInstant({ date: occurrence.dueDate, time: task.dueTime }, context.family.timeZone);
  return {
    // Listed one by one: in V8, adding properties after a spread took 6% of the time of GET /home.
    id: task.id,
    familyId: task.familyId,
    title: task.title,
    icon: task.icon,
    reward: task.reward,
    recurrence: task.recurrence,
    weekdays: task.weekdays,
    checklist: task.checklist,
    photoRequired: task.photoRequired,
    createdBy: task.createdBy,
    status,
    assigneeId: state.assigneeId,
    rotationIds: listRotationOrder(context, task, occurrence),
    autoApprove: task.autoApprovalSetBy !== null,
    dueAt: dueAt?.toISOString() ?? null,
    isOverdue: dueAt !== null && dueAt < context.now && isActionableStatus(status),
    occurrenceDate: occurrence.startDate,
    nextOccurrenceDate: getNextOccurrence(task, occurrence)?.startDate ?? null,
    claimedBy: state.request && isOccurrenceCompleted(state) ? state.request.memberId : state.claimedBy,
    requestId: request?.id ?? null,
    completionCoins: isOccurrenceCompleted(state) ? (request?.paidCoins ?? request?.coins) : undefined,
    photoUrl: request ? getRequestPhotoUrl(context, request) : null,
    rejectionReason: request?.status === 'rejected' ? request.decisionNote : null,
  };
}

export async function serializeTask(context: MemberContext, task: TaskRow): Promise<Task> {
  return serializeOccurrence(context, await loadOccurrenceState(context, task, context.today));
}

/** Omits tasks assigned to others unless the viewer has parent rights. */
export async function serializeVisibleTasks(
  context: MemberContext,
  tasks: TaskRow[],
): Promise<(Task & { sequence: number })[]> {
  const { viewer } = context;
  const states = await loadOccurrenceStates(context, tasks, context.today);
  return states
    .filter(({ assigneeId }) => viewer.hasParentRights || assigneeId === null || assigneeId === viewer.id)
    .map((state) => ({ ...serializeOccurrence(context, state), sequence: state.task.sequence }));
}
