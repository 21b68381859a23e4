import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../src/rules/calendar';
import {
  getNextOccurrence,
  getOccurrence,
  getUpcomingOccurrence,
  isDateInOccurrence,
  listOccurrences,
  rotateTurnOrder,
} from '../src/rules/recurrence';

const MONDAY = '2027-03-01';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function buildSchedule(recurrence, startDate = MONDAY, weekdays = []) {
  return { recurrence, startDate, weekdays };
}

const dateArbitrary = fc.nat(800).map((dayCount) => addDays('2027-01-01', dayCount));
const scheduleArbitrary = fc.oneof(
  fc.record({
    recurrence: fc.constant('daily'),
    startDate: dateArbitrary,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  }),
  fc.record({
    recurrence: fc.constantFrom('weekly', 'monthly'),
    startDate: dateArbitrary,
    weekdays: fc.constant([]),
  }),
);

test('a task that does not recur has one occurrence with no end', () => {
  expect(listOccurrences(buildSchedule('none'), MONDAY, '2030-01-01')).toEqual([
    { index: 0, startDate: MONDAY, endDate: null, dueDate: MONDAY },
  ]);
});

test('a weekly occurrence runs from Monday to Sunday and keeps the due weekday', () => {
  expect(getOccurrence(buildSchedule('weekly', '2027-03-03'), '2027-03-14')).toEqual({
    index: 1,
    startDate: '2027-03-08',
    endDate: '2027-03-14',
    dueDate: '2027-03-10',
  });
});

test('a monthly due date keeps its anchor through February', () => {
  const occurrences = listOccurrences(buildSchedule('monthly', '2027-01-31'), '2027-01-01', '2027-03-31');
  expect(occurrences.map(({ dueDate }) => dueDate)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('an unscheduled weekday has no occurrence', () => {
  expect(getOccurrence(buildSchedule('daily', MONDAY, [1, 4]), '2027-03-02')).toBeNull();
});

test('the next occurrence skips unscheduled weekdays', () => {
  const schedule = buildSchedule('daily', MONDAY, [1, 4]);
  expect(getNextOccurrence(schedule, getOccurrence(schedule, '2027-03-04'))).toMatchObject({
    index: 2,
    startDate: '2027-03-08',
  });
});

test('work before the first occurrence counts for the first', () => {
  expect(getOccurrence(buildSchedule('daily'), '2027-02-27')).toMatchObject({ index: 0, startDate: MONDAY });
});

test('occurrences are numbered consecutively from 0', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const occurrences = listOccurrences(schedule, schedule.startDate, addDays(schedule.startDate, 70));
      expect(occurrences.map(({ index }) => index)).toEqual([...occurrences.keys()]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an occurrence contains its due date and ends before the next one starts', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      const occurrence = getUpcomingOccurrence(schedule, date);
      expect(isDateInOccurrence(occurrence, occurrence.dueDate)).toBe(true);
      expect(occurrence.endDate < getNextOccurrence(schedule, occurrence).startDate).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, ['a', 'b', 'c']],
  [1, ['b', 'c', 'a']],
  [5, ['c', 'a', 'b']],
  [-1, ['c', 'a', 'b']],
  [-3, ['a', 'b', 'c']],
])('rotating a, b, c by %i gives %j', (turnCount, expectedOrder) => {
  expect(rotateTurnOrder(['a', 'b', 'c'], turnCount)).toEqual(expectedOrder);
});
