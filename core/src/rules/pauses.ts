import type { CalendarDate } from './calendar';

/** A holiday: tasks are not expected and streaks are kept. Both dates are inclusive. */
export interface TaskPause {
  id: string;
  /** null pauses the whole family. */
  memberId: string | null;
  startDate: CalendarDate;
  /** null until a parent resumes the tasks. */
  endDate: CalendarDate | null;
}

/** With `memberId` null, only pauses of the whole family apply. */
export function isPausedOn(pauses: TaskPause[], memberId: string | null, date: CalendarDate): boolean {
  return pauses.some(
    (pause) =>
      (pause.memberId === null || pause.memberId === memberId) &&
      pause.startDate <= date &&
      (pause.endDate === null || date <= pause.endDate),
  );
}
