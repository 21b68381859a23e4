import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { type ComponentProps, useCallback } from 'react';

import { ListFrame } from '@/components/layout/ListFrame';

import { TaskCard } from './TaskCard';

interface TaskListFrameProps extends Omit<
  ComponentProps<typeof ListFrame<Task>>,
  'getItemKey' | 'renderItem'
> {
  today: CalendarDate;
}

function getTaskId(task: Task): string {
  return task.id;
}

/** A screen with a virtualized list of task cards. */
export function TaskListFrame({ today, ...frameProps }: TaskListFrameProps) {
  const renderTask = useCallback(
    ({ item }: { item: Task }) => <TaskCard task={item} today={today} />,
    [today],
  );
  return <ListFrame {...frameProps} getItemKey={getTaskId} renderItem={renderTask} />;
}
