import { addDays, type CalendarDate } from './calendar';

export const STREAK_MILESTONES = [3, 7, 14, 30] as const;

export interface Streak {
  streakDays: number;
  lastCompletionDate: CalendarDate | null;
}

export type PausedDatePredicate = (date: CalendarDate) => boolean;

const EMPTY_STREAK: Streak = { streakDays: 0, lastCompletionDate: null };

/** True when every date strictly between the two is paused. */
function areConsecutive(
  earlierDate: CalendarDate,
  laterDate: CalendarDate,
  isPaused: PausedDatePredicate,
): boolean {
  if (laterDate <= earlierDate) return true;
  for (let date = addDays(earlierDate, 1); date < laterDate; date = addDays(date, 1)) {
    if (!isPaused(date)) return false;
  }
  return true;
}

/** A `date` that is not after `lastCompletionDate` changes nothing. */
export function extendStreak(streak: Streak, date: CalendarDate, isPaused: PausedDatePredicate): Streak {
  const { streakDays, lastCompletionDate } = streak;
  if (lastCompletionDate !== null && date <= lastCompletionDate) return { streakDays, lastCompletionDate };
  const isContinued = lastCompletionDate !== null && areConsecutive(lastCompletionDate, date, isPaused);
  return { streakDays: isContinued ? streakDays + 1 : 1, lastCompletionDate: date };
}

/** Returns the run that ends at the latest of `dates`, which may be unsorted and contain duplicates. */
export function calculateStreak(dates: CalendarDate[], isPaused: PausedDatePredicate): Streak {
  return [...dates].sort().reduce((streak, date) => extendStreak(streak, date, isPaused), EMPTY_STREAK);
}

/** Returns the length of the longest run in `dates`, which need not be the latest run. */
export function calculateLongestStreakDays(dates: CalendarDate[], isPaused: PausedDatePredicate): number {
  let streak = EMPTY_STREAK;
  let longestStreakDays = 0;
  for (const date of [...dates].sort()) {
    streak = extendStreak(streak, date, isPaused);
    longestStreakDays = Math.max(longestStreakDays, streak.streakDays);
  }
  return longestStreakDays;
}

/** Returns 0 for a run that ended before yesterday. */
export function getCurrentStreakDays(
  streak: Streak,
  today: CalendarDate,
  isPaused: PausedDatePredicate,
): number {
  const { streakDays, lastCompletionDate } = streak;
  return lastCompletionDate !== null && areConsecutive(lastCompletionDate, today, isPaused) ? streakDays : 0;
}

/** True when a run ends unless it is extended today. `streakDays` must come from `getCurrentStreakDays`. */
export function isStreakAtRisk(streak: Streak, today: CalendarDate, isPausedToday: boolean): boolean {
  const { streakDays, lastCompletionDate } = streak;
  return streakDays > 0 && lastCompletionDate !== null && lastCompletionDate < today && !isPausedToday;
}
