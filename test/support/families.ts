import { randomUUID } from 'node:crypto';

import { createHttpClient } from './httpClient';

export const TEST_PIN = '1234';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an HTTP client for a user who signed in with the mailed code. */
export async function signIn(server, email = generateEmail()) {
  const anonymous = createHttpClient(server.url);
  await anonymous.post('/auth/code', { email });
  const { token, ownerId } = await anonymous.post('/auth/verify', {
    email,
    code: server.inbox.getLatestCode(email),
  });
  return { ...createHttpClient(server.url, token), id: ownerId, email };
}

export function unlockPin(parent) {
  return parent.post('/family/unlock', { pin: TEST_PIN });
}

/** Adds a member and returns an HTTP client, with `id` and `name`, for a device that joined as them. */
export async function addMember(server, parent, fields) {
  if (fields.role === 'parent') await unlockPin(parent);
  const { id, name, inviteCode } = await parent.post('/members', { role: 'child', ...fields });
  const { token } = await createHttpClient(server.url).post('/auth/join', { inviteCode });
  return { ...createHttpClient(server.url, token), id, name };
}

/** An adult who joined by code must do this before the app shows Home. Returns the address. */
export async function confirmEmail(server, adult, email = generateEmail()) {
  await adult.post('/auth/code', { email });
  await adult.post('/session/email', { email, code: server.inbox.getLatestCode(email) });
  return email;
}

/** `parent` and each of `children` is an HTTP client with the member's `id` and `name`. */
export async function createFamily(server, { childNames = ['Mia'], plan = undefined, ...fields } = {}) {
  const user = await signIn(server);
  const family = await user.post('/family', {
    name: 'The Okafors',
    parentName: 'Ada',
    currencyCode: 'USD',
    coinRate: 10,
    language: 'en',
    timeZone: 'UTC',
    pin: TEST_PIN,
    ...fields,
  });
  if (plan) await server.query('update families set plan = $2 where id = $1', [family.id, plan]);
  const { id, name } = await getViewer(user);
  const parent = { ...user, id, name };
  const children = [];
  for (const childName of childNames) children.push(await addMember(server, parent, { name: childName }));
  return { family, parent, children, child: children[0] };
}

/** Returns the caller's own Member, with balances. */
export async function getViewer(client) {
  return (await client.get('/home')).overview.viewer;
}

export async function updateFamily(parent, changes) {
  await unlockPin(parent);
  return parent.patch('/family', changes);
}

export async function updateMember(parent, member, changes) {
  await unlockPin(parent);
  return parent.patch(`/members/${member.id}`, changes);
}

export async function createTask(parent, fields = {}) {
  return (await parent.post('/tasks', { title: 'Feed the cat', reward: 50, ...fields })).items[0];
}

/** Creates a task for `earner` and marks it done. Returns the pending request. */
export async function submitCompletion(parent, earner, fields = {}) {
  const task = await createTask(parent, { assigneeId: earner.id, ...fields });
  return earner.post(`/tasks/${task.id}/done`);
}

/** Pays `reward` through an approved task, so it is split and counts as earned. Returns the request. */
export async function earnCoins(parent, earner, reward, fields = {}) {
  const request = await submitCompletion(parent, earner, { reward, ...fields });
  return parent.post(`/requests/${request.id}/approve`);
}

/** Credits spendable with exactly `coins`, through a bonus. Leaves the parent's PIN unlocked. */
export async function giveCoins(parent, member, coins) {
  await unlockPin(parent);
  return parent.post(`/members/${member.id}/adjustments`, { coins, note: 'Birthday' });
}
