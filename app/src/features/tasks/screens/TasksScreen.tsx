import { useState } from 'react';

import { FilterChips } from '@/components/form/ChoiceGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { TaskListActions } from '../components/TaskListActions';
import { TaskListFrame } from '../components/TaskListFrame';
import { UnsyncedTasksCard } from '../components/UnsyncedTasksCard';
import { TASK_FILTERS, type TaskFilter, useFilteredTasks } from '../useFilteredTasks';
import { useUnsyncedTasks } from '../useUnsyncedTasks';

export function TasksScreen() {
  const { t } = useLocale();
  const audience = useViewer().hasParentRights ? 'parent' : 'earner';
  const [filter, setFilter] = useState<TaskFilter>('all');
  const { tasks, today, archiveQuery } = useFilteredTasks(filter);
  const unsyncedTasks = useUnsyncedTasks();
  const isArchiveMissing = archiveQuery !== null && archiveQuery.data === undefined;
  const isEmpty = tasks.length === 0 && unsyncedTasks.length === 0 && !isArchiveMissing;
  return (
    <TaskListFrame
      title={t('navigation.tabs.Tasks')}
      subtitle={t(`tasks.list.subtitle.${audience}`)}
      items={tasks}
      today={today}
      afterItems={isArchiveMissing && <QueryFallback query={archiveQuery} />}
      onEndReached={() => archiveQuery?.hasNextPage && archiveQuery.fetchNextPage({ cancelRefetch: false })}
      footer={<TaskListActions />}
    >
      <FilterChips
        label={t('tasks.list.filterLabel')}
        choices={TASK_FILTERS.map((value) => ({ value, label: t(`tasks.list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {unsyncedTasks.length > 0 && <UnsyncedTasksCard tasks={unsyncedTasks} />}
      {isEmpty && filter === 'all' && (
        <EmptyState
          icon="checkbox"
          title={t('tasks.list.empty.title')}
          message={t(`tasks.list.empty.${audience}`)}
        />
      )}
      {isEmpty && filter !== 'all' && (
        <EmptyState
          icon="funnel"
          title={t('tasks.list.noMatch.title')}
          message={t('tasks.list.noMatch.message')}
          action={{ label: t('today.allTasks'), onPress: () => setFilter('all') }}
        />
      )}
    </TaskListFrame>
  );
}
