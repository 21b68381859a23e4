import { isActionableStatus, type Task, taskEndpoints } from '@kaurimi/core/api/tasks';

import { usePagedApiQuery } from '@/lib/api/useApiQuery';

import { useMatchingTasks } from './localTask';
import { useCurrentTasks } from './useCurrentTasks';
import { useStableTaskList } from './useStableTaskList';

const FILTER_PREDICATES = {
  all: () => true,
  toDo: ({ status }) => isActionableStatus(status),
  overdue: ({ isOverdue }) => isOverdue,
  waiting: ({ status }) => status === 'done',
  approved: ({ status }) => status === 'approved',
  proposed: ({ status }) => status === 'proposed',
  later: ({ status }) => status === 'scheduled' || status === 'paused',
} satisfies Record<string, (task: Task) => boolean>;

export type TaskFilter = keyof typeof FILTER_PREDICATES;
export const TASK_FILTERS = Object.keys(FILTER_PREDICATES) as TaskFilter[];

/** Filters the cached tasks, so it works offline. The `approved` filter also pages through archived tasks. */
export function useFilteredTasks(filter: TaskFilter) {
  const { tasks: allTasks, today } = useCurrentTasks();
  const matchingTasks = useMatchingTasks(allTasks, today, FILTER_PREDICATES[filter]);
  const currentTasks = useStableTaskList(allTasks, matchingTasks, `${today}:${filter}`);
  const includesArchive = filter === 'approved';
  const archiveQuery = usePagedApiQuery(
    taskEndpoints.list,
    { query: { status: 'approved' } },
    { enabled: includesArchive },
  );
  if (!includesArchive) return { today, tasks: currentTasks, archiveQuery: null };

  const currentIds = new Set(allTasks.map(({ id }) => id));
  // An archived task opens its receipt, so one that a sibling completed has nothing to show.
  const archivedTasks = archiveQuery.data?.filter(({ id, requestId }) => !currentIds.has(id) && requestId);
  return { today, tasks: [...currentTasks, ...(archivedTasks ?? [])], archiveQuery };
}
