import { allowanceEndpoints } from '@kaurimi/core/api/allowances';
import { billEndpoints } from '@kaurimi/core/api/bills';
import { cashoutEndpoints } from '@kaurimi/core/api/cashouts';
import { challengeEndpoints } from '@kaurimi/core/api/challenges';
import { familyEndpoints } from '@kaurimi/core/api/family';
import { familyLinkEndpoints, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { goalEndpoints } from '@kaurimi/core/api/goals';
import { marketEndpoints } from '@kaurimi/core/api/market';
import { memberEndpoints } from '@kaurimi/core/api/members';
import { type NewTask, taskEndpoints } from '@kaurimi/core/api/tasks';
import { addDays } from '@kaurimi/core/rules/calendar';
import { convertLocalToInstant, getLocalDate } from '@kaurimi/core/rules/timeZone';
import { runDueJobs } from '@kaurimi/server/jobs/scheduler';

import { createDemoFamily, DEMO_PIN, DEMO_TIME_ZONE, type DemoChild } from './demoFamily';
import type { CallEndpoint, SeedApi } from './seedApi';
import { approveRequests, completeOpenTasks } from './simulateDay';

const HISTORY_DAYS = 56;

interface Household {
  callAsParent: CallEndpoint;
  mia: DemoChild;
  leo: DemoChild;
  zara: DemoChild;
}

async function createTasksAndRules(
  { callAsParent, mia, leo, zara }: Household,
  startDate: string,
): Promise<void> {
  const tasks: NewTask[] = [
    { title: 'Make the bed', icon: 'bed', reward: 5, recurrence: 'daily', allChildren: true },
    { title: 'Feed the cat', icon: 'cat', reward: 10, recurrence: 'daily', assigneeId: mia.id },
    { title: 'Put the toys away', icon: 'toy', reward: 5, recurrence: 'daily', assigneeId: mia.id },
    { title: 'Practise piano', icon: 'music', reward: 10, recurrence: 'daily', assigneeId: leo.id },
    { title: 'Walk the dog', icon: 'dog', reward: 15, recurrence: 'daily', assigneeId: zara.id },
    {
      title: 'Set the table',
      icon: 'dishes',
      reward: 5,
      recurrence: 'daily',
      rotationIds: [leo.id, zara.id, mia.id],
    },
    {
      title: 'Tidy your room',
      icon: 'broom',
      reward: 25,
      recurrence: 'weekly',
      assigneeId: leo.id,
      checklist: ['Clothes', 'Desk', 'Floor'],
    },
    { title: 'Wash the car', icon: 'car', reward: 50 },
  ];
  await callAsParent(taskEndpoints.createBatch, { body: { tasks } });
  await callAsParent(familyEndpoints.unlock, { body: { pin: DEMO_PIN } });
  for (const child of [mia, leo, zara]) {
    await callAsParent(memberEndpoints.update, {
      params: child,
      body: { interestRatePct: 3, interestPeriod: 'weekly', interestOnGoals: true },
    });
    await callAsParent(allowanceEndpoints.save, {
      params: child,
      body: { amount: 20, period: 'weekly', startDate },
    });
  }
}

/** Creates the goals and the market, and returns the function that uses them once a week. */
async function prepareWeeklySpending({
  callAsParent,
  mia,
  leo,
  zara,
}: Household): Promise<() => Promise<void>> {
  const bike = await mia.call(goalEndpoints.create, {
    body: { title: 'Red bike', icon: 'bike', target: 1200, isStarred: true },
  });
  const trip = await leo.call(goalEndpoints.create, {
    body: { title: 'Water park', icon: 'ticket', target: 1500, sharedWithIds: [zara.id] },
  });
  const iceCream = await callAsParent(marketEndpoints.create, {
    body: { name: 'Ice cream', icon: 'iceCream', price: 30 },
  });
  await callAsParent(marketEndpoints.create, {
    body: { name: 'Choose the film', icon: 'movie', price: 60, stock: 2 },
  });

  return async function spendForOneWeek() {
    const body = { coins: 40, from: 'spendable' } as const;
    await mia.call(goalEndpoints.deposit, { params: bike, body });
    await leo.call(goalEndpoints.deposit, { params: trip, body });
    await zara.call(goalEndpoints.deposit, { params: trip, body });
    const purchase = await mia.call(marketEndpoints.buy, { params: iceCream, body: {} });
    const cashout = await zara.call(cashoutEndpoints.create, { body: { coins: 30 } });
    await approveRequests(callAsParent, [purchase.id, cashout.id]);
  };
}

async function redeemSmallGoal({ callAsParent, leo }: Household, goalId: string): Promise<void> {
  const params = { id: goalId };
  await leo.call(goalEndpoints.deposit, { params, body: { coins: 80, from: 'savings' } });
  await approveRequests(callAsParent, [(await leo.call(goalEndpoints.redeem, { params, body: {} })).id]);
}

async function createOpenItems(
  api: SeedApi,
  { callAsParent, mia, leo, zara }: Household,
  today: string,
): Promise<void> {
  const payers = [mia, leo, zara].map(({ id }) => ({ memberId: id }));
  await callAsParent(billEndpoints.create, {
    body: { kind: 'holiday_fund', title: 'Summer trip', total: 30, recurrence: 'weekly', payers },
  });
  await callAsParent(challengeEndpoints.create, {
    body: { title: 'Tidy house week', targetCount: 30, reward: 40, endDate: addDays(today, 6) },
  });
  await leo.call(taskEndpoints.propose, { body: { title: 'Water the plants', icon: 'plant', reward: 10 } });
  const link = await callAsParent(familyLinkEndpoints.create, {
    body: { relativeName: 'Grandma', memberIds: [mia.id, leo.id, zara.id] },
  });
  const callAsRelative = await api.signIn('grandma@example.com');
  await callAsRelative(relativeEndpoints.acceptLink, { body: { code: link.code ?? '' } });
  await callAsRelative(relativeEndpoints.sendGift, {
    body: { memberId: zara.id, coins: 25, message: 'For your school report' },
  });
}

/** Plays eight weeks through the API and the scheduled jobs, a day at a time. */
export async function seedPremiumFamily(api: SeedApi, now: Date): Promise<void> {
  const today = getLocalDate(now, DEMO_TIME_ZONE);
  const setClock = (daysAgo: number, time: string) =>
    api.clock.setTime(convertLocalToInstant({ date: addDays(today, -daysAgo), time }, DEMO_TIME_ZONE));

  setClock(HISTORY_DAYS, '09:00');
  const { family, callAsParent, addChild } = await createDemoFamily(api, {
    name: 'The Okafors',
    parentName: 'Ada',
    currencyCode: 'USD',
  });
  await api.runtime.poolAccess.db
    .updateTable('families')
    .set({ plan: 'premium' })
    .where('id', '=', family.id)
    .execute();
  const household = {
    callAsParent,
    mia: await addChild('Mia', 75),
    leo: await addChild('Leo', 113),
    zara: await addChild('Zara', 151),
  };
  const children = [household.mia, household.leo, household.zara];
  await createTasksAndRules(household, addDays(today, -HISTORY_DAYS));
  const spendForOneWeek = await prepareWeeklySpending(household);
  const football = await household.leo.call(goalEndpoints.create, {
    body: { title: 'Football', icon: 'ball', target: 80 },
  });

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    setClock(daysAgo, '19:00');
    await runDueJobs(api.runtime);
    await approveRequests(callAsParent, await completeOpenTasks(children, daysAgo));
    if (daysAgo % 7 === 1) await spendForOneWeek();
    if (daysAgo === 14) await redeemSmallGoal(household, football.id);
    if (daysAgo === 2)
      await api.runtime.poolAccess.db
        .updateTable('notifications')
        .set({ readAt: api.clock.now().toISOString() })
        .execute();
  }

  api.clock.setTime(now);
  await createOpenItems(api, household, today);
  await approveRequests(callAsParent, await completeOpenTasks(children, 0, 1));
  await completeOpenTasks(children.slice(1), 0, 1);
}
