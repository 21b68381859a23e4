import { expect, onTestFinished, test } from 'vitest';

import { createFamily, createTask, generateEmail } from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { setUpTestServer, startSecondInstance } from '../../test/support/testServer';
import { createContext } from '../src/context/transaction';
import { SENT_MAIL_LIMIT, WRONG_CODE_LIMIT } from '../src/security/addressLimits';
import { consumeRateLimit } from '../src/security/rateLimits';

const server = setUpTestServer();

async function leaveOneHit(limit) {
  await server.query('delete from rate_limits');
  onTestFinished(() => server.query('delete from rate_limits'));
  for (let hitCount = 1; hitCount < limit.maxHits; hitCount += 1) {
    await consumeRateLimit(createContext(server.runtime), limit, '127.0.0.1');
  }
}

function guessInviteCode(instance, headers = {}) {
  return createHttpClient(instance.url).request('POST', '/auth/join', { inviteCode: 'AAAAAAAA' }, headers);
}

test('parallel wrong codes from one address share a limit across server instances', async () => {
  const secondInstance = await startSecondInstance(server);
  await leaveOneHit(WRONG_CODE_LIMIT);
  const responses = await Promise.all(
    [server, secondInstance, server].map((instance) => guessInviteCode(instance)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([400, 429, 429]);
});

test('correct codes do not count toward the address limit', async () => {
  await leaveOneHit(WRONG_CODE_LIMIT);
  const { children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  expect(children).toHaveLength(2);
});

test.each([
  ['ignored by default', {}, 429],
  ['used behind a declared proxy', { TLS_PROXY_ADDRESSES: '127.0.0.1' }, 400],
])('X-Forwarded-For is %s', async (_description, variables, expectedStatus) => {
  const instance = await startSecondInstance(server, { variables });
  await leaveOneHit(WRONG_CODE_LIMIT);
  await guessInviteCode(instance);
  expect(await guessInviteCode(instance, { 'x-forwarded-for': '127.0.0.2' })).toMatchObject({
    status: expectedStatus,
  });
});

test('mail sent for one network address is capped', async () => {
  await leaveOneHit(SENT_MAIL_LIMIT);
  const anonymous = createHttpClient(server.url);
  await anonymous.post('/auth/code', { email: generateEmail() });
  await expect(anonymous.post('/auth/code', { email: generateEmail() })).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('a device can send 600 calls in a row', async () => {
  const { child } = await createFamily(server);
  const statuses = new Set();
  for (let callCount = 0; callCount < 600; callCount += 1)
    statuses.add((await child.request('GET', '/family')).status);
  expect([...statuses]).toEqual([200]);
});

test('a session over the request limit is refused, and another session is not', async () => {
  const { parent, child } = await createFamily(server);
  const { url } = await startSecondInstance(server, { variables: { REQUESTS_PER_MINUTE: '1' } });
  await createHttpClient(url, child.token).get('/family');
  await expect(createHttpClient(url, child.token).get('/home')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
  expect(await createHttpClient(url, parent.token).get('/family')).toMatchObject({ name: 'The Okafors' });
});

test('a JSON body over 128 KB is refused', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(createTask(parent, { title: 'x'.repeat(140_000) })).rejects.toMatchObject({
    status: 413,
    code: 'payload_too_large',
  });
});

test('a refusal of invalid input names the field and the limit', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(createTask(parent, { title: 'x'.repeat(81) })).rejects.toThrow(
    'title: Use at most 80 characters.',
  );
});

test('a stalled family gets 429 past 100 waiting writes, and holds up no other family', async () => {
  const [stalled, other] = [await createFamily(server), await createFamily(server)];
  const lockHolder = await server.runtime.pool.connect();
  await lockHolder.query('begin');
  await lockHolder.query('select from families where id = $1 for update', [stalled.family.id]);
  const stalledWrites = Array.from({ length: 110 }, () =>
    stalled.parent.request('POST', '/tasks', { title: 'Dust', reward: 1 }),
  );
  try {
    expect(await Promise.race(stalledWrites)).toMatchObject({ status: 429, body: { code: 'family_busy' } });
    expect(await createTask(other.parent)).toMatchObject({ status: 'open' });
  } finally {
    await lockHolder.query('rollback');
    lockHolder.release();
    await Promise.all(stalledWrites);
  }
});
