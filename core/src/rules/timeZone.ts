import type { CalendarDate } from './calendar';
import { DAY_MS } from './duration';

export interface LocalDateTime {
  date: CalendarDate;
  /** 24-hour HH:mm. */
  time: string;
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

/** Accepts IANA names only: PostgreSQL and Intl read an offset such as "+05:30" with opposite signs. */
export function isValidTimeZone(timeZone: string): boolean {
  if (!/^[A-Za-z]/.test(timeZone)) return false;
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  const formatted = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = formatted.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getLocalDate(instant: Date | string, timeZone: string): CalendarDate {
  return getLocalDateTime(instant, timeZone).date;
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const { date, time } = getLocalDateTime(new Date(epochMs), timeZone);
  return Date.parse(`${date}T${time}:00Z`) - epochMs;
}

/** A repeated local time resolves to its first instant; a skipped one moves forward by the gap. */
export function convertLocalToInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(localMs - (validOffsetMs ?? earlierOffsetMs));
}

export function getDayStartInstant(date: CalendarDate, timeZone: string): Date {
  return convertLocalToInstant({ date, time: '00:00' }, timeZone);
}
