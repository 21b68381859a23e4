import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { MINUTE_MS } from '@kaurimi/core/rules/duration';
import { rollOverTask } from '@kaurimi/core/rules/taskRollover';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAccountScope } from '@/lib/session/accountScope';
import { useOverview } from '@/lib/session/useOverview';

const CLOCK_POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  // Timers do not run in the background.
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** The server's time in epoch milliseconds, rounded down to the minute. */
function useServerMinuteMs(): number {
  const { api } = useAccountScope();
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(api.getServerTime().getTime() / MINUTE_MS) * MINUTE_MS,
  );
}

/** The cached tasks, rolled over to the family's current date so that they re-open offline too. */
export function useCurrentTasks(): { tasks: Task[]; today: CalendarDate } {
  const { tasks, today: cachedToday, activePauses: pauses, family } = useOverview();
  const { timeZone } = family;
  const nowMs = useServerMinuteMs();
  return useMemo(() => {
    const now = new Date(nowMs);
    const clockDate = getLocalDate(now, timeZone);
    const today = clockDate > cachedToday ? clockDate : cachedToday;
    return { today, tasks: tasks.map((task) => rollOverTask(task, { now, today, timeZone, pauses })) };
  }, [cachedToday, nowMs, pauses, tasks, timeZone]);
}
