import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { getNextOccurrence } from '@kaurimi/core/rules/recurrence';
import { getTaskReminderInstant } from '@kaurimi/core/rules/reminders';
import { convertLocalToInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyState, FamilyWriteContext } from '../../context/types';
import { defineStatement, defineWideSelect } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { type Job, runForFamilies } from '../../jobs/job';
import { isOccurrenceCompleted, loadOccurrenceStates, type OccurrenceState } from '../tasks/occurrenceState';
import { TASK_COLUMNS, type TaskRow } from '../tasks/tables';
import { notifyMembers } from './notifyMembers';

const selectTasksToCheck = defineWideSelect<TaskRow>(
  'select_tasks_with_due_reminders',
  `select ${TASK_COLUMNS} from task_reminders join tasks on tasks.id = task_id
   where task_reminders.family_id = $1 and check_at <= $2`,
);
const updateReminder = defineStatement(
  'update_task_reminder',
  'update task_reminders set check_at = $2 where task_id = $1',
);
const deleteReminder = defineStatement(
  'delete_task_reminder',
  'delete from task_reminders where task_id = $1',
);

/** An unclaimed task that is open to all reminds every earner. */
function listRecipients({ members, family, today }: FamilyState, state: OccurrenceState): MemberRow[] {
  const responsibleId = state.claimedBy ?? state.assigneeId;
  return members
    .filter((member) => (responsibleId ? member.id === responsibleId : member.role !== 'parent'))
    .filter((member) => !isPausedOn(family.taskPauses, member.id, today));
}

/** Sends the occurrence's reminder if it is due. Returns the task's next reminder instant, or null. */
function sendDueReminder(context: FamilyWriteContext, state: OccurrenceState): Date | null {
  const { task, occurrence } = state;
  const { timeZone } = context.family;
  if (task.dueTime === null || task.deletedAt !== null || task.isProposed) return null;

  const deadline = { date: occurrence.dueDate, time: task.dueTime };
  const remindAt = getTaskReminderInstant(deadline, timeZone);
  if (context.now < remindAt) return remindAt;

  if (context.now < convertLocalToInstant(deadline, timeZone) && !isOccurrenceCompleted(state)) {
    notifyMembers(context, listRecipients(context, state), {
      topic: 'tasks',
      messageKey: 'notifications.taskReminder',
      messageParams: { title: task.title, count: task.reward },
      deduplicationKey: `taskReminder:${task.id}:${deadline.date}T${deadline.time}`,
    });
  }
  const nextOccurrence = getNextOccurrence(task, occurrence);
  return nextOccurrence && getTaskReminderInstant({ ...deadline, date: nextOccurrence.dueDate }, timeZone);
}

async function sendFamilyReminders(context: FamilyWriteContext): Promise<void> {
  const tasks = await context.runStatement(selectTasksToCheck, [context.family.id, context.nowIso]);
  for (const state of await loadOccurrenceStates(context, tasks, context.today)) {
    const nextReminderAt = sendDueReminder(context, state);
    if (nextReminderAt) context.pipelineStatement(updateReminder, [state.task.id, nextReminderAt]);
    else context.pipelineStatement(deleteReminder, [state.task.id]);
  }
}

export const taskRemindersJob: Job = {
  name: 'send-task-reminders',
  async run({ db, nowIso }, runtime) {
    const families = await db
      .selectFrom('taskReminders')
      .innerJoin('families', 'families.id', 'taskReminders.familyId')
      .select('families.id')
      .distinct()
      .where('checkAt', '<=', nowIso)
      .where('deletedAt', 'is', null)
      .execute();
    await runForFamilies(
      runtime,
      families.map(({ id }) => id),
      sendFamilyReminders,
    );
  },
};
