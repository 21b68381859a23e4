import type { NewTask } from '@kaurimi/core/api/tasks';

import { getMember, requireFound } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { notifyMembers } from '../notifications/notifyMembers';
import { insertRequest, notifyApprovers } from '../requests/insertRequest';
import type { RequestRow } from '../requests/tables';
import type { RequestHandler } from '../requests/types';
import { createTasks } from './createTasks';

export async function proposeTask(
  context: MemberWriteContext,
  input: Pick<NewTask, 'title' | 'reward' | 'icon'>,
): Promise<RequestRow> {
  const { viewer } = context;
  const tasks = await createTasks(context, { ...input, assigneeId: viewer.id }, { isProposed: true });
  const task = requireFound(tasks[0]);
  const request = await insertRequest(context, {
    type: 'proposal',
    memberId: viewer.id,
    createdBy: viewer.id,
    refType: 'task',
    refId: task.id,
    coins: task.reward,
    title: task.title,
    icon: task.icon,
    occurrenceDate: task.startDate,
  });
  notifyApprovers(context, request);
  return request;
}

export const proposalHandler: RequestHandler = {
  async approve(context, request, { title = request.title, coins = request.coins }) {
    await context.db
      .updateTable('tasks')
      .set({ isProposed: false, title, reward: coins })
      .where('id', '=', request.refId)
      .execute();
    notifyMembers(context, [getMember(context, request.memberId)], {
      topic: 'tasks',
      messageKey: 'events.proposalApproved',
      messageParams: { name: context.viewer.name, title, count: coins },
    });
    return { title };
  },

  async release(context, request) {
    await context.db
      .updateTable('tasks')
      .set({ deletedAt: context.nowIso })
      .where('id', '=', request.refId)
      .execute();
  },
};
