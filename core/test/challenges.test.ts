import { expect, test } from 'vitest';

import { getChallengeStatus, listChallengeWinners } from '../src/rules/challenges';

test('a won challenge stays won after its end date', () => {
  const challenge = { wonAt: '2027-03-02T10:00:00.000Z', endDate: '2027-03-07' };
  expect(getChallengeStatus(challenge, '2027-03-08')).toBe('won');
});

test('in a family with no children, a parent who has never earned is not a winner', () => {
  const adult = { role: 'adult', lifetimeEarned: 0 };
  expect(listChallengeWinners([{ role: 'parent', lifetimeEarned: 0 }, adult])).toEqual([adult]);
});
