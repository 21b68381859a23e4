import { describe, expect, test } from 'vitest';

import {
  addWeeklyCoins,
  buildSavingPlan,
  calculateWeeklyShortfall,
  forecastGoal,
} from '../src/rules/goalForecast';
import { calculateWeeklyPace } from '../src/rules/goalPace';

/** A Monday. */
const TODAY = '2027-03-01';
const WEEKLY_ALLOWANCE = { amount: 50, period: 'weekly', startDate: '2027-01-01' };

function buildPlan({ saver = {}, isStarred = true, ...pace } = {}) {
  return buildSavingPlan({
    today: TODAY,
    isStarred,
    saver: {
      savings: 0,
      goalBalance: 0,
      savePercent: 20,
      interestBasisPoints: 0,
      interestPeriod: 'weekly',
      interestOnGoals: false,
      ...saver,
    },
    pace: {
      weeklyFromSpendable: 0,
      weeklyFromSavings: 0,
      weeklyAutoSaved: 0,
      weeklyFromOtherMembers: 0,
      allowance: null,
      ...pace,
    },
  });
}

describe('calculateWeeklyPace', () => {
  const buildAmounts = (...dates) => dates.map((date) => ({ date, coins: 10 }));
  const PREVIOUS_MONDAYS = ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22'];

  test("a weekly deposit gives its amount before today's is made", () => {
    expect(calculateWeeklyPace(buildAmounts(...PREVIOUS_MONDAYS), '2026-01-01', TODAY)).toBe(10);
  });

  test("a weekly deposit gives its amount after today's is made", () => {
    expect(calculateWeeklyPace(buildAmounts(...PREVIOUS_MONDAYS, TODAY), '2026-01-01', TODAY)).toBe(10);
  });

  test('an amount older than four weeks does not count', () => {
    expect(calculateWeeklyPace(buildAmounts('2027-01-31'), '2026-01-01', TODAY)).toBe(0);
  });

  test('a two-week history is averaged over two weeks', () => {
    expect(calculateWeeklyPace(buildAmounts('2027-02-15', '2027-02-22'), '2027-02-15', TODAY)).toBe(10);
  });

  test('a one-day history is averaged over a whole week', () => {
    expect(calculateWeeklyPace(buildAmounts(TODAY), TODAY, TODAY)).toBe(10);
  });
});

describe('forecastGoal', () => {
  test('gives no date without a pace', () => {
    expect(forecastGoal(buildPlan({ saver: { savings: 500 } }), 100)).toEqual({ type: 'noPace' });
  });

  test('gives no date beyond the horizon', () => {
    expect(forecastGoal(buildPlan({ weeklyFromSpendable: 1 }), 1e12)).toEqual({ type: 'beyondHorizon' });
  });

  test('reaches 20 coins in two weeks at 10 a week', () => {
    expect(forecastGoal(buildPlan({ weeklyFromSpendable: 10 }), 20).date).toBe('2027-03-15');
  });

  test('moves the date with extra weekly coins', () => {
    expect(forecastGoal(addWeeklyCoins(buildPlan({ weeklyFromSpendable: 10 }), 10), 20).date).toBe(
      '2027-03-08',
    );
  });

  test("counts the allowance's saved part on its payment dates", () => {
    expect(forecastGoal(buildPlan({ allowance: WEEKLY_ALLOWANCE }), 20).date).toBe('2027-03-12');
  });

  test('compounds interest', () => {
    const plan = buildPlan({ saver: { savings: 100, interestBasisPoints: 1000 } });
    expect(forecastGoal(plan, 33)).toMatchObject({ date: '2027-03-22', interestCoins: 10 + 11 + 12 });
  });

  test('counts no auto-save, allowance or interest for a goal without the star', () => {
    const saver = { savings: 100, interestBasisPoints: 1000 };
    const plan = buildPlan({ isStarred: false, weeklyAutoSaved: 10, allowance: WEEKLY_ALLOWANCE, saver });
    expect(forecastGoal(plan, 20)).toEqual({ type: 'noPace' });
  });

  test('counts auto-saved coins once when they were also deposited from savings', () => {
    expect(forecastGoal(buildPlan({ weeklyAutoSaved: 10, weeklyFromSavings: 10 }), 20).date).toBe(
      '2027-03-15',
    );
  });

  test('gives no date when withdrawals cancel the deposits', () => {
    expect(forecastGoal(buildPlan({ weeklyFromSpendable: 10, weeklyFromSavings: -12 }), 20)).toEqual({
      type: 'noPace',
    });
  });
});

describe('calculateWeeklyShortfall', () => {
  const plan = buildPlan({ weeklyFromSpendable: 10 });

  test('is 0 when the pace is just enough', () => {
    expect(calculateWeeklyShortfall(plan, 40, '2027-03-29')).toBe(0);
  });

  test('is rounded up to whole coins', () => {
    expect(calculateWeeklyShortfall(plan, 101, '2027-03-29')).toBe(16);
  });

  test('is null when no day is left', () => {
    expect(calculateWeeklyShortfall(plan, 40, TODAY)).toBeNull();
  });
});
