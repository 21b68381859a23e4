import { addDays, getIsoWeekday } from '@kaurimi/core/rules/calendar';

import { createChallenge, linkRelative } from '../../../test/support/community';
import { addMember, createFamily, createTask } from '../../../test/support/families';
import { createBill, createMarketItem } from '../../../test/support/spending';

const DAILY_ALLOWANCE = 7;
const WEEKLY_INTEREST_PERCENT = 3;
const CHALLENGE_REWARD = 33;

/**
 * What each child must have, derived only from acknowledged calls. Its figures are sums, so they do not depend
 * on the order in which parallel calls ran. The first child earns interest and the second has an allowance.
 */
export class FamilyModel {
  billShare = 5;
  openTasks = [];
  goals = [];
  pendingRequests = [];
  paidCompletions = [];

  static async create(server, random) {
    const { parent, children } = await createFamily(server, { plan: 'premium', childNames: ['Mia', 'Leo'] });
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    const today = server.clock.now().toISOString().slice(0, 10);
    await parent.patch(`/members/${children[0].id}`, {
      interestRatePct: WEEKLY_INTEREST_PERCENT,
      interestPeriod: 'weekly',
    });
    await parent.put(`/members/${children[1].id}/allowance`, {
      amount: DAILY_ALLOWANCE,
      period: 'daily',
      startDate: addDays(today, 1),
    });
    const model = new FamilyModel();
    return Object.assign(model, {
      random,
      today,
      parent,
      parents: [parent, secondParent],
      children,
      expected: Object.fromEntries(children.map(({ id }) => [id, { total: 0, held: 0, earned: 0 }])),
      unpaidBillDates: new Map(children.map(({ id }) => [id, today])),
      relative: (await linkRelative(server, parent, children)).relative,
      dailyTask: await createTask(parent, { recurrence: 'daily', reward: 15 }),
      item: await createMarketItem(parent, { price: 25 }),
      bill: await createBill(parent, children, {
        total: model.billShare * children.length,
        recurrence: 'daily',
      }),
    });
  }

  addCoins(memberId, coins) {
    this.expected[memberId].total += coins;
  }

  addEarnedCoins(memberId, coins) {
    this.addCoins(memberId, coins);
    this.expected[memberId].earned += coins;
  }

  addPendingRequest({ id, type, memberId, coins, status }, heldCoins = 0) {
    this.pendingRequests.push({ id, type, memberId, coins, heldCoins });
    this.expected[memberId].held += heldCoins;
    if (status === 'approved') this.applyApproval(id);
  }

  closeRequest(requestId) {
    const request = takeById(this.pendingRequests, requestId);
    this.expected[request.memberId].held -= request.heldCoins;
    return request;
  }

  applyApproval(requestId) {
    const request = this.closeRequest(requestId);
    if (request.type !== 'completion')
      return this.addCoins(request.memberId, request.type === 'gift' ? request.coins : -request.coins);
    this.addEarnedCoins(request.memberId, request.coins);
    this.paidCompletions.push(request);
  }

  applyUndo(requestId) {
    const request = takeById(this.paidCompletions, requestId);
    this.addEarnedCoins(request.memberId, -request.coins);
    this.pendingRequests.push(request);
  }

  /** Starts a challenge that the next approved completion of new work wins. */
  async winChallenge() {
    await createChallenge(this.parent, { targetCount: 1, reward: CHALLENGE_REWARD, endDate: this.today });
    const task = await createTask(this.parent, { autoApprove: true });
    this.addPendingRequest(await this.children[0].post(`/tasks/${task.id}/done`));
    for (const { id } of this.children) this.addEarnedCoins(id, CHALLENGE_REWARD);
  }

  /** `savings` is the first child's savings balance before the jump. */
  applyClockJump(dayCount, savings) {
    let compoundedSavings = savings;
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      this.today = addDays(this.today, 1);
      if (getIsoWeekday(this.today) === 1)
        compoundedSavings += Math.floor((compoundedSavings * WEEKLY_INTEREST_PERCENT) / 100);
    }
    this.addCoins(this.children[0].id, compoundedSavings - savings);
    this.addCoins(this.children[1].id, dayCount * DAILY_ALLOWANCE);
  }
}

function takeById(items, id) {
  const index = items.findIndex((item) => item.id === id);
  if (index === -1) throw new Error(`The server acknowledged a second decision for request id=${id}`);
  return items.splice(index, 1)[0];
}
