import { addDays, type CalendarDate, getWeekStart } from './calendar';
import { convertLocalToInstant, getLocalDateTime } from './timeZone';

const DIGEST_TIME = '18:00';

/** Returns the latest Sunday 18:00 in `timeZone` that is not after `now`. */
export function getLatestDigestTime(now: Date, timeZone: string): { date: CalendarDate; instant: Date } {
  const localNow = getLocalDateTime(now, timeZone);
  const thisSunday = addDays(getWeekStart(localNow.date), 6);
  const isDueThisWeek = localNow.date === thisSunday && localNow.time >= DIGEST_TIME;
  const date = isDueThisWeek ? thisSunday : addDays(thisSunday, -7);
  return { date, instant: convertLocalToInstant({ date, time: DIGEST_TIME }, timeZone) };
}
