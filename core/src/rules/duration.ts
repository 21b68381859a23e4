export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date | string, durationMs: number): Date {
  return new Date(new Date(instant).getTime() + durationMs);
}

/** Rounds up, so a deadline that has not passed is at least 1 minute away. */
export function countMinutesUntil(deadline: Date | string, now: Date): number {
  return Math.ceil((new Date(deadline).getTime() - now.getTime()) / MINUTE_MS);
}

export function isInFuture(instant: Date | string | null, now: Date): boolean {
  return instant !== null && new Date(instant) > now;
}
