import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculateForgoneInterest, listQuickAmounts } from '../src/rules/goalDeposit';
import { listTaskDistances } from '../src/rules/goalDistance';
import { divideOverflow } from '../src/rules/goalOverflow';

const sumCoins = (amounts) => amounts.reduce((sum, coins) => sum + coins, 0);

describe('divideOverflow', () => {
  test.each([
    { parts: [80], target: 50, expected: [30] },
    { parts: [60, 20], target: 40, expected: [30, 10] },
    { parts: [10, 10, 10], target: 29, expected: [1, 0, 0] },
    { parts: [0, 1, 99], target: 90, expected: [0, 0, 10] },
    { parts: [30, 20], target: 50, expected: [0, 0] },
  ])('$parts lowered to $target returns $expected', ({ parts, target, expected }) => {
    expect(divideOverflow(parts, target)).toEqual(expected);
  });

  test('leaves exactly the target, and no negative part', () => {
    const partsArbitrary = fc.array(fc.integer({ min: 0, max: 1e11 }), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(partsArbitrary, fc.integer({ min: 1, max: 1e11 }), (parts, target) => {
        const remainingParts = divideOverflow(parts, target).map((coins, index) => parts[index] - coins);
        expect(sumCoins(remainingParts)).toBe(Math.min(target, sumCoins(parts)));
        expect(Math.min(...remainingParts)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('listQuickAmounts', () => {
  test.each([
    { available: 30, missing: 100, expected: ['fixed 5', 'fixed 10', 'all 30'] },
    { available: 100, missing: 30, expected: ['fixed 5', 'fixed 10', 'finish 30'] },
    { available: 10, missing: 100, expected: ['fixed 5', 'all 10'] },
    { available: 1, missing: 1, expected: ['finish 1'] },
    { available: 0, missing: 100, expected: [] },
  ])('$available available and $missing missing gives $expected', ({ available, missing, expected }) => {
    expect(listQuickAmounts(available, missing).map(({ type, coins }) => `${type} ${coins}`)).toEqual(
      expected,
    );
  });
});

describe('calculateForgoneInterest', () => {
  const saver = { savings: 100, interestBasisPoints: 1500, interestOnGoals: false };

  test("is the drop in the next payment's rounded amount", () => {
    expect(calculateForgoneInterest(saver, 'savings', 1)).toBe(1);
  });

  test('for spendable coins is what they would add in savings', () => {
    expect(calculateForgoneInterest(saver, 'spendable', 40)).toBe(6);
  });

  test.each([{ interestOnGoals: true }, { interestBasisPoints: 0 }])('is null with %o', (settings) => {
    expect(calculateForgoneInterest({ ...saver, ...settings }, 'savings', 40)).toBeNull();
  });
});

describe('listTaskDistances', () => {
  const buildTask = (fields) => ({
    assigneeId: 'mia',
    recurrence: 'daily',
    status: 'open',
    reward: 10,
    ...fields,
  });

  test('rounds the number of completions up', () => {
    expect(listTaskDistances([buildTask()], 'mia', 51)).toMatchObject([{ completionCount: 6 }]);
  });

  test('lists a daily task before a better-paid weekly one', () => {
    const tasks = [buildTask({ recurrence: 'weekly', reward: 50 }), buildTask()];
    expect(listTaskDistances(tasks, 'mia', 100).map(({ task }) => task.recurrence)).toEqual([
      'daily',
      'weekly',
    ]);
  });

  test.each([{ assigneeId: 'leo' }, { status: 'proposed' }, { recurrence: 'none', status: 'approved' }])(
    'leaves out a task with %o',
    (fields) => {
      expect(listTaskDistances([buildTask(fields)], 'mia', 100)).toEqual([]);
    },
  );
});
