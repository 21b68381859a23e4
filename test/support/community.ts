import { createFamily, signIn } from './families';
import { setPlan } from './leaderboard';

export function createPremiumFamily(server, fields = {}) {
  return createFamily(server, { plan: 'premium', ...fields });
}

export function lapsePremium(server, family) {
  return setPlan(server, family, 'free');
}

/** Links `relative`, or a new user with no family, to `members`. */
export async function linkRelative(server, parent, members, relative = undefined) {
  const link = await createLinkCode(parent, members);
  relative ??= await signIn(server);
  await relative.post('/relative/links', { code: link.code });
  return { link, relative };
}

export function createLinkCode(parent, members) {
  return parent.post('/family-links', { relativeName: 'Grandma', memberIds: members.map(({ id }) => id) });
}

/** The default end date is the Sunday after TEST_START_TIME. */
export function createChallenge(parent, fields = {}) {
  return parent.post('/challenges', {
    title: 'Spring clean',
    targetCount: 2,
    reward: 100,
    endDate: '2027-03-07',
    ...fields,
  });
}

/** A Premium family whose children are linked to a relative with no family. */
export async function createLinkedFamily(server, fields = {}) {
  const clients = await createPremiumFamily(server, fields);
  return { ...clients, ...(await linkRelative(server, clients.parent, clients.children)) };
}

/** The returned gift's `id` is the id of its pending request. */
export function sendGift(relative, member, fields = {}, headers = {}) {
  return relative.post('/relative/gifts', { memberId: member.id, coins: 25, ...fields }, headers);
}
