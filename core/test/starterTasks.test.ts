import { expect, test } from 'vitest';

import { taskEndpoints } from '../src/api/tasks';
import { LANGUAGES } from '../src/i18n/languages';
import { getTranslator } from '../src/i18n/translator';
import { AGE_GROUPS, calculateWeeklyCoins, getAgeGroup, listStarterTasks } from '../src/rules/starterTasks';

test.each([
  ['2020-03-02', 'under7'],
  ['2020-03-01', 'from7'],
  ['2017-03-01', 'from10'],
  ['2014-03-02', 'from10'],
  ['2014-03-01', 'from13'],
  [null, 'from7'],
])('on 1 March 2027, the birthday %s is in the age group %s', (birthday, expectedGroup) => {
  expect(getAgeGroup(birthday, '2027-03-01')).toBe(expectedGroup);
});

test('the weekly cost counts 7 days, the chosen weekdays, or once', () => {
  const weeklyCoins = calculateWeeklyCoins([
    { reward: 1, recurrence: 'daily', weekdays: [] },
    { reward: 10, recurrence: 'daily', weekdays: [1, 3] },
    { reward: 100, recurrence: 'weekly', weekdays: [] },
  ]);
  expect(weeklyCoins).toBe(127);
});

test.each(LANGUAGES)('every age group is a valid batch with distinct titles in %s', (language) => {
  const t = getTranslator(language);
  for (const ageGroup of AGE_GROUPS) {
    const tasks = listStarterTasks(ageGroup, 10).map((task) => ({
      ...task,
      title: t(`taskEditor.templates.${task.key}`),
    }));
    expect(taskEndpoints.createBatch.body.safeParse({ tasks }).error).toBeUndefined();
    expect(new Set(tasks.map(({ title }) => title)).size).toBe(tasks.length);
  }
});
