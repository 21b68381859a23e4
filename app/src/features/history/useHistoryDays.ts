import {
  type HistoryEntry,
  transactionEndpoints,
  type TransactionFilter,
} from '@kaurimi/core/api/transactions';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';
import { useMemo } from 'react';

import { usePagedApiQuery } from '@/lib/api/useApiQuery';
import { useFamily } from '@/lib/session/useOverview';

export interface HistoryDay {
  date: CalendarDate;
  entries: HistoryEntry[];
}

function groupEntriesByDay(sortedEntries: HistoryEntry[], timeZone: string): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const entry of sortedEntries) {
    const date = getLocalDate(entry.createdAt, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}

export function useHistoryDays(filter: TransactionFilter) {
  const { timeZone } = useFamily();
  const query = usePagedApiQuery(transactionEndpoints.list, { query: filter });
  const days = useMemo(() => query.data && groupEntriesByDay(query.data, timeZone), [query.data, timeZone]);
  return { query, days };
}
