import { taskEndpoints } from '@kaurimi/core/api/tasks';

import { getVisibleMember } from '../../context/guards';
import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { serializeRequest } from '../requests/serializeRequest';
import type { Feature } from '../types';
import { claimTask, releaseClaim } from './claims';
import { completeTask } from './completeTask';
import { createTasks } from './createTasks';
import { listTasks } from './listTasks';
import { pauseTasks, resumeTasks } from './pauses';
import { proposeTask } from './proposals';
import { getTask } from './queries';
import { serializeTask, serializeVisibleTasks } from './serializeTask';
import type { TaskRow } from './tables';
import { assertNotProposed, updateTask } from './updateTask';
import { buildWeekGrid } from './weekGrid';

export const tasksFeature: Feature = {
  routes: [
    defineRoute(taskEndpoints.list, (context, { query }) => listTasks(context, query)),

    defineRoute(taskEndpoints.create, async (context, { body }) => {
      const tasks = await createTasks(context, body);
      return buildSinglePage(await serializeVisibleTasks(context, tasks));
    }),

    defineRoute(taskEndpoints.createBatch, async (context, { body }) => {
      const tasks: TaskRow[] = [];
      for (const input of body.tasks) tasks.push(...(await createTasks(context, input)));
      return buildSinglePage(await serializeVisibleTasks(context, tasks));
    }),

    defineRoute(taskEndpoints.update, async (context, { params, body }) => {
      const task = await getTask(context, params.id);
      return serializeTask(context, await updateTask(context, task, body));
    }),

    defineRoute(taskEndpoints.remove, async (context, { params }) => {
      assertNotProposed(await getTask(context, params.id));
      await context.db
        .updateTable('tasks')
        .set({ deletedAt: context.nowIso })
        .where('id', '=', params.id)
        .execute();
    }),

    defineRoute(taskEndpoints.claim, async (context, { params, body }) => {
      const task = await getTask(context, params.id);
      return serializeTask(context, await claimTask(context, task, body.claimedAt));
    }),

    defineRoute(taskEndpoints.releaseClaim, async (context, { params }) => {
      const task = await getTask(context, params.id);
      return serializeTask(context, await releaseClaim(context, task));
    }),

    defineRoute(taskEndpoints.complete, async (context, { params, body }) => {
      const task = await getTask(context, params.id);
      return serializeRequest(context, await completeTask(context, task, body));
    }),

    defineRoute(taskEndpoints.propose, async (context, { body }) =>
      serializeRequest(context, await proposeTask(context, body)),
    ),

    defineRoute(taskEndpoints.pause, (context, { body }) =>
      pauseTasks(context, body.memberId ?? null, body.endDate ?? null),
    ),

    defineRoute(taskEndpoints.resume, (context, { params }) => resumeTasks(context, params.id)),

    defineRoute(taskEndpoints.getWeekGrid, (context, { params, query }) =>
      buildWeekGrid(context, getVisibleMember(context, params.id).id, query.date ?? context.today),
    ),
  ],
};
