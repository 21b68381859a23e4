import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { registerWebApp } from '@kaurimi/server/http/webApp';
import { chromium, expect as playwrightExpect } from '@playwright/test';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { findChromium } from '../../support/findChromium';
import { setUpTestServer } from '../../support/testServer';
import { createStorageState } from './storageState';

const ACTION_TIMEOUT_MS = 20_000;
const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../../test-output/screenshots', import.meta.url));
export const PRODUCTION_WEB_APP = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));
export const DEV_WEB_APP = fileURLToPath(new URL('../../../dev/dist/web', import.meta.url));

// Chromium logs every refusal and every request made offline. Those are not errors of the app.
const NETWORK_LOG_MESSAGE = /Failed to load resource|WebSocket connection to/;

export const expect = playwrightExpect.configure({ timeout: ACTION_TIMEOUT_MS });

/** Like `setUpTestServer`, and also serves a built web app. */
export function setUpWebServer({
  webAppDirectory = PRODUCTION_WEB_APP,
  configureServer = undefined,
  ...options
} = {}) {
  return setUpTestServer({
    ...options,
    async configureServer(fastify, runtime) {
      await registerWebApp(fastify, webAppDirectory);
      await configureServer?.(fastify, runtime);
    },
  });
}

/**
 * Gives a test file one Chromium, and returns `openDevice`. A test fails if any of its pages logs an error or
 * sends a request to another host.
 */
export function setUpBrowser(server) {
  let browser;
  let pageErrors = [];

  beforeAll(async () => {
    const args = ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'];
    browser = await chromium.launch({ executablePath: findChromium(), args });
  });
  afterEach(async ({ task }) => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    if (task.result?.state === 'fail') {
      for (const [index, page] of pages.entries()) await saveScreenshot(page, `failed-${index}`);
    }
    const reportedErrors = [...pageErrors];
    await Promise.all(browser.contexts().map((context) => context.close()));
    pageErrors = [];
    expect(reportedErrors).toEqual([]);
  });
  afterAll(() => browser?.close());

  /** Opens the app in a new browser context, signed in as `member` when one is given. */
  return async function openDevice(
    member = undefined,
    { path = '', width = 360, height = 740, ...contextOptions } = {},
  ) {
    const context = await browser.newContext({
      baseURL: `${server.url}/app/`,
      viewport: { width, height },
      locale: 'en-US',
      reducedMotion: 'reduce',
      storageState: member && createStorageState(server, member),
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(server.url))
        pageErrors.push(`Request to another host: ${url}`);
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_MESSAGE.test(message.text()))
        pageErrors.push(message.text());
    });
    await page.goto(path);
    return page;
  };
}

/** Screens lower in the navigation stack stay in the DOM, so text queries must skip hidden elements. */
export function getVisibleText(scope, text, options = {}) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope, label, text) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function enterPin(page, pin = '1234') {
  const sheet = page.getByRole('dialog', { name: 'Enter the PIN' });
  await fillField(sheet, 'Parent PIN', pin);
  await tapButton(sheet, 'Unlock');
}

export function saveScreenshot(page, name) {
  return page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
}

export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
