import { expect, test } from 'vitest';

import { addPeriods, getNextBirthday, getPeriodIndex, getWeekStart } from '../src/rules/calendar';
import { convertLocalToInstant, getLocalDateTime, isValidTimeZone } from '../src/rules/timeZone';

test('monthly dates keep their anchor', () => {
  expect([0, 1, 2].map((index) => addPeriods('2027-01-31', 'monthly', index))).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test.each([
  ['2027-02-27', 0],
  ['2027-02-28', 1],
  ['2027-03-30', 1],
  ['2027-03-31', 2],
])('%s is in monthly period %i of an anchor on 31 January', (date, expected) => {
  expect(getPeriodIndex('2027-01-31', 'monthly', date)).toBe(expected);
});

test('a Sunday belongs to the week of the previous Monday', () => {
  expect(getWeekStart('2027-03-07')).toBe('2027-03-01');
});

test.each([
  ['2027-01-01', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
])('from %s, a 29 February birthday is next on %s', (today, expected) => {
  expect(getNextBirthday('2020-02-29', today)).toBe(expected);
});

test.each([
  ['2027-03-27', '07:00', 'Europe/Paris', '2027-03-27T06:00:00.000Z'],
  ['2027-03-28', '07:00', 'Europe/Paris', '2027-03-28T05:00:00.000Z'],
  ['2027-03-28', '02:30', 'Europe/Paris', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30:00.000Z'],
  ['2027-03-07', '18:00', 'Asia/Kolkata', '2027-03-07T12:30:00.000Z'],
])('%s %s in %s is %s', (date, time, timeZone, expected) => {
  expect(convertLocalToInstant({ date, time }, timeZone).toISOString()).toBe(expected);
});

test('local midnight is 00:00 of the new date', () => {
  expect(getLocalDateTime('2027-03-01T18:30:00Z', 'Asia/Kolkata')).toEqual({
    date: '2027-03-02',
    time: '00:00',
  });
});

test.each(['+05:30', 'Mars/Olympus', ''])('"%s" is not a time zone', (timeZone) => {
  expect(isValidTimeZone(timeZone)).toBe(false);
});
