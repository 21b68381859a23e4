import { expect, test } from 'vitest';

import { earnCoins, submitCompletion, unlockPin } from '../../test/support/families';
import { createPremiumFamily } from '../../test/support/leaderboard';
import { runJobsAt } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

const SUNDAY_EVENING = '2027-03-07T18:00:00Z';

async function listDigests(member) {
  return (await member.get('/notifications')).items.filter(({ topic }) => topic === 'leaderboard');
}

async function createActiveFamily(fields = {}) {
  const fixture = await createPremiumFamily(server, fields);
  await earnCoins(fixture.parent, fixture.mia, 10);
  await earnCoins(fixture.parent, fixture.leo, 50);
  return fixture;
}

test("the digest is sent at 18:00 on Sunday in the family's time zone", async () => {
  const { mia } = await createActiveFamily({ timeZone: 'Asia/Kolkata' });
  await runJobsAt(server, '2027-03-07T12:28:00Z');
  expect(await listDigests(mia)).toEqual([]);
  await runJobsAt(server, '2027-03-07T12:30:00Z');
  expect(await listDigests(mia)).toMatchObject([{ text: 'Weekly digest: your family earned 60 coins.' }]);
});

test('a Premium digest lists places and highlights', async () => {
  const { mia } = await createActiveFamily();
  await runJobsAt(server, SUNDAY_EVENING);
  expect((await listDigests(mia))[0].details).toEqual([
    '1. Leo: 50 coins',
    '2. Mia: 10 coins',
    'Mia did 1 task.',
    'Leo earned the most coins: 50.',
  ]);
});

test('a Free digest compares nobody', async () => {
  const { mia } = await createActiveFamily({ plan: 'free' });
  await runJobsAt(server, SUNDAY_EVENING);
  expect((await listDigests(mia))[0].details).toEqual(['Mia did 1 task.', 'Leo did 1 task.']);
});

test('concurrent and repeated job runs e-mail a parent once', async () => {
  const { parent } = await createActiveFamily();
  await Promise.all([runJobsAt(server, SUNDAY_EVENING), server.runJobs()]);
  await runJobsAt(server, '2027-03-08T09:00:00Z');
  const messages = server.inbox.messages.filter(
    ({ to, text }) => to === parent.email && text.includes('1. Leo'),
  );
  expect(messages).toHaveLength(1);
});

test('after downtime, the digest covers the week that it missed', async () => {
  const { mia } = await createActiveFamily();
  await runJobsAt(server, '2027-03-09T09:00:00Z');
  expect(await listDigests(mia)).toMatchObject([{ text: expect.stringContaining('60 coins') }]);
});

test('moving to a later time zone does not repeat the digest', async () => {
  const { parent } = await createActiveFamily();
  await runJobsAt(server, SUNDAY_EVENING);
  await unlockPin(parent);
  await parent.patch('/family', { timeZone: 'America/New_York' });
  await runJobsAt(server, '2027-03-07T23:30:00Z');
  expect(await listDigests(parent)).toHaveLength(1);
});

test('each week gets its own digest', async () => {
  const { mia } = await createActiveFamily();
  await runJobsAt(server, SUNDAY_EVENING);
  await runJobsAt(server, '2027-03-14T18:00:00Z');
  expect(await listDigests(mia)).toMatchObject([
    { text: expect.stringContaining('a quiet week') },
    { text: expect.stringContaining('60 coins') },
  ]);
});

test('a week whose work all waits for approval is not called quiet', async () => {
  const { parent, mia } = await createPremiumFamily(server);
  await submitCompletion(parent, mia);
  await runJobsAt(server, SUNDAY_EVENING);
  expect(await listDigests(parent)).toMatchObject([
    { text: expect.stringContaining('waiting for approval') },
  ]);
});
