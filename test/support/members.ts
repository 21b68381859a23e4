import { addMember, confirmEmail, unlockPin } from './families';
import { createHttpClient } from './httpClient';

/** Adds an adult who joined by code and confirmed `email`. */
export async function addConfirmedAdult(server, parent, fields = {}) {
  const adult = await addMember(server, parent, { name: 'Benedict', role: 'adult', ...fields });
  return { ...adult, email: await confirmEmail(server, adult) };
}

export async function setParentRights(parent, member, hasParentRights) {
  await unlockPin(parent);
  return parent.put(`/members/${member.id}/parent-rights`, { hasParentRights });
}

export async function removeMember(parent, member) {
  await unlockPin(parent);
  return parent.delete(`/members/${member.id}`);
}

export async function deleteFamily(parent) {
  await unlockPin(parent);
  return parent.delete('/family');
}

export async function joinWithCode(server, inviteCode, platform = undefined) {
  const { token } = await createHttpClient(server.url).post('/auth/join', { inviteCode, platform });
  return createHttpClient(server.url, token);
}
