import type { Task } from '../api/tasks';

const MAX_LISTED_TASKS = 3;
const RECURRENCE_ORDER: Task['recurrence'][] = ['daily', 'weekly', 'monthly', 'none'];

export interface TaskDistance {
  task: Task;
  /** How many completions pay the missing coins, if each whole reward goes to the goal. */
  completionCount: number;
}

function isAvailableTo(task: Task, memberId: string): boolean {
  if (task.assigneeId !== null && task.assigneeId !== memberId) return false;
  const isFinished = task.recurrence === 'none' && (task.status === 'done' || task.status === 'approved');
  return task.status !== 'proposed' && !isFinished;
}

/** Expresses `missingCoins` in the member's own tasks: the most frequent first, then the best paid. */
export function listTaskDistances(tasks: Task[], memberId: string, missingCoins: number): TaskDistance[] {
  return tasks
    .filter((task) => isAvailableTo(task, memberId))
    .sort(
      (first, second) =>
        RECURRENCE_ORDER.indexOf(first.recurrence) - RECURRENCE_ORDER.indexOf(second.recurrence) ||
        second.reward - first.reward,
    )
    .slice(0, MAX_LISTED_TASKS)
    .map((task) => ({ task, completionCount: Math.ceil(missingCoins / task.reward) }));
}
