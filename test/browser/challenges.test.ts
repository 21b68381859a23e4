import { test } from 'vitest';

import { createPremiumFamily } from '../support/community';
import { earnCoins, getViewer } from '../support/families';
import {
  expect,
  fillField,
  getVisibleText,
  listAccessibilityViolations,
  setUpBrowser,
  setUpWebServer,
  tapButton,
} from './support/browser';

const server = setUpWebServer();
const openDevice = setUpBrowser(server);

test("a challenge that a parent starts advances on a child's screen until it is won", async () => {
  const { parent, children } = await createPremiumFamily(server, { childNames: ['Mia', 'Leo'] });
  const [mia, leo] = children;
  const childPage = await openDevice(mia, { path: 'challenges' });
  const parentPage = await openDevice(parent, { path: 'challenges' });
  await tapButton(parentPage, 'New challenge');
  await fillField(parentPage, 'Title', 'Garden week');
  await fillField(parentPage, 'Tasks to finish', '2');
  await fillField(parentPage, 'Reward for each child', '50');
  await tapButton(parentPage, 'Start challenge');
  await expect(getVisibleText(childPage, '0 of 2 tasks')).toBeVisible();

  await earnCoins(parent, leo, 10);
  await expect(getVisibleText(childPage, '1 of 2 tasks')).toBeVisible();
  await earnCoins(parent, leo, 10);
  await expect(getVisibleText(childPage, 'Won!')).toBeVisible();
  expect(await getViewer(mia)).toMatchObject({ spendable: 40, savings: 10 });
  expect(await listAccessibilityViolations(childPage)).toEqual([]);
});
