import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, expect, test } from 'vitest';

import { dumpDatabaseText } from '../../test/support/databaseText';
import {
  addMember,
  confirmEmail,
  createFamily,
  generateEmail,
  getViewer,
  signIn,
} from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
let anonymous;
beforeEach(() => {
  anonymous = createHttpClient(server.url);
});

async function requestCode(email = generateEmail()) {
  await anonymous.post('/auth/code', { email });
  return { email, code: server.inbox.getLatestCode(email) };
}

async function createInvite() {
  const { parent } = await createFamily(server, { childNames: [] });
  return parent.post('/members', { name: 'Mia', role: 'child' }, { 'idempotency-key': 'add-mia' });
}

test('a sign-in code works once', async () => {
  const body = await requestCode();
  await anonymous.post('/auth/verify', body);
  await expect(anonymous.post('/auth/verify', body)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('a sign-in code expires after 10 minutes', async () => {
  const body = await requestCode();
  server.clock.advanceBy(10 * MINUTE_MS);
  await expect(anonymous.post('/auth/verify', body)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('5 parallel wrong guesses invalidate a sign-in code', async () => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(
    Array.from({ length: 5 }, () => anonymous.request('POST', '/auth/verify', { email, code: wrongCode })),
  );
  await expect(anonymous.post('/auth/verify', { email, code })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('an e-mail address receives at most 8 codes an hour', async () => {
  const email = generateEmail();
  for (let sendCount = 0; sendCount < 8; sendCount += 1) await requestCode(email);
  await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  server.clock.advanceBy(HOUR_MS);
  await expect(requestCode(email)).resolves.toMatchObject({ email });
});

test('the sign-in e-mail follows Accept-Language', async () => {
  await anonymous.post('/auth/code', { email: generateEmail() }, { 'accept-language': 'fr-CA,fr;q=0.9' });
  expect(server.inbox.messages.at(-1).subject).toBe('Votre code de connexion Kaurimi');
});

test('signing in again opens the same member', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  expect(await getViewer(await signIn(server, parent.email))).toMatchObject({ id: parent.id });
});

test('an invite code used by two devices at once signs in one', async () => {
  const { inviteCode } = await createInvite();
  const responses = await Promise.all(
    [1, 2].map(() => anonymous.request('POST', '/auth/join', { inviteCode })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('an invite code expires after 7 days', async () => {
  const { inviteCode } = await createInvite();
  server.clock.advanceBy(7 * DAY_MS);
  await expect(anonymous.post('/auth/join', { inviteCode })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('a signed-in user who accepts an invite becomes that member', async () => {
  const { id, inviteCode } = await createInvite();
  const user = await signIn(server);
  await user.post('/session/invite', { inviteCode });
  expect(await getViewer(user)).toMatchObject({ id });
});

test('an adult who confirmed an e-mail address can sign in with it', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addMember(server, parent, { name: 'Ben', role: 'adult' });
  const email = await confirmEmail(server, adult);
  expect(await getViewer(await signIn(server, email))).toMatchObject({ id: adult.id });
});

test('a session that is used stays signed in beyond 180 days', async () => {
  const user = await signIn(server);
  server.clock.advanceBy(179 * DAY_MS);
  await user.get('/home');
  server.clock.advanceBy(179 * DAY_MS);
  expect(await user.get('/home')).toMatchObject({ user: { email: user.email } });
});

test('a session expires after 180 unused days', async () => {
  const user = await signIn(server);
  server.clock.advanceBy(180 * DAY_MS + MINUTE_MS);
  await expect(user.get('/home')).rejects.toMatchObject({ status: 401 });
});

test('no table holds a code or a token in clear text', async () => {
  const { inviteCode } = await createInvite();
  const { token } = await anonymous.post('/auth/join', { inviteCode }, { 'idempotency-key': 'join' });
  const { code } = await requestCode();
  const databaseText = await dumpDatabaseText(server);
  expect(databaseText).toContain('The Okafors');
  expect(
    [inviteCode, token, `"${code}"`, '"1234"'].filter((secret) => databaseText.includes(secret)),
  ).toEqual([]);
});
