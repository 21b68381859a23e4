import { type RawBuilder, sql } from 'kysely';

import type { TransactionContext } from '../../context/types';
import type { UserAliasTable } from './tables';

/** Replaces each object value that equals `name`, at any depth. jsonb prints a value after `: `. */
function buildJsonReplacement(column: string, name: string, replacementName: string): RawBuilder<unknown> {
  const [searchText, replacementText] = [name, replacementName].map((value) => `: ${JSON.stringify(value)}`);
  return sql`replace(${sql.ref(column)}::text, ${searchText}, ${replacementText})::jsonb`;
}

/** Replaces each copy of `alias.name` that the server made in that family. Text that users typed is kept. */
export async function replaceAlias(
  { db }: TransactionContext,
  { familyId, sourceId, name }: UserAliasTable,
  replacementName: string,
): Promise<void> {
  await db.updateTable('members').set({ name: replacementName }).where('id', '=', sourceId).execute();
  await db
    .updateTable('transactions')
    .set({ counterpartyName: replacementName })
    .where('familyId', '=', familyId)
    .where('counterpartyName', '=', name)
    // The append-only trigger rejects an update that changes nothing.
    .where('counterpartyName', '<>', replacementName)
    .execute();
  await db
    .updateTable('requests')
    .set({ senderName: replacementName, title: replacementName })
    .where('type', '=', 'gift')
    .where('refId', '=', sourceId)
    .execute();
  await sql`
    update notifications
    set message_params = ${buildJsonReplacement('messageParams', name, replacementName)},
      detail_lines = ${buildJsonReplacement('detailLines', name, replacementName)}
    where member_id in (select id from members where family_id = ${familyId})
  `.execute(db);
  // Emptied rather than deleted: without its record, a retried write would be applied twice.
  await db
    .updateTable('idempotencyRecords')
    .set({ response: Buffer.alloc(0) })
    .where('familyId', '=', familyId)
    .where(sql`position(${Buffer.from(JSON.stringify(name))} in response)`, '>', 0)
    .execute();
}
