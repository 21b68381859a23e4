import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_BALANCE } from '../src/rules/limits';
import { convertCoinsToMoney, convertMoneyToCoins, scaleCoinRate } from '../src/rules/money';
import { calculateProgressPercent } from '../src/rules/progress';
import { splitReward } from '../src/rules/split';

test.each([
  [50, 20, 10],
  [90, 70, 63],
  [100, 29, 29],
  [7, 15, 1],
  [4, 20, 0],
])('%i coins at %i percent save %i', (coins, savePercent, expected) => {
  expect(splitReward(coins, savePercent).savings).toBe(expected);
});

test('the two parts of a split always sum to the reward', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_BALANCE }),
      fc.integer({ min: 0, max: 100 }),
      (coins, savePercent) => {
        const { spendable, savings } = splitReward(coins, savePercent);
        expect(spendable + savings).toBe(coins);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [50, 10, '5.00'],
  [3, 40, '0.08'],
  [201, 200, '1.01'],
  [7, 0.5, '14.00'],
  [-3, 40, '-0.08'],
  [MAX_BALANCE, 0.0001, '10000000000000000.00'],
])('%i coins at rate %d are worth %s', (coins, coinRate, expected) => {
  expect(convertCoinsToMoney(coins, scaleCoinRate(coinRate))).toBe(expected);
});

test.each([
  [1.1, 100, 110],
  [4.99, 10, 50],
])('a price of %d at rate %i is %i coins', (moneyAmount, coinRate, expected) => {
  expect(convertMoneyToCoins(moneyAmount, scaleCoinRate(coinRate))).toBe(expected);
});

test.each([
  [29, 100, 29],
  [199, 200, 99],
  [200, 200, 100],
  [0, 1, 0],
])('%i of %i is %i percent', (current, target, expected) => {
  expect(calculateProgressPercent(current, target)).toBe(expected);
});
