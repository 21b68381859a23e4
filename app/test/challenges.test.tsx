import { randomUUID } from 'node:crypto';

import { challengeEndpoints } from '@kaurimi/core/api/challenges';
import { screen } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, NOW, TODAY } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
let challenges;

function addChallenge(fields = {}) {
  challenges.unshift({
    id: randomUUID(),
    familyId: backend.state.family.id,
    title: 'Tidy week',
    targetCount: 10,
    progress: 0,
    reward: 100,
    endDate: '2027-03-07',
    endsAt: '2027-03-08T00:00:00.000Z',
    status: 'active',
    wonAt: null,
    createdAt: NOW,
    ...fields,
  });
  return challenges[0];
}

beforeEach(() => {
  challenges = [];
  backend = createMemoryBackend();
  backend.state.family.plan = 'premium';
  backend.handle(challengeEndpoints.list, () => buildPage(challenges));
  backend.handle(challengeEndpoints.create, ({ body }) => addChallenge(body));
  backend.handle(challengeEndpoints.delete, ({ params }) => {
    challenges = challenges.filter(({ id }) => id !== params.id);
  });
});

function renderChallenges(member) {
  return renderApp(backend, member, { path: 'challenges' });
}

async function fillChallengeForm(targetCountText = '12') {
  await renderChallenges(backend.parent);
  await pressControl('New challenge');
  await fillField('Title', 'Garden week');
  await fillField('Tasks to finish', targetCountText);
  await fillField('Reward for each child', '৫০');
}

test('a child sees the progress and no parent controls', async () => {
  addChallenge({ progress: 3 });
  await renderChallenges(backend.child);
  expect(await screen.findByRole('progressbar', { name: 'Tidy week' })).toHaveAccessibilityValue({
    now: 30,
    text: '3 of 10 tasks',
  });
  expect(screen.queryByRole('button', { name: /New challenge|Delete/ })).toBeNull();
});

test.each([
  ['7 days left', {}],
  ['Last day', { endDate: TODAY }],
  ['Time ran out', { endDate: '2027-02-28' }],
  ['Won!', { wonAt: NOW }],
])('the status reads "%s"', async (expected, fields) => {
  addChallenge(fields);
  await renderChallenges(backend.child);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a parent starts a challenge', async () => {
  await fillChallengeForm();
  await pressControl('Start challenge');
  expect(await screen.findByText('0 of 12 tasks')).toBeOnTheScreen();
  expect(challenges).toMatchObject([{ title: 'Garden week', reward: 50, endDate: '2027-03-08' }]);
});

test('an invalid target names the cause and sends nothing', async () => {
  await fillChallengeForm('0');
  await pressControl('Start challenge');
  expect(await screen.findByText('It must be at least 1.')).toBeOnTheScreen();
  expect(challenges).toEqual([]);
});

test('a challenge started offline is listed as pending sync', async () => {
  await fillChallengeForm();
  backend.isReachable = false;
  await pressControl('Start challenge');
  expect(await screen.findByRole('heading', { name: 'Garden week' })).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a parent deletes a challenge after confirming', async () => {
  addChallenge();
  await renderChallenges(backend.parent);
  await pressControl('Delete “Tidy week”');
  await pressControl('Delete');
  expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
});

test("a lapsed family's challenges are read-only", async () => {
  Object.assign(backend.state.family, { plan: 'free', premiumLapsedAt: NOW });
  addChallenge();
  await renderChallenges(backend.parent);
  await screen.findByText('0 of 10 tasks');
  expect(screen.queryByRole('button', { name: /New challenge|Delete/ })).toBeNull();
});
