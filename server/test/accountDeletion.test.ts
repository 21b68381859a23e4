import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { linkRelative } from '../../test/support/community';
import { dumpDatabaseText } from '../../test/support/databaseText';
import {
  createFamily,
  createTask,
  earnCoins,
  getViewer,
  giveCoins,
  signIn,
  unlockPin,
  updateMember,
} from '../../test/support/families';
import { countOutcomes } from '../../test/support/httpClient';
import { addConfirmedAdult, joinWithCode, removeMember } from '../../test/support/members';
import { uploadPhoto } from '../../test/support/photos';
import { listLedgerRows, sendCoins } from '../../test/support/spending';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

function createIdempotencyHeaders() {
  return { 'idempotency-key': randomUUID() };
}

async function listStoredTexts(texts) {
  const databaseText = await dumpDatabaseText(server);
  return texts.filter((text) => databaseText.includes(text));
}

test('a deleted account is signed out on every device', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  await phone.delete('/account');
  await expect(tablet.get('/home')).rejects.toMatchObject({ status: 401 });
});

test("no table keeps a deleted member's e-mail address, birthday, or present or former name", async () => {
  const { parent, child } = await createFamily(server);
  const adult = await addConfirmedAdult(server, parent, { name: 'Bartholomew', birthday: '1984-05-17' });
  await giveCoins(parent, adult, 50);
  await sendCoins(adult, child, 10);
  await parent.patch(`/members/${adult.id}`, { name: 'বার্থো' }, createIdempotencyHeaders());
  await sendCoins(adult, child, 10);
  await adult.post('/auth/code', { email: adult.email });
  const personalTexts = [adult.email, '1984-05-17', 'Bartholomew', 'বার্থো'];
  expect(await listStoredTexts(personalTexts)).toEqual(personalTexts);

  await adult.delete('/account');
  expect(await listStoredTexts(personalTexts)).toEqual([]);
});

test('a name that contains quotes and a backslash is replaced in notifications', async () => {
  const { parent, child } = await createFamily(server);
  const adult = await addConfirmedAdult(server, parent, { name: 'Quentin "Q" \\o/' });
  await giveCoins(parent, adult, 50);
  await sendCoins(adult, child, 10);
  await adult.delete('/account');
  expect(await listStoredTexts(['Quentin'])).toEqual([]);
});

test('a family that removed the user earlier loses their name too', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent, { name: 'Cornelius' });
  await removeMember(parent, adult);
  await (await signIn(server, adult.email)).delete('/account');
  expect(await listStoredTexts(['Cornelius'])).toEqual([]);
});

test("no table keeps a deleted relative's name, even after their link ended", async () => {
  const { parent, child } = await createFamily(server, { plan: 'premium' });
  const link = await parent.post('/family-links', { relativeName: 'Aunt Philippa', memberIds: [child.id] });
  const relative = await signIn(server);
  await relative.post('/relative/links', { code: link.code });
  const gift = await relative.post('/relative/gifts', { memberId: child.id, coins: 25 });
  await parent.post(`/requests/${gift.id}/approve`, {}, createIdempotencyHeaders());
  await parent.delete(`/family-links/${link.id}`);
  await relative.delete('/account');
  expect(await listStoredTexts(['Philippa', relative.email])).toEqual([]);
});

test("a deleted account's avatar file is removed", async () => {
  const { family, parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  const photo = await uploadPhoto(parent);
  await updateMember(parent, adult, { avatarPhotoId: photo.id });
  await adult.delete('/account');
  await server.runJobs();
  await expect(server.runtime.services.photoStorage.read(family.id, photo.id)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test("a deleted account's task photo is no longer served", async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  const photo = await uploadPhoto(adult);
  await adult.post(`/tasks/${(await createTask(parent)).id}/done`, { photoId: photo.id });
  await adult.delete('/account');
  await expect(parent.get(photo.url)).rejects.toMatchObject({ code: 'not_found' });
});

test("the photo of a deleted account's redeemed goal is no longer served", async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  await giveCoins(parent, adult, 10);
  const photo = await uploadPhoto(adult);
  const goal = await adult.post('/goals', { title: 'Book', target: 10, photoId: photo.id });
  await adult.post(`/goals/${goal.id}/deposit`, { coins: 10, from: 'spendable' });
  await parent.post(`/requests/${(await adult.post(`/goals/${goal.id}/redeem`)).id}/approve`);
  await adult.delete('/account');
  await expect(parent.get(photo.url)).rejects.toMatchObject({ code: 'not_found' });
});

test("a child's avatar outlives the account of the parent who uploaded it", async () => {
  const { parent, child } = await createFamily(server);
  await addConfirmedAdult(server, parent, { role: 'parent' });
  const photo = await uploadPhoto(parent);
  await updateMember(parent, child, { avatarPhotoId: photo.id });
  await parent.delete('/account');
  expect((await child.request('GET', photo.url)).status).toBe(200);
});

test("a weekly digest loses a deleted account's name", async () => {
  const { parent } = await createFamily(server, { plan: 'premium', childNames: [] });
  const adult = await addConfirmedAdult(server, parent, { name: 'Leopold' });
  await earnCoins(parent, adult, 50);
  server.clock.setTime('2027-03-07T18:00:00Z');
  await server.runJobs();
  const listDigests = () =>
    server.query(`select id from notifications where detail_lines::text like '%Leopold%'`);
  expect(await listDigests()).not.toEqual([]);

  await adult.delete('/account');
  expect(await listDigests()).toEqual([]);
});

test('coins that a deleted account sent stay with their recipient', async () => {
  const { parent, child } = await createFamily(server);
  const adult = await addConfirmedAdult(server, parent);
  await giveCoins(parent, adult, 50);
  await sendCoins(adult, child, 10);
  await adult.delete('/account');
  expect(await listLedgerRows(server, child, 'transfer')).toMatchObject([
    { coins: 10, counterpartyName: 'Deleted account' },
  ]);
});

test('a retried write whose stored reply named the deleted account is not applied twice', async () => {
  const { parent, child } = await createFamily(server);
  const adult = await addConfirmedAdult(server, parent, { name: child.name });
  const headers = createIdempotencyHeaders();
  await giveCoins(parent, child, 50);
  await child.post('/savings/deposit', { coins: 10 }, headers);
  await adult.delete('/account');
  await child.post('/savings/deposit', { coins: 10 }, headers);
  expect(await getViewer(child)).toMatchObject({ spendable: 40, savings: 10 });
});

test('the ledger rejects a change of coins together with the name', async () => {
  const { parent, child } = await createFamily(server);
  await giveCoins(parent, child, 50);
  await expect(
    server.query(`update transactions set counterparty_name = 'Eve', coins = 51 where member_id = $1`, [
      child.id,
    ]),
  ).rejects.toThrow('append-only');
});

test("an adult's deletion cancels a gift that waits for them", async () => {
  const { parent } = await createFamily(server, { plan: 'premium', childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  const { relative } = await linkRelative(server, parent, [adult]);
  await relative.post('/relative/gifts', { memberId: adult.id, coins: 25 });
  await adult.delete('/account');
  expect((await parent.get('/requests')).items).toMatchObject([{ type: 'gift', status: 'cancelled' }]);
});

test("a parent's deletion requires the PIN", async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const secondParent = await addConfirmedAdult(server, parent, { role: 'parent' });
  await expect(secondParent.delete('/account')).rejects.toMatchObject({ code: 'pin_required' });
});

test('the only parent cannot delete their account and leave the family behind', async () => {
  const { parent } = await createFamily(server);
  await unlockPin(parent);
  await expect(parent.delete('/account')).rejects.toMatchObject({ code: 'last_parent' });
});

test('of two parents who delete their accounts at once, one stays', async () => {
  const { parent } = await createFamily(server);
  const parents = [parent, await addConfirmedAdult(server, parent, { role: 'parent' })];
  await Promise.all(parents.map(unlockPin));
  expect(await countOutcomes(parents.map((client) => client.delete('/account')))).toEqual({
    ok: 1,
    last_parent: 1,
  });
});

test("a device that joined by invite code cannot delete the member's account", async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  const device = await joinWithCode(server, (await parent.post(`/members/${adult.id}/invite`)).inviteCode);
  await expect(device.delete('/account')).rejects.toMatchObject({ code: 'email_required' });
});

test('a child who deletes their account stays a member, with their name and coins', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const member = await parent.post('/members', { name: 'Mia', role: 'child' });
  await giveCoins(parent, member, 30);
  const user = await signIn(server);
  await user.post('/session/invite', { inviteCode: member.inviteCode });
  await user.delete('/account');
  expect((await parent.get('/members')).items.at(-1)).toMatchObject({
    name: 'Mia',
    userId: null,
    spendable: 30,
  });
});
