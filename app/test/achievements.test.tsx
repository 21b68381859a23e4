import { refusals } from '@kaurimi/core/api/refusals';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { screen } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, NOW } from './support/records';
import { pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  setBadgeCodes([]);
});

function setBadgeCodes(codes) {
  const badges = codes.map((code) => ({ id: code, memberId: backend.child.id, code, earnedAt: NOW }));
  backend.handle(rewardEndpoints.listBadges, () => buildPage(badges));
}

function renderAchievements(query = '') {
  return renderApp(backend, backend.child, { path: `achievements${query}` });
}

test.each([
  [2, 299, '1 more coin to become a Bright Fish'],
  [6, 3000, 'That’s the top rank!'],
])('rank %i with %i coins earned shows "%s"', async (rank, lifetimeEarned, expectedText) => {
  Object.assign(backend.child, { rank, lifetimeEarned });
  await renderAchievements();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a streak badge stays after the streak has ended', async () => {
  setBadgeCodes(['streak_3']);
  await renderAchievements();
  expect(await screen.findByRole('img', { name: '3 days in a row, Earned Mar 1' })).toBeOnTheScreen();
});

test('badges that failed to load can be retried', async () => {
  backend.refuse(rewardEndpoints.listBadges, refusals.internalError);
  await renderAchievements();
  await screen.findByText('This didn’t load');
  setBadgeCodes([]);
  await pressControl('Try again');
  expect(await screen.findByText('The six ranks')).toBeOnTheScreen();
});

test("a child cannot open another member's achievements", async () => {
  await renderAchievements(`?memberId=${backend.parent.id}`);
  expect(await screen.findByText('These achievements aren’t available')).toBeOnTheScreen();
});
