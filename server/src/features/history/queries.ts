import { type TransactionFilter, transactionKindSchema } from '@kaurimi/core/api/transactions';
import { addDays } from '@kaurimi/core/rules/calendar';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';
import { sql } from 'kysely';

import { getVisibleMember, requireFound } from '../../context/guards';
import type { FamilyContext, MemberContext } from '../../context/types';
import type { TransactionRow } from '../../db/tables';

/** The sort key of history. */
export type TransactionKey = Pick<TransactionRow, 'createdAt' | 'id'>;

/** Returns the one member whose rows the viewer gets, or undefined for the whole family. */
export function resolveMemberScope(context: MemberContext, memberId: string | undefined): string | undefined {
  if (!context.viewer.hasParentRights) return getVisibleMember(context, memberId).id;
  if (memberId === undefined) return undefined;
  // History outlives membership, so a parent may also name a removed member.
  return requireFound(context.allMembers.find(({ id }) => id === memberId)).id;
}

export function formatTransactionCursor({ createdAt, id }: TransactionKey): string {
  return `${Date.parse(createdAt)}-${id}`;
}

export function parseTransactionCursor(cursor: string): TransactionKey {
  const [epochMs, id] = cursor.split('-');
  return { createdAt: new Date(Number(epochMs)).toISOString(), id: Number(id) };
}

/** Merges `filter.to` and `cursor` into one exclusive bound, so that the index scan starts at the lower one. */
function getUpperBound(
  timeZone: string,
  filter: TransactionFilter,
  cursor: TransactionKey | undefined,
): TransactionKey | undefined {
  if (filter.to === undefined) return cursor;
  const endsAt = getDayStartInstant(addDays(filter.to, 1), timeZone).toISOString();
  return cursor && cursor.createdAt < endsAt ? cursor : { createdAt: endsAt, id: 0 };
}

/** Returns up to `limit` rows older than `cursor`, newest first. `filter.memberId` must be authorized. */
export function listTransactions(
  { db, family, allMembers }: FamilyContext,
  filter: TransactionFilter,
  { cursor, limit }: { cursor: TransactionKey | undefined; limit: number },
): Promise<TransactionRow[]> {
  let scan = db
    .selectFrom('transactions')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (filter.from) {
    scan = scan.where('createdAt', '>=', getDayStartInstant(filter.from, family.timeZone).toISOString());
  }
  const upperBound = getUpperBound(family.timeZone, filter, cursor);
  if (upperBound) {
    scan = scan.where(sql<boolean>`(created_at, id) < (${upperBound.createdAt}, ${upperBound.id})`);
  }
  if (!filter.memberId && !filter.kind) return scan.where('familyId', '=', family.id).execute();

  // One ordered index scan for each (member, kind) pair, which PostgreSQL merges lazily. A single index thus
  // serves every filter, and a rare member or kind never scans the family's other rows.
  const memberIds = filter.memberId ? [filter.memberId] : allMembers.map((member) => member.id);
  const kinds = filter.kind ? [filter.kind] : transactionKindSchema.options;
  const scans = memberIds.flatMap((memberId) =>
    kinds.map((kind) => scan.where('memberId', '=', memberId).where('kind', '=', kind)),
  );
  return db
    .selectFrom(sql<TransactionRow>`(${sql.join(scans, sql` union all `)})`.as('merged'))
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
