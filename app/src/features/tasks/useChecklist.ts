import type { Task } from '@kaurimi/core/api/tasks';
import { create } from 'zustand';

import { useViewer } from '@/lib/session/useOverview';

const useChecklistStore = create<Record<string, number[]>>(() => ({}));

/** The ticks are the viewer's own aid: they stay in memory, for one occurrence, and are not sent. */
export function useChecklist(task: Task) {
  const key = `${useViewer().id}:${task.id}:${task.occurrenceDate}`;
  const checkedIndexes = useChecklistStore((indexesByKey) => indexesByKey[key]) ?? [];

  function toggleItem(index: number): void {
    const updatedIndexes = checkedIndexes.includes(index)
      ? checkedIndexes.filter((checkedIndex) => checkedIndex !== index)
      : [...checkedIndexes, index];
    useChecklistStore.setState({ [key]: updatedIndexes });
  }

  return { checkedIndexes, toggleItem };
}
