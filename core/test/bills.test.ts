import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countUnpaidPeriods, getBillPeriodStart, splitBill } from '../src/rules/bills';
import { MAX_BALANCE } from '../src/rules/limits';

const totalArbitrary = fc.integer({ min: 1, max: MAX_BALANCE });
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1, maxLength: 30 });

function splitByWeights(total, weights) {
  const payers = weights.map((weight) => ({ weight }));
  return splitBill(total, payers).map(({ amount }) => amount);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

test.each([
  { total: 100, weights: [1, 1, 1], expected: [34, 33, 33] },
  { total: 101, weights: [1, 1], expected: [51, 50] },
  { total: 90, weights: [70, 30], expected: [63, 27] },
  { total: 10, weights: [1, 2], expected: [3, 7] },
])('$total coins at weights $weights split into $expected', ({ total, weights, expected }) => {
  expect(splitByWeights(total, weights)).toEqual(expected);
});

test('the shares always sum to the total', () => {
  const property = fc.property(totalArbitrary, weightsArbitrary, (total, weights) => {
    expect(sumValues(splitByWeights(total, weights))).toBe(total);
  });
  fc.assert(property, { seed: 1 });
});

test('each share is within one coin of its exact proportion', () => {
  const property = fc.property(totalArbitrary, weightsArbitrary, (total, weights) => {
    for (const [index, amount] of splitByWeights(total, weights).entries()) {
      expect(Math.abs(amount - (total * weights[index]) / sumValues(weights))).toBeLessThan(1);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('monthly periods keep their anchor through a short month', () => {
  const schedule = { recurrence: 'monthly', startDate: '2027-01-31' };
  const periodStarts = [0, 1, 2].map((index) => getBillPeriodStart(schedule, index));
  expect(periodStarts).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('a one-time bill is owed once however old it is', () => {
  expect(countUnpaidPeriods({ recurrence: 'none', startDate: '2027-03-01' }, 0, '2030-01-01')).toBe(1);
});

test('the first period stays owed when a time zone change moves today before the start date', () => {
  expect(countUnpaidPeriods({ recurrence: 'daily', startDate: '2027-03-01' }, 0, '2027-02-28')).toBe(1);
});
