import type { MemberProfile } from '@kaurimi/core/api/members';
import type { NewTask, Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { convertLocalToInstant, getLocalDateTime } from '@kaurimi/core/rules/timeZone';

import { ASSIGNMENT_MODES, isDailyMode, type TaskFormInput, type TaskFormOutput } from './taskFormSchema';

const DEFAULT_REWARD = '10';
const END_OF_DAY = '23:59';

function getDefaultAssignment(profiles: MemberProfile[]): string {
  const children = profiles.filter(({ role }) => role === 'child');
  return children.length > 1 ? ASSIGNMENT_MODES.allChildren : (children[0]?.id ?? ASSIGNMENT_MODES.openToAll);
}

export function buildNewTaskValues(profiles: MemberProfile[]): TaskFormInput {
  return {
    title: '',
    icon: 'star',
    reward: DEFAULT_REWARD,
    assignment: getDefaultAssignment(profiles),
    rotationIds: [],
    repeat: 'none',
    weekdays: [],
    dueDate: null,
    dueTime: null,
    checklist: [],
    photoRequired: false,
    autoApprove: false,
  };
}

export function convertTaskToValues(task: Task, timeZone: string): TaskFormInput {
  const { title, icon, rotationIds, weekdays, photoRequired, autoApprove } = task;
  const due = task.dueAt === null ? null : getLocalDateTime(task.dueAt, timeZone);
  return {
    title,
    icon,
    reward: String(task.reward),
    assignment:
      rotationIds.length > 1 ? ASSIGNMENT_MODES.rotation : (task.assigneeId ?? ASSIGNMENT_MODES.openToAll),
    rotationIds,
    repeat: weekdays.length > 0 ? 'weekdays' : task.recurrence,
    weekdays,
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? null,
    checklist: task.checklist.map((text) => ({ text })),
    photoRequired,
    autoApprove,
  };
}

/** A daily task has no date field, so only its time decides whether it is due. */
function getDueInstant({ repeat, dueDate, dueTime }: TaskFormOutput, today: CalendarDate, timeZone: string) {
  if (dueTime === null && (dueDate === null || isDailyMode(repeat))) return null;
  return convertLocalToInstant(
    { date: dueDate ?? today, time: dueTime ?? END_OF_DAY },
    timeZone,
  ).toISOString();
}

export function convertValuesToTask(values: TaskFormOutput, today: CalendarDate, timeZone: string): NewTask {
  const { title, icon, reward, assignment, repeat, photoRequired, autoApprove } = values;
  return {
    title,
    icon,
    reward,
    assigneeId: assignment in ASSIGNMENT_MODES ? null : assignment,
    allChildren: assignment === ASSIGNMENT_MODES.allChildren,
    rotationIds: assignment === ASSIGNMENT_MODES.rotation ? values.rotationIds : [],
    recurrence: isDailyMode(repeat) ? 'daily' : repeat,
    weekdays: repeat === 'weekdays' ? values.weekdays : [],
    dueAt: getDueInstant(values, today, timeZone),
    checklist: values.checklist.map(({ text }) => text).filter((text) => text !== ''),
    photoRequired,
    autoApprove,
  };
}
