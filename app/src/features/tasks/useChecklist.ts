import type { Task } from '@kaurimi/core/api/tasks';
import { create } from 'zustand';

import { useViewer } from '@/lib/session/useOverview';
import { toggleItem } from '@/lib/toggleItem';

const useChecklistStore = create<Record<string, number[]>>(() => ({}));

/** Checked steps are kept in memory for one occurrence, and are never sent to the server. */
export function useChecklist(task: Task) {
  const key = `${useViewer().id}:${task.id}:${task.occurrenceDate}`;
  const checkedIndexes = useChecklistStore((indexesByKey) => indexesByKey[key]) ?? [];

  function toggleStep(index: number): void {
    useChecklistStore.setState({ [key]: toggleItem(checkedIndexes, index) });
  }

  return { checkedIndexes, toggleStep };
}
