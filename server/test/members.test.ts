import { describe, expect, test } from 'vitest';

import { lapsePremium, linkRelative } from '../../test/support/community';
import {
  addMember,
  createFamily,
  getViewer,
  submitCompletion,
  unlockPin,
  updateMember,
} from '../../test/support/families';
import { countOutcomes } from '../../test/support/httpClient';
import { addConfirmedAdult, joinWithCode, setParentRights } from '../../test/support/members';
import { uploadPhoto } from '../../test/support/photos';
import { setUpTestServer, startSecondInstance } from '../../test/support/testServer';

const server = setUpTestServer();
const THREE_CHILDREN = ['Mia', 'Leo', 'Ivy'];
const FOUR_CHILDREN = [...THREE_CHILDREN, 'Sam'];
const NEW_CHILD = { name: 'Zed', role: 'child' };

describe('adding a member', () => {
  test('a new member saves 20% at 0% monthly, unlocked, with no limit and no cap', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    expect(await parent.post('/members', NEW_CHILD)).toMatchObject({
      savePercent: 20,
      interestRatePct: 0,
      interestPeriod: 'monthly',
      savingsLocked: false,
      dailySpendLimit: null,
      transferCap: null,
    });
  });

  test('names in any script are separate members, each as typed', async () => {
    const childNames = ['Zoé', 'Zoe', 'आरव', 'মিতা'];
    const { parent } = await createFamily(server, { childNames });
    expect((await parent.get('/members')).items.map(({ name }) => name)).toEqual(['Ada', ...childNames]);
  });

  test('adding a parent requires the PIN', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await expect(parent.post('/members', { name: 'Ben', role: 'parent' })).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('a child cannot add a member', async () => {
    const { child } = await createFamily(server);
    await expect(child.post('/members', NEW_CHILD)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a birthday in the future is refused', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await expect(parent.post('/members', { ...NEW_CHILD, birthday: '2027-03-02' })).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining('future'),
    });
  });

  test("a child's member list has no balance of anyone else", async () => {
    const { child } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
    const { items } = await child.get('/members');
    expect(items.filter((member) => 'spendable' in member).map(({ name }) => name)).toEqual(['Mia']);
  });
});

describe('the member limit', () => {
  test('Free refuses a sixth member', async () => {
    const { parent } = await createFamily(server, { childNames: FOUR_CHILDREN });
    await expect(parent.post('/members', NEW_CHILD)).rejects.toMatchObject({ code: 'plan_limit' });
  });

  test('two parents who add a fifth member at once, on two servers, add one', async () => {
    const { parent } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
    const secondServer = await startSecondInstance(server);
    const secondParent = await addMember(secondServer, parent, { name: 'Ben', role: 'parent' });
    const calls = [parent, secondParent].map((client) => client.post('/members', NEW_CHILD));
    expect(await countOutcomes(calls)).toEqual({ ok: 1, plan_limit: 1 });
  });

  test('a lapsed family keeps its sixth member', async () => {
    const { family, children } = await createFamily(server, {
      plan: 'premium',
      childNames: [...FOUR_CHILDREN, 'Zed'],
    });
    await lapsePremium(server, family);
    expect((await children.at(-1).get('/members')).items).toHaveLength(6);
  });

  test('a relative does not count as a member', async () => {
    const { family, parent, child } = await createFamily(server, {
      plan: 'premium',
      childNames: THREE_CHILDREN,
    });
    await linkRelative(server, parent, [child]);
    await lapsePremium(server, family);
    expect(await parent.post('/members', NEW_CHILD)).toMatchObject(NEW_CHILD);
  });
});

describe('avatars', () => {
  test('an avatar outlives the expiry of unattached uploads', async () => {
    const { parent, child } = await createFamily(server);
    const photo = await uploadPhoto(parent);
    const { avatarUrl } = await parent.post('/members', { ...NEW_CHILD, avatarPhotoId: photo.id });
    server.clock.setTime('2027-04-15T10:00:00Z');
    await server.runJobs();
    expect((await child.request('GET', avatarUrl)).status).toBe(200);
  });

  test('a replaced avatar is no longer served', async () => {
    const { parent, child } = await createFamily(server);
    const firstPhoto = await uploadPhoto(parent);
    await updateMember(parent, child, { avatarPhotoId: firstPhoto.id });
    await updateMember(parent, child, { avatarPhotoId: (await uploadPhoto(parent)).id });
    await expect(parent.get(firstPhoto.url)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a rename keeps the avatar', async () => {
    const { parent, child } = await createFamily(server);
    const photo = await uploadPhoto(parent);
    await updateMember(parent, child, { avatarPhotoId: photo.id });
    expect(await updateMember(parent, child, { name: 'Amelia' })).toMatchObject({
      name: 'Amelia',
      avatarUrl: photo.url,
    });
  });

  test("another family's photo is refused as an avatar", async () => {
    const { parent, child } = await createFamily(server);
    const foreignPhoto = await uploadPhoto((await createFamily(server, { childNames: [] })).parent);
    await expect(updateMember(parent, child, { avatarPhotoId: foreignPhoto.id })).rejects.toMatchObject({
      code: 'photo_unavailable',
    });
  });
});

describe('invite codes and devices', () => {
  test('a new invite code signs in a second device', async () => {
    const { parent, child } = await createFamily(server);
    const { inviteCode } = await parent.post(`/members/${child.id}/invite`);
    await joinWithCode(server, inviteCode, 'android');
    expect((await parent.get(`/members/${child.id}/sessions`)).items).toMatchObject([
      { platform: 'android', isCurrent: false },
      { platform: 'other', isCurrent: false },
    ]);
  });

  test('a new invite code voids the previous one', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    const member = await parent.post('/members', NEW_CHILD);
    await parent.post(`/members/${member.id}/invite`);
    await expect(joinWithCode(server, member.inviteCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('an invite code for a member with parent rights requires the PIN', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    await expect(parent.post(`/members/${parent.id}/invite`)).rejects.toMatchObject({ code: 'pin_required' });
  });

  test('signing a device out ends that session only', async () => {
    const { parent, child } = await createFamily(server);
    const tablet = await joinWithCode(server, (await parent.post(`/members/${child.id}/invite`)).inviteCode);
    const [tabletSession] = (await parent.get(`/members/${child.id}/sessions`)).items;
    await parent.delete(`/members/${child.id}/sessions/${tabletSession.id}`);
    await expect(tablet.get('/home')).rejects.toMatchObject({ status: 401 });
    expect(await getViewer(child)).toMatchObject({ id: child.id });
  });

  test("signing a parent's device out requires the PIN", async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    const [session] = (await parent.get(`/members/${parent.id}/sessions`)).items;
    await expect(parent.delete(`/members/${parent.id}/sessions/${session.id}`)).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('a session cannot be signed out through another member', async () => {
    const { parent, child } = await createFamily(server);
    const [session] = (await parent.get(`/members/${parent.id}/sessions`)).items;
    await expect(parent.delete(`/members/${child.id}/sessions/${session.id}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('parent rights', () => {
  async function createCouple() {
    const { parent } = await createFamily(server, { childNames: [] });
    return { parent, adult: await addConfirmedAdult(server, parent) };
  }

  test('granting them requires the PIN', async () => {
    const { parent, adult } = await createCouple();
    await expect(
      parent.put(`/members/${adult.id}/parent-rights`, { hasParentRights: true }),
    ).rejects.toMatchObject({ code: 'pin_required' });
  });

  test("an adult who has them approves a parent's work", async () => {
    const { parent, adult } = await createCouple();
    await setParentRights(parent, adult, true);
    const request = await submitCompletion(adult, parent);
    expect(await adult.post(`/requests/${request.id}/approve`)).toMatchObject({ status: 'approved' });
  });

  test('granting them voids an invite code that was issued without the PIN', async () => {
    const { parent } = await createFamily(server, { childNames: [] });
    const adult = await parent.post('/members', { name: 'Ben', role: 'adult' });
    await setParentRights(parent, adult, true);
    await expect(joinWithCode(server, adult.inviteCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('a child cannot hold them', async () => {
    const { parent, child } = await createFamily(server);
    await expect(setParentRights(parent, child, true)).rejects.toMatchObject({ code: 'adult_required' });
  });

  test('revoking them closes parent routes at once', async () => {
    const { parent, adult } = await createCouple();
    await setParentRights(parent, adult, true);
    await unlockPin(adult);
    await setParentRights(parent, adult, false);
    await expect(adult.patch('/family', { coinRate: 1 })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('revoking them turns off the automatic approvals that the adult set', async () => {
    const { parent, adult } = await createCouple();
    await setParentRights(parent, adult, true);
    await adult.post('/tasks', { title: 'Water plants', reward: 5, autoApprove: true });
    await setParentRights(parent, adult, false);
    expect((await parent.get('/tasks')).items).toMatchObject([{ autoApprove: false }]);
  });
});
