import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';

import { requireFound } from '../../context/guards';
import type { FamilyContext, FamilyWriteContext } from '../../context/types';
import { defineStatement, defineWideSelect } from '../../db/connection';
import type { RequestRow } from '../requests/tables';
import { TASK_COLUMNS, type TaskRow } from './tables';

const selectTask = defineWideSelect<TaskRow>(
  'select_task',
  `select ${TASK_COLUMNS} from tasks where id = $1 and deleted_at is null`,
);
const selectCurrentTasks = defineWideSelect<TaskRow>(
  'select_current_tasks',
  `select ${TASK_COLUMNS} from tasks
   where family_id = $1 and deleted_at is null and coalesce(completed_at, deleted_at, 'infinity') > $2`,
);
const updateCompletedAt = defineStatement(
  'update_task_completed_at',
  `update tasks set completed_at = $3 where id = $1 and recurrence = 'none' and start_date <= $2`,
);

export async function getTask(context: FamilyContext, taskId: string): Promise<TaskRow> {
  const tasks = await context.runStatement(selectTask, [taskId]);
  return requireFound(tasks.find((task) => task.familyId === context.family.id));
}

/** One-time tasks approved at or before this instant are archived. */
export function getArchiveCutoff(context: FamilyContext): string {
  return addMilliseconds(context.now, -DAY_MS).toISOString();
}

/** Lists the tasks that are not archived, oldest first. */
export async function listCurrentTasks(context: FamilyContext): Promise<TaskRow[]> {
  const tasks = await context.runStatement(selectCurrentTasks, [
    context.family.id,
    getArchiveCutoff(context),
  ]);
  return tasks.sort((first, second) => first.sequence - second.sequence);
}

/** Has no effect on a recurring task. */
export function setTaskCompletedAt(
  context: FamilyWriteContext,
  completion: RequestRow,
  completedAt: string | null,
): void {
  context.pipelineStatement(updateCompletedAt, [completion.refId, completion.occurrenceDate, completedAt]);
}
