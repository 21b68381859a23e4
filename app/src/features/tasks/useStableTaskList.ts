import type { Task, TaskStatus } from '@kaurimi/core/api/tasks';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getTaskOwnerId } from './taskPermissions';

const STATUS_PRIORITIES: Record<TaskStatus, number> = {
  rejected: 0,
  claimed: 1,
  open: 1,
  done: 2,
  proposed: 3,
  scheduled: 4,
  paused: 4,
  approved: 5,
};

function getDueTimeMs({ dueAt }: Task): number {
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt);
}

function compareTasks(first: Task, second: Task): number {
  return (
    STATUS_PRIORITIES[first.status] - STATUS_PRIORITIES[second.status] ||
    Number(getTaskOwnerId(first) === null) - Number(getTaskOwnerId(second) === null) ||
    getDueTimeMs(first) - getDueTimeMs(second)
  );
}

function createSnapshot(key: string, tasks: Task[]) {
  return { key, taskIds: new Set([...tasks].sort(compareTasks).map(({ id }) => id)) };
}

/**
 * Lists `matchingTasks`, most urgent first. A task keeps its position when its status changes, so that a
 * double tap cannot land on the next card. The list is rebuilt when another task starts to match, or when
 * `resetKey` or the screen's focus changes.
 */
export function useStableTaskList(allTasks: Task[], matchingTasks: Task[], resetKey: string): Task[] {
  const key = `${resetKey}:${useIsFocused()}`;
  const [snapshot, setSnapshot] = useState(() => createSnapshot(key, matchingTasks));
  if (snapshot.key !== key || matchingTasks.some(({ id }) => !snapshot.taskIds.has(id))) {
    setSnapshot(createSnapshot(key, matchingTasks));
  }
  return useMemo(() => {
    const tasksById = new Map(allTasks.map((task) => [task.id, task]));
    return [...snapshot.taskIds].flatMap((taskId) => tasksById.get(taskId) ?? []);
  }, [allTasks, snapshot]);
}
