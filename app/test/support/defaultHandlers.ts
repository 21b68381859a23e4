import { homeEndpoints } from '@kaurimi/core/api/home';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { systemEndpoints } from '@kaurimi/core/api/system';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { splitReward } from '@kaurimi/core/rules/split';

import { buildPage, buildRequest, buildTask, buildTransaction, NOW, TODAY } from './records';

function buildOverview(state, viewer) {
  const isVisible = (memberId) => viewer.hasParentRights || memberId === null || memberId === viewer.id;
  return {
    family: state.family,
    today: TODAY,
    viewer,
    profiles: state.members,
    members: state.members.filter(({ id }) => isVisible(id)),
    tasks: state.tasks.filter(({ assigneeId }) => isVisible(assigneeId)),
    activePauses: [],
    pendingRequests: state.requests.filter(
      ({ status, memberId }) => status === 'pending' && isVisible(memberId),
    ),
    recentRewards: state.requests
      .filter(({ paidCoins, memberId }) => paidCoins !== null && memberId === viewer.id)
      .reverse(),
    goals: [],
    unreadNotificationCount: 0,
    ...state.overview,
  };
}

function payReward(state, request, coins) {
  const member = state.members.find(({ id }) => id === request.memberId);
  const { spendable, savings } = splitReward(coins, member.savePercent);
  member.spendable += spendable;
  member.savings += savings;
  Object.assign(request, { paidCoins: coins, savePercent: member.savePercent });
  const sharedFields = { memberId: member.id, note: request.title, causeId: request.id };
  state.transactions.push(
    buildTransaction({ ...sharedFields, coins: spendable }),
    buildTransaction({ ...sharedFields, coins: savings, kind: 'autosave', bucket: 'savings' }),
  );
}

/** Home and the main job: create a task, mark it done, and decide it. */
export function registerDefaultHandlers({ state, handle }) {
  function decideRequest({ params, viewer }, status, decisionNote = null) {
    const request = state.requests.find(({ id }) => id === params.id);
    if (request.status !== 'pending') throw new RefusalError(refusals.alreadyClosed);
    const task = state.tasks.find(({ id }) => id === request.refId);
    if (task) task.status = status === 'cancelled' ? 'open' : status;
    return Object.assign(request, { status, decisionNote, decidedBy: viewer.id, decidedAt: NOW });
  }

  handle(systemEndpoints.getHealth, () => ({ status: 'ok' }));

  handle(homeEndpoints.get, ({ viewer }) => ({
    user: viewer?.userId === null ? null : { id: viewer?.userId ?? 'new-user', email: 'ada@example.com' },
    language: viewer?.language ?? 'en',
    isRelative: state.isRelative ?? false,
    overview: viewer ? buildOverview(state, viewer) : null,
  }));

  handle(taskEndpoints.list, ({ viewer, query }) =>
    buildPage(
      buildOverview(state, viewer).tasks.filter(({ status }) => !query.status || status === query.status),
    ),
  );

  handle(taskEndpoints.create, ({ body }) => {
    const task = buildTask(body);
    state.tasks.push(task);
    return buildPage([task]);
  });

  handle(taskEndpoints.complete, ({ params, body, viewer }) => {
    const task = state.tasks.find(({ id }) => id === params.id);
    const { title, icon, reward } = task;
    const request = buildRequest({
      memberId: body.memberId ?? viewer.id,
      refId: task.id,
      title,
      icon,
      coins: reward,
    });
    request.id = body.requestId ?? request.id;
    state.requests.push(request);
    Object.assign(task, { status: 'done', requestId: request.id, claimedBy: request.memberId });
    return request;
  });

  handle(requestEndpoints.approve, (call) => {
    const request = decideRequest(call, 'approved', call.body.note);
    if (request.type === 'completion') payReward(state, request, call.body.coins ?? request.coins);
    return request;
  });
  handle(requestEndpoints.reject, (call) => decideRequest(call, 'rejected', call.body.reason));
  handle(requestEndpoints.cancel, (call) => decideRequest(call, 'cancelled'));
}
