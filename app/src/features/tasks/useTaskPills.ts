import { isActionableStatus } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import type { PillProps } from '@/components/ui/Pill';
import { type Locale, useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useViewer } from '@/lib/session/useOverview';

import type { LocalTask } from './localTask';
import { formatDueTime } from './taskText';

function getStatusPill(task: LocalTask, viewerId: string, { t, formatDate }: Locale): PillProps | null {
  switch (task.status) {
    case 'open':
      return task.assigneeId === null
        ? { icon: 'people', tone: 'accent', label: t('tasks.openToAll') }
        : null;
    case 'claimed': {
      const label = t(task.claimedBy === viewerId ? 'tasks.status.claimedByViewer' : 'tasks.status.claimed');
      return { icon: 'hand-right', tone: 'accent', label };
    }
    case 'done':
      return { icon: 'hourglass', tone: 'warning', label: t('tasks.status.done') };
    case 'approved':
      return { icon: 'checkmark-circle', tone: 'good', label: t('tasks.status.approved') };
    case 'rejected':
      // RejectionNotice shows this status, with the reason.
      return null;
    case 'proposed':
      return { icon: 'bulb', tone: 'warning', label: t('tasks.status.proposed') };
    case 'paused':
      return { icon: 'pause', label: t('tasks.status.paused') };
    case 'scheduled': {
      const date = formatDate(task.occurrenceDate, 'weekdayDate');
      return { icon: 'calendar', label: t('tasks.status.scheduled', { date }) };
    }
  }
}

/** Lists the task's status, unless it is pending sync, followed by what doing it involves. */
export function useTaskPills(task: LocalTask, today: CalendarDate): PillProps[] {
  const locale = useLocale();
  const { t } = locale;
  const { timeZone } = useFamily();
  const statusPill = getStatusPill(task, useViewer().id, locale);
  const pills = statusPill && !task.isPendingSync ? [statusPill] : [];
  if (!isActionableStatus(task.status)) return pills;

  if (task.dueAt !== null) {
    const time = formatDueTime(task.dueAt, timeZone, today, locale);
    pills.push(
      task.isOverdue
        ? { icon: 'alarm', tone: 'danger', label: t('tasks.overdueSince', { time }) }
        : { icon: 'time-outline', label: t('tasks.dueBy', { time }) },
    );
  }
  if (task.checklist.length > 0) {
    pills.push({ icon: 'list', label: t('tasks.stepCount', { count: task.checklist.length }) });
  }
  if (task.photoRequired) pills.push({ icon: 'camera', label: t('tasks.photoNeeded') });
  return pills;
}
