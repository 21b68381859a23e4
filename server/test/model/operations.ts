import { addDays } from '@kaurimi/core/rules/calendar';

// Each generator returns one call. Its `onSuccess` applies the call's effect to the model; a call without one
// only moves coins between a member's own buckets, or moves none.

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function pickRecent({ random }, items) {
  return random.pickItem(items.slice(-6)) ?? { id: UNKNOWN_ID };
}

function pickCoins({ random }) {
  return random.pickBoolean(0.05) ? 1_000_000 : random.pickInteger(1, 60);
}

function createRequestCall(model, client, path, body, heldCoins = 0) {
  return { client, path, body, onSuccess: (request) => model.addPendingRequest(request, heldCoins) };
}

function createGoalCall(model, action, body = {}) {
  const goal = pickRecent(model, model.goals);
  return { client: goal.owner ?? model.parent, path: `/goals/${goal.id}${action}`, body };
}

function createDecisionCall(model, action, onSuccess) {
  return {
    client: model.random.pickItem(model.parents),
    path: `/requests/${pickRecent(model, model.pendingRequests).id}/${action}`,
    onSuccess,
  };
}

export const OPERATIONS = {
  createTask: (model, child) => ({
    client: model.parent,
    path: '/tasks',
    body: {
      title: 'Task',
      reward: model.random.pickInteger(1, 120),
      assigneeId: child.id,
      autoApprove: model.random.pickBoolean(0.2),
    },
    onSuccess: ({ items }) => model.openTasks.push({ id: items[0].id, assignee: child }),
  }),
  completeTask(model, child) {
    const task = model.openTasks.shift() ?? model.dailyTask;
    return createRequestCall(model, task.assignee ?? child, `/tasks/${task.id}/done`, {});
  },
  completeDailyTask: (model, child) =>
    createRequestCall(model, child, `/tasks/${model.dailyTask.id}/done`, {}),

  approve: (model) => createDecisionCall(model, 'approve', ({ id }) => model.applyApproval(id)),
  reject: (model) => createDecisionCall(model, 'reject', ({ id }) => model.closeRequest(id)),
  cancel: (model) => createDecisionCall(model, 'cancel', ({ id }) => model.closeRequest(id)),
  approveBatch: (model) => ({
    client: model.random.pickItem(model.parents),
    path: '/requests/approve',
    body: { ids: [UNKNOWN_ID, ...model.pendingRequests.slice(0, 4).map(({ id }) => id)] },
    onSuccess: ({ approved }) => approved.forEach(({ id }) => model.applyApproval(id)),
  }),
  undo: (model) => ({
    client: model.parent,
    path: `/requests/${pickRecent(model, model.paidCompletions).id}/undo`,
    onSuccess: ({ id }) => model.applyUndo(id),
  }),

  adjustBalance(model, child) {
    const coins = model.random.pickBoolean(0.7) ? model.random.pickInteger(1, 150) : -pickCoins(model);
    return {
      client: model.parent,
      path: `/members/${child.id}/adjustments`,
      body: { coins, note: 'Note' },
      onSuccess: () => model.addCoins(child.id, coins),
    };
  },
  transfer(model, child) {
    const recipientId = model.children.find((other) => other !== child).id;
    const coins = pickCoins(model);
    function onSuccess() {
      model.addCoins(child.id, -coins);
      model.addCoins(recipientId, coins);
    }
    return { client: child, path: '/transfers', body: { recipientId, coins }, onSuccess };
  },
  payBill: (model, child) => ({
    client: child,
    path: `/bills/${model.bill.id}/pay`,
    body: { periodStart: model.unpaidBillDates.get(child.id), coins: model.billShare },
    onSuccess() {
      model.addCoins(child.id, -model.billShare);
      model.unpaidBillDates.set(child.id, addDays(model.unpaidBillDates.get(child.id), 1));
    },
  }),
  requestCashout(model, child) {
    const coins = pickCoins(model);
    return createRequestCall(model, child, '/cashouts', { coins }, coins);
  },
  buyItem: (model, child) =>
    createRequestCall(model, child, `/market/items/${model.item.id}/buy`, {}, model.item.price),
  sendGift(model, child) {
    const gift = { memberId: child.id, coins: model.random.pickInteger(1, 40) };
    return {
      client: model.relative,
      path: '/relative/gifts',
      body: gift,
      onSuccess: ({ id }) => model.addPendingRequest({ ...gift, id, type: 'gift' }),
    };
  },

  depositSavings: (model, child) => ({
    client: child,
    path: '/savings/deposit',
    body: { coins: pickCoins(model) },
  }),
  withdrawSavings: (model, child) => ({
    client: child,
    path: '/savings/withdraw',
    body: { coins: pickCoins(model) },
  }),
  changeSettings: ({ parent, random }, child) => ({
    client: parent,
    method: 'PATCH',
    path: `/members/${child.id}`,
    body: {
      savePercent: random.pickInteger(0, 100),
      savingsLocked: random.pickBoolean(0.2),
      transferCap: random.pickItem([null, 30]),
      dailySpendLimit: random.pickItem([null, null, 80]),
    },
  }),

  createGoal: (model, child) => ({
    client: child,
    path: '/goals',
    body: { title: 'Goal', target: model.random.pickInteger(1, 80), isStarred: model.random.pickBoolean() },
    onSuccess: ({ id }) => model.goals.push({ id, owner: child }),
  }),
  depositToGoal: (model) =>
    createGoalCall(model, '/deposit', {
      coins: model.random.pickInteger(1, 30),
      from: model.random.pickItem(['spendable', 'savings']),
    }),
  withdrawFromGoal: (model) => createGoalCall(model, '/withdraw', { coins: model.random.pickInteger(1, 15) }),
  changeGoalTarget: (model) => ({
    ...createGoalCall(model, '', { target: model.random.pickInteger(1, 20) }),
    method: 'PATCH',
  }),
  closeGoal: (model) => createGoalCall(model, '/close'),
  chipIn: (model) => ({
    ...createGoalCall(model, '/chip-in', { coins: model.random.pickInteger(1, 10) }),
    client: model.parent,
  }),
  cancelChipIn: (model) => ({ ...createGoalCall(model, '/chip-in'), client: model.parent, method: 'DELETE' }),
  redeemGoal: (model) => ({
    ...createGoalCall(model, '/redeem'),
    async onSuccess(request) {
      // Chip-ins were never the member's coins. The goal is frozen, so this read is stable.
      const { chipInCoins } = await model.parent.get(`/goals/${request.refId}`);
      model.addPendingRequest({ ...request, coins: request.coins - chipInCoins });
    },
  }),
};
