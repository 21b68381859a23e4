import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addMilliseconds, DAY_MS } from '@kaurimi/core/rules/duration';
import { INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';

import { lockFamilyState } from '../../context/familyState';
import type { TransactionContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { generateInviteCode, hashInviteCode } from '../../security/secrets';

/** Replaces the member's previous code. Only its hash is stored. */
export async function issueInviteCode(context: TransactionContext, memberId: string): Promise<string> {
  const code = generateInviteCode();
  const record = {
    codeHash: await hashInviteCode(code),
    expiresAt: addMilliseconds(context.now, INVITE_LIFETIME_DAYS * DAY_MS).toISOString(),
  };
  await context.db
    .insertInto('invites')
    .values({ memberId, ...record })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(record))
    .execute();
  return code;
}

/** Deletes the invite and returns its member, with the member's family locked. */
export async function consumeInviteCode(context: TransactionContext, code: string): Promise<MemberRow> {
  const codeHash = await hashInviteCode(code);
  const invite = await context.db
    .selectFrom('invites')
    .innerJoin('members', 'members.id', 'invites.memberId')
    .select('members.familyId')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', context.nowIso)
    .executeTakeFirst();
  if (!invite) throw new RefusalError(refusals.invalidInviteCode);

  const { members } = await lockFamilyState(context, invite.familyId);
  const deletedInvite = await context.db
    .deleteFrom('invites')
    .where('codeHash', '=', codeHash)
    .returning('memberId')
    .executeTakeFirst();
  const member = members.find(({ id }) => id === deletedInvite?.memberId);
  if (!member) throw new RefusalError(refusals.invalidInviteCode);
  return member;
}
