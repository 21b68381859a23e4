import type { WeekGrid } from '@kaurimi/core/api/tasks';
import { addDays, type CalendarDate, countDaysBetween, getWeekStart } from '@kaurimi/core/rules/calendar';

import type { FamilyContext } from '../../context/types';
import { listAssignments } from './assignments';

export async function buildWeekGrid(
  context: FamilyContext,
  memberId: string,
  dateInWeek: CalendarDate,
): Promise<WeekGrid> {
  const startDate = getWeekStart(dateInWeek);
  const assignments = await listAssignments(context, { startDate, endDate: addDays(startDate, 6) });
  const rowsByTaskId = new Map<string, WeekGrid['rows'][number]>();
  for (const { task, date, status } of assignments.filter((assignment) => assignment.memberId === memberId)) {
    const row = rowsByTaskId.get(task.id) ?? {
      taskId: task.id,
      title: task.title,
      icon: task.icon,
      days: Array(7).fill(null),
    };
    row.days[countDaysBetween(startDate, date)] = status;
    rowsByTaskId.set(task.id, row);
  }
  return { startDate, rows: [...rowsByTaskId.values()] };
}
