import { test } from 'vitest';

import { createFamily, createTask } from '../support/families';
import {
  expect,
  fillField,
  getVisibleText,
  listAccessibilityViolations,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';
import { startCountingTaps } from './support/tapCounter';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

test('a task for all children gives each of 3 children their own copy', async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Zoé'] });
  const parentPage = await openDevice(parent, { path: 'tasks' });
  await tapButton(parentPage, 'New task');
  await fillField(parentPage, 'Title', 'Make the bed');
  await parentPage.getByRole('radio', { name: 'All children' }).click();
  await tapButton(parentPage, 'Add task');

  for (const child of children) {
    const childPage = await openDevice(child);
    await tapButton(childPage, 'Done: Make the bed');
    await expect(getVisibleText(childPage, 'Waiting for approval')).toBeVisible();
  }

  await parentPage.getByRole('tab', { name: 'Home' }).click();
  await expect(parentPage.getByRole('button', { name: 'Approve: Make the bed' })).toHaveCount(3);
});

test('an empty family with one child gets five recurring tasks for an age in at most 4 taps', async () => {
  const { parent, child } = await createFamily(server);
  const page = await openDevice(parent);
  const getTapCount = await startCountingTaps(page);

  await tapButton(page, 'Add your first task');
  await page.getByRole('radio', { name: '4–6' }).click();
  await expect(getVisibleText(page, 'Up to $3.30 a week (33 coins)')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Add 5 tasks');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  const { items: tasks } = await child.get('/tasks');
  expect(tasks.filter(({ recurrence }) => recurrence !== 'none')).toHaveLength(5);
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test("a due time typed on a device in New York is in the family's time zone", async () => {
  const { parent } = await createFamily(server, { timeZone: 'Asia/Kolkata' });
  const page = await openDevice(parent, { path: 'task-form', timezoneId: 'America/New_York' });
  await fillField(page, 'Title', 'Water the plants');
  await tapButton(page, 'More options');
  await fillField(page, 'Due date', '2027-03-05');
  await fillField(page, 'Due time', '07:00');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapButton(page, 'Add task');
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  expect((await parent.get('/tasks')).items[0].dueAt).toBe('2027-03-05T01:30:00.000Z');
});

test('editing only the title keeps the turn order, the schedule and every option', async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo', 'Zoé'] });
  const { id } = await createTask(parent, {
    rotationIds: children.map((child) => child.id),
    recurrence: 'daily',
    weekdays: [1, 3, 5],
    dueAt: '2027-03-01T18:00:00Z',
    checklist: ['Fill the bowl', 'Change the water'],
    photoRequired: true,
    autoApprove: true,
  });
  server.clock.setTime('2027-03-02T10:00:00Z');
  const [originalTask] = (await parent.get('/tasks')).items;
  const page = await openDevice(parent, { path: `task-form?taskId=${id}` });
  await fillField(page, 'Title', 'Feed Tom');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  expect((await parent.get('/tasks')).items).toEqual([{ ...originalTask, title: 'Feed Tom' }]);
});

test('deleting a task returns to the task list', async () => {
  const { parent, child } = await createFamily(server);
  await createTask(parent, { assigneeId: child.id });
  const page = await openDevice(parent, { path: 'tasks' });
  await page.getByRole('button', { name: /^Feed the cat/ }).click();
  await tapButton(page, 'Edit');
  await fillField(page, 'Title', 'Unsaved');
  await tapButton(page, 'Delete task');
  await tapButton(page, 'Delete');
  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();
});
