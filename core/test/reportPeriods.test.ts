import { expect, test } from 'vitest';

import { listReportStartDates } from '../src/rules/reportPeriods';

test('a daily report has 7 days and ends today', () => {
  const startDates = listReportStartDates('daily', '2027-03-02');
  expect([startDates.length, startDates[0], startDates.at(-1)]).toEqual([7, '2027-02-24', '2027-03-02']);
});

test('weeks start on Monday, also when today is Sunday', () => {
  expect(listReportStartDates('weekly', '2027-03-07')).toEqual([
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
    '2027-03-01',
  ]);
});

test('months start on the 1st and cross the year', () => {
  const startDates = listReportStartDates('monthly', '2027-03-31');
  expect([startDates[0], startDates.at(-1)]).toEqual(['2026-10-01', '2027-03-01']);
});
