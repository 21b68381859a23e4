import type { AssignmentStatus } from '@kaurimi/core/api/tasks';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import type { PeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { isDateInOccurrence, listOccurrences, type Occurrence } from '@kaurimi/core/rules/recurrence';
import { getDayStartInstant, getLocalDate } from '@kaurimi/core/rules/timeZone';
import { type NotNull, sql } from 'kysely';

import type { FamilyContext } from '../../context/types';
import { getAssigneeId } from './occurrenceState';
import type { TaskRow } from './tables';

/** One occurrence that a member completed or was expected to complete. */
export interface Assignment {
  task: TaskRow;
  memberId: string;
  /** The work date when completed; otherwise the due date, or the last date of the occurrence. */
  date: CalendarDate;
  status: AssignmentStatus;
  /** False for a completed task that was open to all. */
  isAssigned: boolean;
}

const LONGEST_OCCURRENCE_DAYS = 31;

function listTasksActiveSince(context: FamilyContext, date: CalendarDate): Promise<TaskRow[]> {
  return context.db
    .selectFrom('tasks')
    .selectAll()
    .where('familyId', '=', context.family.id)
    .where('isProposed', '=', false)
    .where(
      sql`coalesce(completed_at, deleted_at, 'infinity')`,
      '>=',
      getDayStartInstant(date, context.family.timeZone),
    )
    .orderBy('sequence')
    .execute();
}

/** Lists completions of the occurrences that overlap `range`, and completions whose work date is in it. */
function listCompletions(context: FamilyContext, tasks: TaskRow[], range: PeriodRange) {
  return context.db
    .selectFrom('requests')
    .select(['refId', 'memberId', 'status', 'workDate', 'occurrenceDate'])
    .where('refId', '=', sql<string>`any(${tasks.map((task) => task.id)})`)
    .where('occurrenceDate', '>=', addDays(range.startDate, -LONGEST_OCCURRENCE_DAYS))
    .where('type', '=', 'completion')
    .where('status', 'in', ['pending', 'approved'])
    .where('occurrenceDate', '<=', range.endDate)
    .union((eb) =>
      eb
        .selectFrom('requests')
        .select(['refId', 'memberId', 'status', 'workDate', 'occurrenceDate'])
        .where(
          'memberId',
          'in',
          context.members.map((member) => member.id),
        )
        .where('workDate', '>=', range.startDate)
        .where('workDate', '<=', range.endDate)
        .where('status', 'in', ['pending', 'approved']),
    )
    .$narrowType<{ workDate: NotNull; occurrenceDate: NotNull; status: 'pending' | 'approved' }>()
    .execute();
}

/** Returns null when nobody was expected to complete the occurrence. */
function getExpectedAssignment(
  context: FamilyContext,
  task: TaskRow,
  occurrence: Occurrence,
): Assignment | null {
  const { timeZone, taskPauses } = context.family;
  const memberId = getAssigneeId(context, task, occurrence);
  const date = task.dueTime === null ? occurrence.endDate : occurrence.dueDate;
  if (memberId === null || date === null) return null;
  if (date < getLocalDate(task.scheduleChangedAt, timeZone)) return null;
  const lastDate = occurrence.endDate ?? date;
  if (task.deletedAt !== null && lastDate >= getLocalDate(task.deletedAt, timeZone)) return null;

  const unpausedStatus = lastDate < context.today ? 'missed' : 'open';
  const status = isPausedOn(taskPauses, memberId, date) ? 'paused' : unpausedStatus;
  return { task, memberId, date, status, isAssigned: true };
}

/** Lists the family's assignments dated within `range`, in task order. */
export async function listAssignments(context: FamilyContext, range: PeriodRange): Promise<Assignment[]> {
  const tasks = await listTasksActiveSince(context, range.startDate);
  const completions = await listCompletions(context, tasks, range);
  const assignments = tasks.flatMap((task) => {
    const taskCompletions = completions.filter(({ refId }) => refId === task.id);
    const isAssigned = task.assigneeId !== null || task.rotationIds.length > 0;
    const completed = taskCompletions.map(({ memberId, workDate, status }) => ({
      task,
      memberId,
      date: workDate,
      status,
      isAssigned,
    }));
    const expected = listOccurrences(task, range.startDate, range.endDate)
      .filter(
        (occurrence) =>
          !taskCompletions.some(({ occurrenceDate }) => isDateInOccurrence(occurrence, occurrenceDate)),
      )
      .flatMap((occurrence) => getExpectedAssignment(context, task, occurrence) ?? []);
    return [...expected, ...completed];
  });
  return assignments.filter(({ date }) => date >= range.startDate && date <= range.endDate);
}
