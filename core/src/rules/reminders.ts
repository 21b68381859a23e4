import { type CalendarDate, countDaysBetween, getNextBirthday } from './calendar';
import { HOUR_MS } from './duration';
import { convertLocalToInstant, getDayStartInstant, type LocalDateTime } from './timeZone';

const TASK_REMINDER_LEAD_MS = HOUR_MS;
const LATEST_TASK_REMINDER_TIME = '19:00';
const BIRTHDAY_REMINDER_TIME = '08:00';

/** The numbers of days before a birthday on which a reminder is sent. */
export const BIRTHDAY_REMINDER_OFFSETS = [3, 0];

/** Returns the instant one hour before `deadline`, clamped to between 00:00 and 19:00 of its date. */
export function getTaskReminderInstant(deadline: LocalDateTime, timeZone: string): Date {
  const preferredMs = convertLocalToInstant(deadline, timeZone).getTime() - TASK_REMINDER_LEAD_MS;
  const earliestMs = getDayStartInstant(deadline.date, timeZone).getTime();
  const latestMs = convertLocalToInstant(
    { ...deadline, time: LATEST_TASK_REMINDER_TIME },
    timeZone,
  ).getTime();
  return new Date(Math.min(Math.max(preferredMs, earliestMs), latestMs));
}

/** Returns the number of days until the birthday if a reminder is due at `localNow`, or else null. */
export function getDueBirthdayOffset(birthday: CalendarDate, localNow: LocalDateTime): number | null {
  if (localNow.time < BIRTHDAY_REMINDER_TIME) return null;
  const dayCount = countDaysBetween(localNow.date, getNextBirthday(birthday, localNow.date));
  return BIRTHDAY_REMINDER_OFFSETS.includes(dayCount) ? dayCount : null;
}
