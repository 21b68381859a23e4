import type { Updateable } from 'kysely';

import type { FamilyWriteContext } from '../../context/types';
import type { Tables } from '../../db/tables';

/** Writes `changes` and applies them to `context.family`. Undefined values are skipped. */
export async function updateFamily(
  context: FamilyWriteContext,
  changes: Updateable<Tables['families']>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  const updatedFamily = await context.db
    .updateTable('families')
    .set(changes)
    .where('id', '=', context.family.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  Object.assign(context.family, updatedFamily);
}
