import { countDaysBetween, getIsoWeekday } from '@kaurimi/core/rules/calendar';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { buildSavingPlan, forecastGoal } from '@kaurimi/core/rules/goalForecast';
import { describe, expect, test } from 'vitest';

import { createFamily, earnCoins, updateMember } from '../../test/support/families';
import {
  addChipIn,
  createGoal,
  createGoalFamily,
  createSharedGoalFamily,
  depositCoins,
} from '../../test/support/goals';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
const MAX_SIMULATED_DAYS = 200;

async function getOverview(member) {
  return (await member.get('/home')).overview;
}

/** Forecasts the member's first goal from the same replies that the app uses. */
async function getForecast(member) {
  const {
    today,
    viewer: saver,
    goals: [goal],
  } = await getOverview(member);
  const pace = await member.get(`/goals/${goal.id}/pace`);
  const plan = buildSavingPlan({ today, saver, pace, isStarred: goal.parts[0].isStarred });
  return forecastGoal(plan, goal.target - goal.saved);
}

describe('the pace', () => {
  test("leaves out the first day's opening deposit", async () => {
    const { child } = await createGoalFamily(server, { savedCoins: 50 });
    server.clock.advanceBy(3 * DAY_MS);
    expect(await getForecast(child)).toEqual({ type: 'noPace' });
  });

  test('leaves out chip-ins', async () => {
    const { parent, child, goal } = await createGoalFamily(server);
    server.clock.advanceBy(DAY_MS);
    await addChipIn(parent, goal, 50);
    expect(await getForecast(child)).toEqual({ type: 'noPace' });
  });

  test('leaves out a paused allowance', async () => {
    const { parent, child } = await createGoalFamily(server, { isStarred: true });
    const allowance = { amount: 50, period: 'weekly', startDate: '2027-03-02', paused: true };
    await parent.put(`/members/${child.id}/allowance`, allowance);
    expect(await getForecast(child)).toEqual({ type: 'noPace' });
  });

  test("counts a sibling's deposits into a shared goal", async () => {
    const { child, sibling, goal } = await createSharedGoalFamily(server, { siblingCoins: 20 });
    server.clock.advanceBy(7 * DAY_MS);
    await depositCoins(sibling, goal, 20);
    expect(await getForecast(child)).toMatchObject({ date: '2027-03-29' });
  });

  test('of a sibling is not readable', async () => {
    const { child, sibling, goal } = await createSharedGoalFamily(server, { siblingCoins: 20 });
    await expect(child.get(`/goals/${goal.id}/pace?memberId=${sibling.id}`)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('a steady saver', () => {
  /** Advances one day and applies `routine`. Returns the date if the goal is reached, or else null. */
  async function simulateDay({ parent, child, goal }, routine) {
    server.clock.advanceBy(DAY_MS);
    await server.runJobs();
    const weekday = getIsoWeekday((await getOverview(child)).today);
    if (routine.taskWeekdays.includes(weekday)) await earnCoins(parent, child, routine.reward);

    const { today, viewer } = await getOverview(child);
    const missingCoins = goal.target - viewer.goalBalance;
    if (missingCoins === 0) return today;
    // With a starred goal, savings hold only interest, which the saver adds once it completes the goal.
    const isCoveredByInterest = routine.isStarred && viewer.savings >= missingCoins;
    if (!isCoveredByInterest && weekday !== routine.depositWeekday) return null;
    const { status } = isCoveredByInterest
      ? await depositCoins(child, goal, missingCoins, 'savings')
      : await depositCoins(child, goal, Math.min(missingCoins, routine.depositCoins));
    return status === 'reached' ? today : null;
  }

  test.each([
    {
      description: 'weekly deposits into a goal without the star',
      target: 400,
      historyDayCount: 30,
      settings: {},
      routine: { isStarred: false, reward: 20, taskWeekdays: [2, 4], depositWeekday: 6, depositCoins: 30 },
    },
    {
      description: 'auto-save and a monthly allowance, after two weeks',
      target: 500,
      historyDayCount: 14,
      settings: { savePercent: 50 },
      allowance: { amount: 200, period: 'monthly', startDate: '2027-03-10' },
      routine: { isStarred: true, reward: 14, taskWeekdays: [1, 3, 5] },
    },
    {
      description: 'deposits, auto-save, a weekly allowance and compound interest',
      target: 900,
      historyDayCount: 32,
      settings: { savePercent: 30, interestRatePct: 5, interestPeriod: 'weekly', interestOnGoals: true },
      allowance: { amount: 40, period: 'weekly', startDate: '2027-03-05' },
      routine: {
        isStarred: true,
        reward: 15,
        taskWeekdays: [1, 2, 4, 6],
        depositWeekday: 7,
        depositCoins: 15,
      },
    },
  ])('reaches the goal within a week of the forecast with $description', async (scenario) => {
    const { target, historyDayCount, settings, allowance, routine } = scenario;
    const { parent, child } = await createFamily(server);
    await updateMember(parent, child, settings);
    if (allowance) await parent.put(`/members/${child.id}/allowance`, { ...allowance, paused: false });
    const saver = { parent, child, goal: await createGoal(child, { target, isStarred: routine.isStarred }) };
    for (let dayIndex = 0; dayIndex < historyDayCount; dayIndex += 1) await simulateDay(saver, routine);

    const forecast = await getForecast(child);
    let reachedDate = null;
    for (let dayIndex = 0; dayIndex < MAX_SIMULATED_DAYS && !reachedDate; dayIndex += 1) {
      reachedDate = await simulateDay(saver, routine);
    }
    expect(Math.abs(countDaysBetween(forecast.date, reachedDate))).toBeLessThanOrEqual(7);
  });
});
