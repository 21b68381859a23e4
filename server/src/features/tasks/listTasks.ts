import type { Page } from '@kaurimi/core/api/fields';
import type { Task, TaskStatus } from '@kaurimi/core/api/tasks';
import { sql } from 'kysely';

import type { MemberContext } from '../../context/types';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import { getArchiveCutoff, listCurrentTasks } from './queries';
import { serializeVisibleTasks } from './serializeTask';
import type { TaskRow } from './tables';

function listArchivedTasks(context: MemberContext, beforeSequence: number): Promise<TaskRow[]> {
  const { viewer } = context;
  return (
    context.db
      .selectFrom('tasks')
      .selectAll()
      .where('familyId', '=', context.family.id)
      .where('sequence', '<', beforeSequence)
      .where('deletedAt', 'is', null)
      .where('completedAt', '<=', getArchiveCutoff(context))
      // Filtered before the limit, so that other members' tasks cannot fill the page.
      .$if(!viewer.hasParentRights, (builder) =>
        builder.where(sql`coalesce(rotation_ids[1], assignee_id, ${viewer.id})`, '=', viewer.id),
      )
      .orderBy('sequence', 'desc')
      .limit(PAGE_QUERY_LIMIT)
      .execute()
  );
}

/** A rejected task can be done again, so the `open` filter includes it. */
function matchesStatusFilter({ status }: Task, filter: TaskStatus | undefined): boolean {
  return filter === undefined || status === filter || (filter === 'open' && status === 'rejected');
}

/** Statuses are derived, so current tasks are filtered in memory. Only archived tasks are paged in SQL. */
export async function listTasks(
  context: MemberContext,
  query: { status?: TaskStatus; cursor?: string },
): Promise<Page<Task>> {
  const beforeSequence = parseCursor(query.cursor);
  const includesArchived = query.status === undefined || query.status === 'approved';
  const [currentTasks, archivedTasks] = await Promise.all([
    listCurrentTasks(context),
    includesArchived ? listArchivedTasks(context, beforeSequence) : [],
  ]);
  const tasks = await serializeVisibleTasks(context, [...currentTasks, ...archivedTasks]);
  const matchingTasks = tasks
    .filter((task) => task.sequence < beforeSequence && matchesStatusFilter(task, query.status))
    .sort((first, second) => second.sequence - first.sequence);
  return buildPage(
    matchingTasks,
    (task) => task.sequence,
    (task) => task,
  );
}
