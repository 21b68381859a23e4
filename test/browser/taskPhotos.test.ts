import sharp from 'sharp';
import { test } from 'vitest';

import { createImage } from '../support/photos';
import { createFamilyWithTask, fetchTask } from '../support/tasks';
import {
  expect,
  getVisibleText,
  listAccessibilityViolations,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const HAVE_ENOUGH_DATA = 4;

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

async function openTaskScreen(fields = {}, deviceOptions = {}) {
  const { parent, mia, task } = await createFamilyWithTask(server, () => fields);
  return { parent, task, page: await openDevice(mia, { path: `task?taskId=${task.id}`, ...deviceOptions }) };
}

async function chooseLibraryPhoto(page, image = createImage()) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Library');
  await (
    await fileChooser
  ).setFiles({ name: 'cat.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() });
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
}

async function submitFailingUpload(page) {
  await page.route(/\/photos\?id=/, (route) => route.abort(), { times: 1 });
  await chooseLibraryPhoto(page);
  await tapButton(page, 'I did it!');
  await expect(page.getByRole('alert')).toContainText('The photo wasn’t sent');
}

/** Waits until the completion has synced, and returns its photo's URL. */
async function waitForPhotoUrl({ parent, task }) {
  await expect.poll(() => fetchTask(parent, task)).toMatchObject({ status: 'done' });
  return (await fetchTask(parent, task)).photoUrl;
}

test('a portrait photo from the library arrives upright and resized', async () => {
  const setup = await openTaskScreen();
  await chooseLibraryPhoto(
    setup.page,
    createImage({ width: 2000, height: 1000 }).withMetadata({ orientation: 6 }),
  );
  expect(await listAccessibilityViolations(setup.page)).toEqual([]);
  await tapButton(setup.page, 'I did it!');
  const jpeg = await setup.parent.get(await waitForPhotoUrl(setup));
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 640, height: 1280 });
});

test('a required photo is taken with the camera and shown once the task is done', async () => {
  const { page } = await openTaskScreen({ photoRequired: true }, { permissions: ['camera'] });
  await tapButton(page, 'Take a photo');
  // On the web, expo-camera reports ready before the first frame arrives.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await tapButton(page, 'Take the photo');
  await tapButton(page, 'I did it!');
  await expect(page.getByRole('img', { name: 'Photo of the finished task' })).toBeVisible();
});

test('a denied camera permission is explained', async () => {
  const { page } = await openTaskScreen({}, { permissions: [] });
  await tapButton(page, 'Camera');
  await expect(getVisibleText(page, 'Ask a parent to allow the camera')).toBeVisible();
});

test('a failed upload leaves the task open, and a retry sends the photo', async () => {
  const setup = await openTaskScreen();
  await submitFailingUpload(setup.page);
  expect((await fetchTask(setup.parent, setup.task)).status).toBe('open');
  await tapButton(setup.page, 'Try again');
  expect(await waitForPhotoUrl(setup)).toMatch(/^\/photos\//);
});

test('after a failed upload the task can be done without a photo', async () => {
  const setup = await openTaskScreen();
  await submitFailingUpload(setup.page);
  await tapButton(setup.page, 'Without a photo');
  expect(await waitForPhotoUrl(setup)).toBeNull();
});

test('a photo added offline is queued with the completion', async () => {
  const setup = await openTaskScreen();
  const { page } = setup;
  await chooseLibraryPhoto(page);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  await tapButton(page, 'I did it!');
  await expect(getVisibleText(page, 'Pending sync', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  expect(await waitForPhotoUrl(setup)).toMatch(/^\/photos\//);
});
