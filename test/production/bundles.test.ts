import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

const DEVELOPMENT_MARKERS = ['test-logins', 'Test logins', 'stand-in'];

function readBundles(directory) {
  const directoryUrl = new URL(`../../${directory}/`, import.meta.url);
  const fileNames = readdirSync(directoryUrl).filter((name) => /\.(js|hbc)$/.test(name));
  return fileNames.map((name) => readFileSync(new URL(name, directoryUrl), 'latin1')).join('');
}

test.each([
  'server/dist',
  'app/dist/web/_expo/static/js/web',
  'app/dist/native/_expo/static/js/ios',
  'app/dist/native/_expo/static/js/android',
])('%s holds no stand-in or test login', (directory) => {
  const code = readBundles(directory);
  expect(code.includes('/requests/:id/approve')).toBe(true);
  expect(DEVELOPMENT_MARKERS.filter((marker) => code.includes(marker))).toEqual([]);
});

test('the development bundle holds every marker, so the check above can fail', () => {
  const code = readBundles('dev/dist/web/_expo/static/js/web');
  expect(DEVELOPMENT_MARKERS.filter((marker) => code.includes(marker))).toEqual(DEVELOPMENT_MARKERS);
});
