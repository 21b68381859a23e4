import { homeEndpoints } from '@kaurimi/core/api/home';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints } from '@kaurimi/core/api/tasks';

import type { DemoChild } from './demoFamily';
import type { CallEndpoint } from './seedApi';

/** Skips tasks in a fixed, irregular pattern, so that every seed gives the same uneven history. */
function isSkipped(daysAgo: number, childIndex: number, taskIndex: number): boolean {
  const skipRate = 1 + ((childIndex + Math.floor(daysAgo / 7)) % 3) * 2;
  return (daysAgo * 7 + childIndex * 5 + taskIndex * 3) % 13 < skipRate;
}

/** Each child does up to `taskLimit` of their open tasks. Returns the ids of the new requests. */
export async function completeOpenTasks(
  children: DemoChild[],
  daysAgo: number,
  taskLimit = Infinity,
): Promise<string[]> {
  const requestIds: string[] = [];
  for (const [childIndex, child] of children.entries()) {
    const { overview } = await child.call(homeEndpoints.get, {});
    const openTasks =
      overview?.tasks.filter((task) => task.status === 'open' && task.assigneeId === child.id) ?? [];
    for (const task of openTasks
      .filter((_task, index) => !isSkipped(daysAgo, childIndex, index))
      .slice(0, taskLimit)) {
      requestIds.push((await child.call(taskEndpoints.complete, { params: task, body: {} })).id);
    }
  }
  return requestIds;
}

export async function approveRequests(callAsParent: CallEndpoint, ids: string[]): Promise<void> {
  if (ids.length > 0) await callAsParent(requestEndpoints.approveBatch, { body: { ids } });
}
