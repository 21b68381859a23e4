import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@kaurimi/core/i18n/languages';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import { beforeAll, test } from 'vitest';

import {
  expect,
  listAccessibilityViolations,
  saveScreenshot,
  setUpBrowser,
  setUpWebServer,
} from './support/browser';
import { DEMO_TIME, seedDemoUsers } from './support/demoUsers';
import { enlargeText, listLayoutProblems } from './support/layoutChecks';
import { INITIAL_SCREEN_NAMES, listScreenPaths } from './support/screenCatalog';

const FEATURES_URL = new URL('../../app/src/features/', import.meta.url);

const server = setUpWebServer();
const openDevice = setUpBrowser(server);
let demo;
beforeAll(async () => {
  demo = await seedDemoUsers(server);
}, 600_000);

function listRegisteredScreenNames() {
  return readdirSync(FEATURES_URL, { recursive: true })
    .filter((fileName) => fileName.endsWith('routes.ts'))
    .flatMap((fileName) =>
      [...readFileSync(new URL(fileName, FEATURES_URL), 'utf8').matchAll(/(\w+): \w+Screen\b/g)].map(
        (match) => match[1],
      ),
    );
}

async function openScreen(page, path, language) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
  await expect(
    page.getByRole('progressbar', { name: getTranslator(language)('common.loading') }),
  ).toHaveCount(0);
  expect(new URL(page.url()).pathname.replace(/^\/app\/?/, '')).toBe(path.split('?')[0]);
}

/** Opens every screen as its user, and returns what `listProblems` finds on each. */
async function inspectAllScreens(
  { language, screenshotDirectory = language, ...deviceOptions },
  listProblems,
) {
  server.clock.setTime(DEMO_TIME);
  const problems = [];
  for (const [userName, paths] of Object.entries(listScreenPaths(demo.ids))) {
    const user = demo.users[userName];
    await user?.put('/session/language', { language });
    const page = await openDevice(user, { locale: language, height: 1400, ...deviceOptions });
    // Leaving the first page while its fonts load would log an error.
    await page.waitForLoadState('networkidle');
    for (const path of paths) {
      const screenName = `${userName}-${path.split('?')[0] || 'home'}`;
      await openScreen(page, path, language);
      problems.push(...(await listProblems(page)).map((problem) => `${screenName}: ${problem}`));
      await saveScreenshot(page, `${screenshotDirectory}/${screenName}`);
    }
    await page.close();
  }
  return problems;
}

async function listAllProblems(page) {
  return [...(await listLayoutProblems(page)), ...(await listAccessibilityViolations(page))];
}

test('the catalog lists every registered screen', () => {
  const catalogNames = Object.values(listScreenPaths({}))
    .flat()
    .map((path) => path.split('?')[0].replaceAll('-', ''));
  const unlistedNames = listRegisteredScreenNames().filter(
    (name) => !catalogNames.includes(name.toLowerCase()),
  );
  expect(unlistedNames).toEqual(INITIAL_SCREEN_NAMES);
});

test.each(LANGUAGES)(
  'every screen in %s has no accessibility violation or layout problem at 360 points',
  { timeout: 1_200_000 },
  async (language) => {
    expect(await inspectAllScreens({ language }, listAllProblems)).toEqual([]);
  },
);

test('every screen fits 200% text in dark mode', { timeout: 1_200_000 }, async () => {
  const device = { language: 'en', colorScheme: 'dark', screenshotDirectory: 'large-text' };
  expect(
    await inspectAllScreens(device, (page) => enlargeText(page).then(() => listAllProblems(page))),
  ).toEqual([]);
});
