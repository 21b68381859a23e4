import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../src/rules/calendar';
import {
  calculateLongestStreakDays,
  calculateStreak,
  extendStreak,
  getCurrentStreakDays,
  isStreakAtRisk,
} from '../src/rules/streak';

const isNeverPaused = () => false;
const streak = { streakDays: 4, lastCompletionDate: '2027-02-28' };

test.each([
  ['the same day adds nothing', '2027-02-28', 4],
  ['an earlier day adds nothing', '2027-02-20', 4],
  ['the next day adds 1, across a month boundary', '2027-03-01', 5],
  ['a day after a gap resets it to 1', '2027-03-02', 1],
])('extending a streak on %s', (_name, date, expectedDays) => {
  expect(extendStreak(streak, date, isNeverPaused).streakDays).toBe(expectedDays);
});

test('paused days bridge a gap and add no days', () => {
  const isPaused = (date) => date >= '2027-03-01' && date <= '2027-03-09';
  expect(extendStreak(streak, '2027-03-10', isPaused).streakDays).toBe(5);
});

test('one unpaused day in a gap resets the streak', () => {
  const isPaused = (date) => date >= '2027-03-02' && date <= '2027-03-09';
  expect(extendStreak(streak, '2027-03-10', isPaused).streakDays).toBe(1);
});

test.each([
  ['2027-02-28', 4],
  ['2027-03-01', 4],
  ['2027-03-02', 0],
])('on %s, a run that ended on 28 February shows %i', (today, expectedDays) => {
  expect(getCurrentStreakDays(streak, today, isNeverPaused)).toBe(expectedDays);
});

test('the longest run can be an earlier one', () => {
  const dates = ['2027-03-05', '2027-03-01', '2027-03-03', '2027-03-02'];
  expect(calculateLongestStreakDays(dates, isNeverPaused)).toBe(3);
});

test('the streak of any dates is the count of consecutive days that end at the latest', () => {
  const dayOffsets = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      let expectedDays = 0;
      while (offsets.includes(Math.max(...offsets) - expectedDays)) expectedDays += 1;
      const dates = offsets.map((offset) => addDays('2028-02-22', offset));
      expect(calculateStreak(dates, isNeverPaused).streakDays).toBe(expectedDays);
    }),
    { seed: 1 },
  );
});

test('a streak is at risk when it was last extended before today', () => {
  expect(isStreakAtRisk(streak, '2027-03-01', false)).toBe(true);
});

test.each([
  ['it was extended today', streak, '2027-02-28', false],
  ['today is paused', streak, '2027-03-01', true],
  ['it has already ended', { ...streak, streakDays: 0 }, '2027-03-05', false],
])('a streak is not at risk when %s', (_name, currentStreak, today, isPausedToday) => {
  expect(isStreakAtRisk(currentStreak, today, isPausedToday)).toBe(false);
});
