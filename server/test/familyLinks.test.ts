import { MAX_LINKS_PER_FAMILY } from '@kaurimi/core/api/familyLinks';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { describe, expect, test } from 'vitest';

import {
  createLinkCode,
  createLinkedFamily,
  createPremiumFamily,
  lapsePremium,
  linkRelative,
} from '../../test/support/community';
import { addMember, createFamily, signIn } from '../../test/support/families';
import { countOutcomes } from '../../test/support/httpClient';
import { uploadPhoto } from '../../test/support/photos';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function createUnusedCode() {
  const clients = await createPremiumFamily(server);
  const link = await createLinkCode(clients.parent, clients.children);
  return {
    ...clients,
    link,
    acceptCode: (client, code = link.code) => client.post('/relative/links', { code }),
  };
}

async function listLinkedMembers(relative) {
  return (await relative.get('/relative/home')).families.flatMap(({ members }) => members);
}

async function setAvatar(member) {
  const { id } = await uploadPhoto(member);
  await server.query('update members set avatar_photo_id = $2 where id = $1', [member.id, id]);
  return id;
}

describe('link codes', () => {
  test('a code typed in lower case with a dash makes a user with no family a relative', async () => {
    const { link, acceptCode } = await createUnusedCode();
    const relative = await signIn(server);
    await acceptCode(relative, ` ${link.code.slice(0, 4)}-${link.code.slice(4)}`.toLowerCase());
    expect(await relative.get('/home')).toMatchObject({ isRelative: true, overview: null });
  });

  test('the parent sees who used the code', async () => {
    const { parent, relative } = await createLinkedFamily(server);
    expect((await parent.get('/family-links')).items).toMatchObject([
      { status: 'active', relativeEmail: relative.email },
    ]);
  });

  test('the list does not repeat an unused code', async () => {
    const { parent } = await createUnusedCode();
    expect((await parent.get('/family-links')).items).toMatchObject([{ status: 'pending', code: null }]);
  });

  test('a code works once, also for concurrent callers', async () => {
    const { acceptCode } = await createUnusedCode();
    const users = [await signIn(server), await signIn(server)];
    expect(await countOutcomes(users.map((user) => acceptCode(user)))).toEqual({ ok: 1, invalid_code: 1 });
  });

  test('a code expires after 7 days', async () => {
    const { parent, acceptCode } = await createUnusedCode();
    server.clock.advanceBy(7 * DAY_MS);
    await expect(acceptCode(await signIn(server))).rejects.toMatchObject({ code: 'invalid_code' });
    expect((await parent.get('/family-links')).items).toMatchObject([{ status: 'expired' }]);
  });

  test('a link code does not sign a device in as a member', async () => {
    const { link, child } = await createUnusedCode();
    await expect(child.post('/auth/join', { inviteCode: link.code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test("a member cannot use their own family's code", async () => {
    const { parent, acceptCode } = await createUnusedCode();
    await expect(acceptCode(parent)).rejects.toMatchObject({ code: 'already_in_family' });
  });

  test("a child's device cannot use a code", async () => {
    const { acceptCode } = await createUnusedCode();
    const { child } = await createFamily(server);
    await expect(acceptCode(child)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a device with no user does not match links that have no user', async () => {
    const { child } = await createUnusedCode();
    expect(await child.get('/relative/home')).toEqual({ families: [], gifts: [] });
  });

  test('a second code from the same family extends the link', async () => {
    const { parent, relative } = await createLinkedFamily(server);
    await linkRelative(server, parent, [await addMember(server, parent, { name: 'Leo' })], relative);
    expect((await relative.get('/relative/home')).families).toMatchObject([
      { members: [{ name: 'Mia' }, { name: 'Leo' }] },
    ]);
  });

  test('a Free family cannot create a code', async () => {
    const { parent, children } = await createFamily(server);
    await expect(createLinkCode(parent, children)).rejects.toMatchObject({ code: 'plan_limit' });
  });

  test("a code cannot name another family's member", async () => {
    const { parent } = await createPremiumFamily(server, { childNames: [] });
    const { children } = await createFamily(server);
    await expect(createLinkCode(parent, children)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the number of links is limited', async () => {
    const { parent, children } = await createPremiumFamily(server);
    await Promise.all(Array.from({ length: MAX_LINKS_PER_FAMILY }, () => createLinkCode(parent, children)));
    await expect(createLinkCode(parent, children)).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('what a relative sees', () => {
  test('only the name, avatar and birthday of linked members', async () => {
    const { parent } = await createPremiumFamily(server);
    const leo = await addMember(server, parent, { name: 'Leo', birthday: '2020-06-15' });
    const { relative } = await linkRelative(server, parent, [leo]);
    expect(await listLinkedMembers(relative)).toEqual([
      { id: leo.id, name: 'Leo', birthday: '2020-06-15', avatarUrl: null, colorIndex: expect.any(Number) },
    ]);
  });

  test.each(['/members', '/transactions'])('%s is refused', async (path) => {
    const { relative } = await createLinkedFamily(server);
    await expect(relative.get(path)).rejects.toMatchObject({ code: 'family_required' });
  });

  test("a linked member's avatar is served", async () => {
    const { child, relative } = await createLinkedFamily(server);
    const photoId = await setAvatar(child);
    const [{ avatarUrl }] = await listLinkedMembers(relative);
    expect(await relative.get(avatarUrl)).toEqual(await child.get(`/photos/${photoId}`));
  });

  test("an unlinked member's avatar is not found", async () => {
    const { parent, relative } = await createLinkedFamily(server);
    const photoId = await setAvatar(parent);
    await expect(relative.get(`/relative/avatars/${photoId}`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a removed member is hidden', async () => {
    const { child, relative } = await createLinkedFamily(server);
    await server.query('update members set removed_at = $2 where id = $1', [child.id, server.clock.now()]);
    expect(await listLinkedMembers(relative)).toEqual([]);
  });
});

describe('ending a link', () => {
  test('a parent ends it, even after Premium lapsed', async () => {
    const { family, parent, relative, link } = await createLinkedFamily(server);
    await lapsePremium(server, family);
    await parent.delete(`/family-links/${link.id}`);
    expect(await listLinkedMembers(relative)).toEqual([]);
  });

  test('a relative ends their own', async () => {
    const { parent, relative, link } = await createLinkedFamily(server);
    await relative.delete(`/relative/links/${link.id}`);
    expect((await parent.get('/family-links')).items).toEqual([]);
  });

  test('it revokes an unused code', async () => {
    const { parent, link, acceptCode } = await createUnusedCode();
    await parent.delete(`/family-links/${link.id}`);
    await expect(acceptCode(await signIn(server))).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test.each(['/family-links', '/relative/links'])(
    "another family's parent cannot end it through %s",
    async (path) => {
      const { link } = await createLinkedFamily(server);
      const { parent: foreignMember } = await createFamily(server, { childNames: [] });
      await expect(foreignMember.delete(`${path}/${link.id}`)).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  test('it ends as soon as the family is marked deleted', async () => {
    const { family, relative } = await createLinkedFamily(server);
    await server.query('update families set deleted_at = $2 where id = $1', [family.id, server.clock.now()]);
    expect(await relative.get('/home')).toMatchObject({ isRelative: false });
  });

  test("it ends with the relative's account", async () => {
    const { parent, relative } = await createLinkedFamily(server);
    await server.query('delete from users where id = $1', [relative.id]);
    expect((await parent.get('/family-links')).items).toEqual([]);
  });
});
