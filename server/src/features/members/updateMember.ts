import type { Updateable } from 'kysely';

import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow, Tables } from '../../db/tables';

/** Writes `changes` and applies them to `member`. Undefined values are skipped. */
export async function updateMember(
  context: FamilyWriteContext,
  member: MemberRow,
  changes: Updateable<Tables['members']>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  const updatedMember = await context.db
    .updateTable('members')
    .set(changes)
    .where('id', '=', member.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  Object.assign(member, updatedMember);
}
