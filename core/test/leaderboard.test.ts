import { describe, expect, test } from 'vitest';

import { getTranslator } from '../src/i18n/translator';
import { getLatestDigestTime } from '../src/rules/digest';
import { getPeriodRange } from '../src/rules/leaderboardPeriod';
import {
  calculateSharePercent,
  compareWithAverage,
  getDefaultView,
  listBoardMembers,
} from '../src/rules/leaderboardViews';
import { getPersonalTarget, getPlaceTarget, selectTaskForGap } from '../src/rules/nextStep';
import { assignPlaces } from '../src/rules/places';
import { assignHighlights } from '../src/rules/recap';

describe('places', () => {
  test.each([
    { scores: [30, 50, 50], expected: [1, 1, 3] },
    { scores: [7, 7, 7], expected: [1, 1, 1] },
    { scores: [0, 5, 0], expected: [1, null, null] },
  ])('scores $scores get $expected', ({ scores, expected }) => {
    const rows = assignPlaces(
      scores.map((score) => ({ score })),
      ({ score }) => score,
    );
    expect(rows.map(({ place }) => place)).toEqual(expected);
  });

  test.each([
    ['en', 2, '2nd place'],
    ['en', 11, '11th place'],
    ['en', 23, '23rd place'],
    ['fr', 1, '1re place'],
    ['fr', 2, '2e place'],
  ])('in %s, place %i is written "%s"', (language, count, expected) => {
    expect(getTranslator(language)('leaderboard.place', { count, ordinal: true })).toBe(expected);
  });
});

test.each([
  ['week', '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', -1, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
])('the %s of %s at offset %i runs from %s to %s', (period, date, offset, startDate, endDate) => {
  expect(getPeriodRange(period, date, offset)).toEqual({ startDate, endDate });
});

describe('who is on the board by default', () => {
  const child = { role: 'child', lifetimeEarned: 0, isOnLeaderboard: null };
  const parent = { ...child, role: 'parent' };

  test('a parent who has not earned is off', () => {
    expect(listBoardMembers([parent, child])).toEqual([child]);
  });

  test('a parent who has earned is on', () => {
    expect(listBoardMembers([{ ...parent, lifetimeEarned: 5 }, child])).toHaveLength(2);
  });

  test('a parent in a family with no children is on', () => {
    expect(listBoardMembers([parent])).toEqual([parent]);
  });
});

test.each([
  { roles: ['child', 'child'], chosenView: null, expected: 'coins' },
  { roles: ['parent', 'child'], chosenView: null, expected: 'personalBest' },
  { roles: ['parent', 'adult'], chosenView: null, expected: 'share' },
  { roles: ['parent'], chosenView: null, expected: 'personalBest' },
  { roles: ['child'], chosenView: 'followThrough', expected: 'followThrough' },
  { roles: ['child', 'child'], chosenView: 'share', expected: 'coins' },
])('a board of $roles with the setting $chosenView opens on $expected', ({ roles, chosenView, expected }) => {
  expect(
    getDefaultView(
      roles.map((role) => ({ role })),
      chosenView,
    ),
  ).toBe(expected);
});

test.each([
  { coins: 30, earlierWeeks: [10, 20, 20, 30], averageCoins: 20, percentOfAverage: 150 },
  { coins: 2, earlierWeeks: [9, 0, 0, 0], averageCoins: 3, percentOfAverage: 66 },
  { coins: 30, earlierWeeks: [], averageCoins: 0, percentOfAverage: null },
])(
  '$coins coins after $earlierWeeks is $percentOfAverage percent',
  ({ coins, earlierWeeks, ...expected }) => {
    expect(compareWithAverage(coins, earlierWeeks)).toEqual(expected);
  },
);

test.each([
  [50, 80, 62.5],
  [1, 3, 33.3],
  [0, 0, 0],
])('%i of %i coins is a share of %d percent', (coins, totalCoins, expected) => {
  expect(calculateSharePercent(coins, totalCoins)).toBe(expected);
});

describe('the next step', () => {
  const leaders = [
    { coins: 90, pendingCoins: 0, place: 1 },
    { coins: 42, pendingCoins: 0, place: 2 },
  ];

  test.each([
    { coins: 30, pendingCoins: 0, place: 3, expected: { type: 'behind', gap: 12, place: 2 } },
    { coins: 42, pendingCoins: 0, place: 2, expected: { type: 'behind', gap: 48, place: 1 } },
    { coins: 30, pendingCoins: 70, place: 3, expected: { type: 'awaitingApproval', place: 1 } },
    { coins: 0, pendingCoins: 0, place: null, expected: { type: 'firstCoins' } },
    { coins: 90, pendingCoins: 0, place: 1, expected: { type: 'leading' } },
  ])('with $coins coins and $pendingCoins waiting is $expected.type', ({ expected, ...standing }) => {
    expect(getPlaceTarget([...leaders, standing], standing)).toMatchObject(expected);
  });

  test.each([
    [15, { type: 'average', gap: 5 }],
    [50, { type: 'record', gap: 1 }],
    [51, { type: 'keepGoing', gap: 0 }],
  ])('with %i coins, an average of 20 and a record of 50 is %o', (coins, expected) => {
    expect(getPersonalTarget({ coins, averageCoins: 20, recordWeek: { coins: 50 } })).toEqual(expected);
  });

  test.each([
    [12, 15],
    [99, 40],
    [0, 40],
  ])('for a gap of %i picks the task that pays %i', (gap, reward) => {
    expect(selectTaskForGap([{ reward: 40 }, { reward: 5 }, { reward: 15 }], gap)).toEqual({ reward });
  });
});

describe('the recap', () => {
  const eldest = {
    coins: 200,
    previousWeekCoins: 150,
    savedCoins: 40,
    workDates: ['2027-03-01', '2027-03-02'],
  };

  function listHighlights(...activities) {
    const defaults = { coins: 10, previousWeekCoins: 0, taskCount: 1, workDates: [], savedCoins: 0 };
    return assignHighlights(activities.map((fields) => ({ ...defaults, ...fields }))).map(
      ({ highlight }) => highlight,
    );
  }

  test('most improved is relative, so the youngest can win it', () => {
    expect(listHighlights(eldest, { coins: 20, previousWeekCoins: 10 })).toEqual([
      { type: 'mostCoins', count: 200 },
      { type: 'mostImproved', count: 10 },
    ]);
  });

  test('the longest streak is the longest run in the week, not the last one', () => {
    const workDates = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-07'];
    expect(listHighlights(eldest, { workDates })[1]).toEqual({ type: 'longestStreak', count: 3 });
  });

  test('the best saver need not have earned the most', () => {
    expect(listHighlights(eldest, { savedCoins: 60 })[1]).toEqual({ type: 'bestSaver', count: 60 });
  });

  test('an award that the leader holds is not passed to the runner-up', () => {
    expect(listHighlights(eldest, { savedCoins: 39, taskCount: 2 })[1]).toEqual({
      type: 'tasksDone',
      count: 2,
    });
  });

  test('tied members share an award', () => {
    expect(listHighlights({}, {}).map(({ type }) => type)).toEqual(['mostCoins', 'mostCoins']);
  });

  test('a member who did nothing is left out', () => {
    expect(listHighlights({ coins: 0, taskCount: 0, savedCoins: 5 })).toEqual([]);
  });
});

test.each([
  ['Asia/Kolkata', '2027-03-07T12:29:00Z', '2027-02-28T12:30:00.000Z'],
  ['Asia/Kolkata', '2027-03-07T12:30:00Z', '2027-03-07T12:30:00.000Z'],
  ['Europe/Paris', '2027-03-30T08:00:00Z', '2027-03-28T16:00:00.000Z'],
])('in %s at %s the latest digest was due at %s', (timeZone, now, expected) => {
  expect(getLatestDigestTime(new Date(now), timeZone).instant.toISOString()).toBe(expected);
});
