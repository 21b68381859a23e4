import { expect, test } from 'vitest';

import { calculateRank, calculateRankProgress } from '../src/rules/rank';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [700, 4],
  [1500, 5],
  [2999, 5],
  [3000, 6],
])('%i earned coins give rank %i', (lifetimeEarned, expectedRank) => {
  expect(calculateRank(lifetimeEarned)).toBe(expectedRank);
});

test('rank progress counts from the threshold of the current rank', () => {
  expect(calculateRankProgress(137)).toEqual({ earned: 37, required: 200 });
});

test('the top rank has no progress', () => {
  expect(calculateRankProgress(3000)).toBeNull();
});
