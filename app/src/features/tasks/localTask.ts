import { requestEndpoints } from '@kaurimi/core/api/requests';
import { type CompletionInput, isActionableStatus, type Task, taskEndpoints } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import type { QueuedAction } from '@/lib/queue/actionQueue';
import { getUnsyncedInput, useQueuedActions } from '@/lib/queue/useActionQueue';
import { useFamily, useViewer } from '@/lib/session/useOverview';

/** A task with this device's unsynced actions applied. */
export interface LocalTask extends Task {
  isPendingSync?: boolean;
}

interface LocalTaskContext {
  viewerId: string;
  timeZone: string;
  today: CalendarDate;
}

/** An occurrence that starts after `today` is the task's first, and earlier work counts for it. */
function isInCurrentOccurrence(task: Task, instant: string | undefined, context: LocalTaskContext): boolean {
  if (instant === undefined || task.recurrence === 'none' || task.occurrenceDate > context.today) return true;
  return getLocalDate(instant, context.timeZone) >= task.occurrenceDate;
}

function getCompletionChanges(task: Task, body: CompletionInput, context: LocalTaskContext) {
  if (!isInCurrentOccurrence(task, body.doneAt, context) || !isActionableStatus(task.status)) return null;
  return {
    status: 'done',
    isOverdue: false,
    claimedBy: body.memberId ?? context.viewerId,
    requestId: body.requestId ?? null,
    photoUrl: null,
    rejectionReason: null,
  } as const;
}

/** Returns null when `action` does not affect the task, or when the cached task already shows its effect. */
function getActionChanges(task: Task, action: QueuedAction, context: LocalTaskContext): Partial<Task> | null {
  if (getUnsyncedInput(action, requestEndpoints.cancel)?.params.id === task.requestId) {
    if (task.status === 'proposed') return { requestId: null };
    return task.status === 'done'
      ? { status: 'open', claimedBy: null, requestId: null, completionCoins: undefined, photoUrl: null }
      : null;
  }
  if (action.input.params?.id !== task.id) return null;

  // An edit or a deletion only marks the task as pending sync: the server resolves its effect.
  if (getUnsyncedInput(action, taskEndpoints.update) || getUnsyncedInput(action, taskEndpoints.remove))
    return {};

  const completion = getUnsyncedInput(action, taskEndpoints.complete);
  if (completion) return getCompletionChanges(task, completion.body, context);

  const claim = getUnsyncedInput(action, taskEndpoints.claim);
  if (claim && task.status === 'open' && isInCurrentOccurrence(task, claim.body.claimedAt, context)) {
    return { status: 'claimed', claimedBy: context.viewerId };
  }
  const isReleased = task.status === 'claimed' && getUnsyncedInput(action, taskEndpoints.releaseClaim);
  return isReleased ? { status: 'open', claimedBy: null } : null;
}

/** Runs for every listed task on each tap, so an unaffected task is returned without a copy. */
function applyUnsyncedActions(task: Task, actions: QueuedAction[], context: LocalTaskContext): LocalTask {
  let localTask: LocalTask = task;
  for (const action of actions) {
    const changes = getActionChanges(localTask, action, context);
    if (changes) localTask = { ...localTask, ...changes, isPendingSync: true };
  }
  return localTask;
}

function useLocalTaskContext(today: CalendarDate): LocalTaskContext {
  return { viewerId: useViewer().id, timeZone: useFamily().timeZone, today };
}

/** Re-renders only when a queued action changes this task. */
export function useLocalTask(task: Task, today: CalendarDate): LocalTask {
  const context = useLocalTaskContext(today);
  return useQueuedActions((actions) => applyUnsyncedActions(task, actions, context));
}

/** Filters `tasks` by their state after unsynced actions. Re-renders only when the result changes. */
export function useMatchingTasks(
  tasks: Task[],
  today: CalendarDate,
  predicate: (task: Task) => boolean,
): Task[] {
  const context = useLocalTaskContext(today);
  return useQueuedActions((actions) =>
    tasks.filter((task) => predicate(applyUnsyncedActions(task, actions, context))),
  );
}
