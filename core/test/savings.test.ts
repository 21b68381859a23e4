import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getFirstAllowanceDate, getNextAllowanceDate, listAllowanceDates } from '../src/rules/allowance';
import { addDays } from '../src/rules/calendar';
import {
  calculateInterest,
  calculateMinimumEarningBalance,
  calculateYearlyInterest,
  getNextInterestDate,
} from '../src/rules/interest';
import { MAX_BALANCE } from '../src/rules/limits';
import { getTaskReminderInstant } from '../src/rules/reminders';
import { splitBalanceHistory } from '../src/rules/savingsHistory';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

describe('interest', () => {
  test.each([
    [100, 1500, 15],
    [375, 1840, 69],
    [250, 280, 7],
    [19, 500, 0],
    [MAX_BALANCE - 1, 1999, 199_899_999_999],
  ])('%i coins at %i basis points earn %i', (balance, basisPoints, expected) => {
    expect(calculateInterest(balance, basisPoints)).toBe(expected);
  });

  test.each([
    ['weekly', '2027-03-01', '2027-03-08'],
    ['weekly', '2027-03-07', '2027-03-08'],
    ['monthly', '2027-03-01', '2027-04-01'],
    ['monthly', '2027-12-31', '2028-01-01'],
  ])('the %s payment after %s is on %s', (period, afterDate, expected) => {
    expect(getNextInterestDate(period, afterDate)).toBe(expected);
  });

  test('the minimum earning balance is the smallest that earns a coin', () => {
    const property = fc.property(fc.integer({ min: 1, max: 2000 }), (basisPoints) => {
      const balance = calculateMinimumEarningBalance(basisPoints);
      return (
        calculateInterest(balance, basisPoints) === 1 && calculateInterest(balance - 1, basisPoints) === 0
      );
    });
    expect(fc.check(property, PROPERTY_OPTIONS).counterexample).toBeNull();
  });

  test('a year of 5% a month on 100 coins compounds to 73 coins', () => {
    expect(calculateYearlyInterest(100, 500, 'monthly')).toBe(73);
  });

  test('a year of 20% a week on 100 coins exceeds a million coins', () => {
    expect(calculateYearlyInterest(100, 2000, 'weekly')).toBeGreaterThan(1_000_000);
  });

  test('yearly interest stops at the balance cap', () => {
    expect(calculateYearlyInterest(MAX_BALANCE - 7, 2000, 'weekly')).toBe(7);
  });
});

describe('allowance dates', () => {
  test('monthly dates keep their anchor', () => {
    const schedule = { period: 'monthly', startDate: '2027-01-31' };
    expect(listAllowanceDates(schedule, '2027-01-31', '2027-04-29')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  test('an edited allowance never starts on a past or paid day', () => {
    const dates = fc.integer({ min: -400, max: 400 }).map((dayCount) => addDays('2027-03-01', dayCount));
    const schedules = fc.record({ period: fc.constantFrom('daily', 'weekly', 'monthly'), startDate: dates });
    const property = fc.property(schedules, dates, dates, (schedule, paidThroughDate, today) => {
      const firstDate = getFirstAllowanceDate(schedule, { paidThroughDate }, today);
      return firstDate >= today && firstDate > paidThroughDate;
    });
    expect(fc.check(property, PROPERTY_OPTIONS).counterexample).toBeNull();
  });

  test('no payment precedes the start date', () => {
    expect(getNextAllowanceDate({ period: 'weekly', startDate: '2027-06-04' }, '2027-03-01')).toBe(
      '2027-06-04',
    );
  });
});

describe('balance history', () => {
  test('interest from before the first period is not counted as principal', () => {
    const periods = [{ startDate: '2027-03-01', netChange: 25, interest: 5 }];
    expect(splitBalanceHistory({ balance: 135, totalInterest: 15 }, periods)).toMatchObject([
      { principal: 120, interest: 15 },
    ]);
  });

  test('a deposit after a full withdrawal is all principal', () => {
    const periods = [
      { startDate: '2027-01-01', netChange: 110, interest: 10 },
      { startDate: '2027-02-01', netChange: -110, interest: 0 },
      { startDate: '2027-03-01', netChange: 30, interest: 0 },
    ];
    expect(splitBalanceHistory({ balance: 30, totalInterest: 10 }, periods)).toMatchObject([
      { principal: 100, interest: 10 },
      { principal: 0, interest: 0 },
      { principal: 30, interest: 0 },
    ]);
  });
});

test.each([
  ['2027-03-27', '07:00', '2027-03-27T05:00:00.000Z'],
  ['2027-03-28', '07:00', '2027-03-28T04:00:00.000Z'],
  ['2027-03-01', '23:59', '2027-03-01T18:00:00.000Z'],
  ['2027-03-02', '00:30', '2027-03-01T23:00:00.000Z'],
])('a task due on %s at %s in Paris has its reminder at %s', (date, time, expected) => {
  expect(getTaskReminderInstant({ date, time }, 'Europe/Paris').toISOString()).toBe(expected);
});
