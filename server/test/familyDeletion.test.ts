import { DAY_MS } from '@kaurimi/core/rules/duration';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createLinkCode, linkRelative } from '../../test/support/community';
import { dumpDatabaseText } from '../../test/support/databaseText';
import { createFamily, earnCoins, signIn, updateMember } from '../../test/support/families';
import { addConfirmedAdult, deleteFamily, joinWithCode } from '../../test/support/members';
import { uploadPhoto } from '../../test/support/photos';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer({ variables: { LOG_LEVEL: 'silent' } });

test('deleting the family requires the PIN', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(parent.delete('/family')).rejects.toMatchObject({ code: 'pin_required' });
});

test("every member's session ends at once", async () => {
  const { parent, child } = await createFamily(server);
  const adult = await addConfirmedAdult(server, parent);
  await deleteFamily(parent);
  for (const client of [parent, child, adult]) {
    await expect(client.get('/home')).rejects.toMatchObject({ status: 401 });
  }
});

test('an unused invite code is void at once', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const { inviteCode } = await parent.post('/members', { name: 'Mia', role: 'child' });
  await deleteFamily(parent);
  await expect(joinWithCode(server, inviteCode)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('an unused link code is void at once', async () => {
  const { parent, child } = await createFamily(server, { plan: 'premium' });
  const { code } = await createLinkCode(parent, [child]);
  await deleteFamily(parent);
  await expect((await signIn(server)).post('/relative/links', { code })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('a relative sees nothing of the family at once', async () => {
  const { parent, child } = await createFamily(server, { plan: 'premium' });
  const { relative } = await linkRelative(server, parent, [child]);
  await relative.post('/relative/gifts', { memberId: child.id, coins: 25 });
  await deleteFamily(parent);
  expect(await relative.get('/relative/home')).toEqual({ families: [], gifts: [] });
});

test("the owner's account is deleted, whichever parent deletes the family", async () => {
  const { parent: owner } = await createFamily(server, { childNames: [] });
  const secondParent = await addConfirmedAdult(server, owner, { role: 'parent' });
  await deleteFamily(secondParent);
  const users = await server.query('select email from users where email = any($1)', [
    [owner.email, secondParent.email],
  ]);
  expect(users).toEqual([{ email: secondParent.email }]);
});

test('another adult can join a new family before the purge', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const adult = await addConfirmedAdult(server, parent);
  await deleteFamily(parent);
  const newHousehold = await createFamily(server, { childNames: [] });
  const { inviteCode } = await newHousehold.parent.post('/members', { name: 'Ben', role: 'adult' });
  const user = await signIn(server, adult.email);
  await user.post('/session/invite', { inviteCode });
  expect(await user.get('/family')).toMatchObject({ id: newHousehold.family.id });
});

test("the purge leaves another family's records and photos", async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  const { avatarUrl } = await updateMember(parent, child, { avatarPhotoId: (await uploadPhoto(parent)).id });
  await deleteFamily((await createFamily(server)).parent);
  server.clock.advanceBy(DAY_MS);
  await server.runJobs();
  expect((await child.get('/transactions')).items).toHaveLength(2);
  expect((await child.request('GET', avatarUrl)).status).toBe(200);
});

test('a purge that fails on the photos is finished by the next run', async () => {
  const { family, parent } = await createFamily(server);
  const photo = await uploadPhoto(parent);
  await deleteFamily(parent);
  server.clock.advanceBy(DAY_MS);
  const { photoStorage } = server.runtime.services;
  const removeFamily = vi
    .spyOn(photoStorage, 'removeFamily')
    .mockRejectedValue(new Error('Disk unavailable'));
  onTestFinished(() => removeFamily.mockRestore());
  await expect(server.runJobs()).rejects.toThrow('purge-deleted-families');

  removeFamily.mockRestore();
  await server.runJobs();
  await expect(photoStorage.read(family.id, photo.id)).rejects.toMatchObject({ code: 'ENOENT' });
  expect(await dumpDatabaseText(server)).not.toContain(family.id);
});
