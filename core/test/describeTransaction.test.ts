import { expect, test } from 'vitest';

import { getTranslator } from '../src/i18n/translator';
import { describeTransaction } from '../src/rules/describeTransaction';

function describeInEnglish(fields) {
  const defaults = {
    kind: 'transfer',
    bucket: 'spendable',
    coins: 10,
    isReversal: false,
    counterpartyName: 'Leo',
  };
  return describeTransaction({ ...defaults, ...fields }, getTranslator('en'));
}

test.each([
  ['Task reward', { causeType: 'completion', kind: 'reward' }],
  ['Saved from a task reward', { causeType: 'completion', kind: 'autosave' }],
  ['Saved from an allowance', { causeType: 'allowance', kind: 'autosave' }],
  ['Challenge reward', { causeType: 'challenge', kind: 'challenge' }],
  ['Gift from Leo', { causeType: 'gift' }],
  ['Received from Leo', { causeType: 'memberTransfer' }],
  ['Sent to Leo', { causeType: 'memberTransfer', coins: -10 }],
  ['Bonus', { causeType: 'adjustment' }],
  ['Deduction', { causeType: 'adjustment', coins: -10 }],
  ['Cash-out', { causeType: 'cashout', coins: -10 }],
])('"%s" describes %o', (expected, fields) => {
  expect(describeInEnglish(fields)).toBe(expected);
});

test.each([
  ['Moved into savings', 'savingsMove', 'spendable', 'savings'],
  ['Taken out of savings', 'savingsMove', 'savings', 'spendable'],
  ['Moved into a goal', 'goalMove', 'savings', 'goal'],
  ['Taken out of a goal', 'goalMove', 'goal', 'savings'],
])('"%s" describes both rows of a %s from %s to %s', (expected, causeType, source, destination) => {
  expect(describeInEnglish({ causeType, bucket: source, coins: -10 })).toBe(expected);
  expect(describeInEnglish({ causeType, bucket: destination, coins: 10 })).toBe(expected);
});

test('a reversal names the posting that it reverses', () => {
  const reversal = { causeType: 'goalAutoSave', bucket: 'goal', coins: -10, isReversal: true };
  expect(describeInEnglish(reversal)).toBe('Undone: Moved into a goal');
});
