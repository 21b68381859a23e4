import { isActionableStatus, type Task } from '../api/tasks';
import type { CalendarDate } from './calendar';
import { isInFuture } from './duration';
import { isPausedOn, type TaskPause } from './pauses';
import { getNextOccurrence, getUpcomingOccurrence, rotateTurnOrder, type Schedule } from './recurrence';
import { convertLocalToInstant, getLocalDateTime } from './timeZone';

export interface RolloverContext {
  now: Date;
  today: CalendarDate;
  timeZone: string;
  pauses: TaskPause[];
}

function hasOccurrenceEnded(task: Task, today: CalendarDate): boolean {
  // On chosen weekdays, a daily occurrence can end days before the next one starts.
  if (task.recurrence === 'daily') return today > task.occurrenceDate;
  return task.nextOccurrenceDate !== null && today >= task.nextOccurrenceDate;
}

function advanceOccurrence(task: Task, { today, timeZone }: RolloverContext): Task {
  if (!hasOccurrenceEnded(task, today)) return task;
  const due = task.dueAt === null ? null : getLocalDateTime(task.dueAt, timeZone);
  const schedule: Schedule = { ...task, startDate: due?.date ?? task.occurrenceDate };
  const occurrence = getUpcomingOccurrence(schedule, today);
  const rotationIds = rotateTurnOrder(task.rotationIds, occurrence.index);
  return {
    ...task,
    status: occurrence.startDate > today ? 'scheduled' : 'open',
    assigneeId: rotationIds[0] ?? task.assigneeId,
    rotationIds,
    dueAt: due && convertLocalToInstant({ date: occurrence.dueDate, time: due.time }, timeZone).toISOString(),
    occurrenceDate: occurrence.startDate,
    nextOccurrenceDate: getNextOccurrence(schedule, occurrence)?.startDate ?? null,
    claimedBy: null,
    requestId: null,
    completionCoins: undefined,
    photoUrl: null,
    rejectionReason: null,
  };
}

function getCurrentStatus(task: Task, { today, pauses }: RolloverContext): Task['status'] {
  const isInactive = task.status === 'paused' || task.status === 'scheduled';
  if (!isInactive && !isActionableStatus(task.status)) return task.status;
  if (isPausedOn(pauses, task.assigneeId, today)) return 'paused';
  if (!isInactive) return task.status;
  return task.occurrenceDate > today ? 'scheduled' : 'open';
}

/**
 * Applies the passing of time to a cached task, for a device that cannot refetch it. Returns the same object
 * when nothing changed.
 */
export function rollOverTask(cachedTask: Task, context: RolloverContext): Task {
  const task = advanceOccurrence(cachedTask, context);
  const status = getCurrentStatus(task, context);
  const isPastDue = task.dueAt !== null && !isInFuture(task.dueAt, context.now);
  // The server's `isOverdue` for the same occurrence is kept even when the device's clock is behind.
  const isOverdue = isActionableStatus(status) && (isPastDue || (task === cachedTask && task.isOverdue));
  return status === task.status && isOverdue === task.isOverdue ? task : { ...task, status, isOverdue };
}
