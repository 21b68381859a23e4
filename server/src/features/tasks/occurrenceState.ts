import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import {
  getOccurrence,
  getUpcomingOccurrence,
  type Occurrence,
  rotateTurnOrder,
} from '@kaurimi/core/rules/recurrence';

import { requireFound } from '../../context/guards';
import type { FamilyContext, FamilyState } from '../../context/types';
import { buildSelectList, defineWideSelect } from '../../db/connection';
import type { RequestRow } from '../requests/tables';
import type { TaskRow } from './tables';

const REQUEST_KEYS = [
  'id',
  'refId',
  'type',
  'memberId',
  'status',
  'coins',
  'paidCoins',
  'photoId',
  'decidedAt',
  'decisionNote',
] as const;
type OccurrenceRequest = Pick<RequestRow, (typeof REQUEST_KEYS)[number]>;

/** A task's state on one date. It is derived on every read, so no job has to re-open a task. */
export interface OccurrenceState {
  task: TaskRow;
  /** The upcoming occurrence when `isScheduledOnDate` is false. */
  occurrence: Occurrence;
  isScheduledOnDate: boolean;
  assigneeId: string | null;
  claimedBy: string | null;
  /** The pending or approved request of the occurrence, or else its latest rejected one. */
  request: OccurrenceRequest | undefined;
}

// An approved proposal only opened the task, so it is not a request of any occurrence.
// The input is JSON because PostgreSQL would plan the statement again for every array length.
const selectOccurrenceRequests = defineWideSelect<OccurrenceRequest>(
  'select_occurrence_requests',
  `select latest.* from json_to_recordset($1) as occurrence("taskId" uuid, "startDate" date, "endDate" date)
   cross join lateral (
     select ${buildSelectList<OccurrenceRequest>('requests', REQUEST_KEYS)} from requests
     where ref_id = "taskId"
       and occurrence_date between "startDate" and coalesce("endDate", 'infinity')
       and status <> 'cancelled' and (type = 'completion' or status = 'pending')
     order by status = 'rejected', sequence desc limit 1
   ) as latest`,
);

/** Returns the members who take turns, starting with the assignee of `occurrence`. */
export function listRotationOrder(state: FamilyState, task: TaskRow, occurrence: Occurrence): string[] {
  const memberIds = task.rotationIds.filter((memberId) => state.members.some(({ id }) => id === memberId));
  return rotateTurnOrder(memberIds, occurrence.index);
}

export function getAssigneeId(state: FamilyState, task: TaskRow, occurrence: Occurrence): string | null {
  return listRotationOrder(state, task, occurrence)[0] ?? task.assigneeId;
}

export async function loadOccurrenceStates(
  context: FamilyContext,
  tasks: TaskRow[],
  date: CalendarDate,
): Promise<OccurrenceState[]> {
  if (tasks.length === 0) return [];
  const schedules = tasks.map((task) => {
    const occurrence = getOccurrence(task, date);
    return {
      task,
      isScheduledOnDate: occurrence !== null,
      occurrence: occurrence ?? getUpcomingOccurrence(task, date),
    };
  });
  const requests = await context.runStatement(selectOccurrenceRequests, [
    JSON.stringify(
      schedules.map(({ task, occurrence: { startDate, endDate } }) => ({
        taskId: task.id,
        startDate,
        endDate,
      })),
    ),
  ]);
  const requestsByTaskId = new Map(requests.map((request) => [request.refId, request]));
  return schedules.map(({ task, occurrence, isScheduledOnDate }) => ({
    task,
    occurrence,
    isScheduledOnDate,
    assigneeId: getAssigneeId(context, task, occurrence),
    claimedBy: task.claimedOccurrenceDate === occurrence.startDate ? task.claimedBy : null,
    request: requestsByTaskId.get(task.id),
  }));
}

export async function loadOccurrenceState(
  context: FamilyContext,
  task: TaskRow,
  date: CalendarDate,
): Promise<OccurrenceState> {
  const [state] = await loadOccurrenceStates(context, [task], date);
  return requireFound(state);
}

export function isOccurrenceCompleted({ request }: OccurrenceState): boolean {
  return request?.type === 'completion' && request.status !== 'rejected';
}
