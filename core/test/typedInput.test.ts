import { expect, test } from 'vitest';

import { coinRateSchema } from '../src/api/family';
import {
  coinsSchema,
  emailSchema,
  inviteCodeSchema,
  nameSchema,
  rewardSchema,
  signInCodeSchema,
  titleSchema,
} from '../src/api/fields';
import { createDecimalInputSchema, createIntegerInputSchema } from '../src/api/typedFields';
import { describeIssue } from '../src/i18n/describeIssue';
import { getTranslator } from '../src/i18n/translator';

function getErrorMessage(schema, text) {
  return schema.safeParse(text, { error: (issue) => describeIssue(issue, getTranslator('en')) }).error
    ?.issues[0].message;
}

test.each([
  ['৫০', 50],
  ['५०', 50],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1\u202f000', 1000],
  ['1,00,000', 100_000],
  [' 50 ', 50],
  ['50.00', 50],
])('"%s" as coins is %i', (text, expected) => {
  expect(createIntegerInputSchema(coinsSchema).parse(text)).toBe(expected);
});

test.each([
  ['2,5', 'fr', 2.5],
  ['2.5', 'fr', 2.5],
  ['2,5', 'en', 2.5],
  ['1,250', 'fr', 1.25],
  ['1,250', 'en', 1250],
  ['0,125', 'en', 0.125],
  ['২.৫', 'bn', 2.5],
])('"%s" as a rate in %s is %d', (text, language, expected) => {
  expect(createDecimalInputSchema(coinRateSchema, language).parse(text)).toBe(expected);
});

test.each([
  ['2.5', 'Use a whole number, like 25.'],
  ['2,5', 'Use a whole number, like 25.'],
  ['1.000', 'Use a whole number, like 25.'],
  ['ten', 'Use a whole number, like 25.'],
  ['0', 'It must be at least 1.'],
  ['-5', 'It must be at least 1.'],
  ['10001', 'It can be at most 10,000.'],
  ['', 'Please fill this in.'],
])('"%s" as a reward is refused with "%s"', (text, expected) => {
  expect(getErrorMessage(createIntegerInputSchema(rewardSchema), text)).toBe(expected);
});

test('an e-mail address is trimmed and converted to lower case', () => {
  expect(emailSchema.parse('  Ada@Example.COM ')).toBe('ada@example.com');
});

test.each(['abcd-2345', ' ABCD 2345 ', 'abcd–২৩৪৫'])('the invite code "%s" equals the clean one', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
});

test.each(['012 345', '012-345', '०१२३४५'])('the sign-in code "%s" equals the clean one', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});

test.each(['Zoé', 'आरव', 'মিতা', 'Mia 🐱'])('the name "%s" is kept as typed', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.each(['a\0b', 'a\ud800'])('text that PostgreSQL cannot store is refused (%#)', (text) => {
  expect(getErrorMessage(titleSchema, text)).toMatch(/character/);
});
