import type { Task } from '@kaurimi/core/api/tasks';
import { addDays, type CalendarDate, getWeekStart } from '@kaurimi/core/rules/calendar';
import { splitReward } from '@kaurimi/core/rules/split';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import type { Locale } from '@/lib/i18n/useLocale';

export function formatSplit(coins: number, savePercent: number, { t }: Locale): string {
  const { spendable, savings } = splitReward(coins, savePercent);
  if (savings === 0) return t('tasks.split.spendableOnly', { spendable });
  return t('tasks.split.both', { spendable, savings });
}

export function formatRecurrence(task: Task, { t, formatDate }: Locale): string {
  if (task.weekdays.length === 0 || task.weekdays.length === 7)
    return t(`tasks.recurrence.${task.recurrence}`);
  const monday = getWeekStart(task.occurrenceDate);
  return [...task.weekdays]
    .sort()
    .map((weekday) => formatDate(addDays(monday, weekday - 1), 'weekdayShort'))
    .join(', ');
}

/** Omits the date when it is `today`. */
export function formatDueTime(dueAt: string, timeZone: string, today: CalendarDate, locale: Locale): string {
  return locale.formatInstant(dueAt, timeZone, getLocalDate(dueAt, timeZone) === today ? 'time' : 'dateTime');
}

/** Explains the saved amount. The fraction is for display only. */
export function formatRounding(coins: number, savePercent: number, { t, formatPercent }: Locale): string {
  const { savings } = splitReward(coins, savePercent);
  const exactSavings = (coins * savePercent) / 100;
  const messageKey = exactSavings === savings ? 'tasks.receipt.exact' : 'tasks.receipt.rounded';
  return t(messageKey, { percent: formatPercent(savePercent), coins, exactSavings, savings });
}
