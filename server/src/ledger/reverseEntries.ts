import type { FamilyWriteContext } from '../context/types';
import { type LedgerCause, postEntries } from './postEntries';

/** Posts the exact opposite of every row that `cause` wrote. */
export async function reverseEntries(context: FamilyWriteContext, cause: LedgerCause): Promise<void> {
  const entries = await context.db
    .selectFrom('transactions')
    .select(['memberId', 'kind', 'bucket', 'coins', 'goalId', 'note', 'counterpartyName', 'earnedOn'])
    .where('causeId', '=', cause.id)
    .where('causeType', '=', cause.type)
    .where('causeKey', '=', cause.key)
    .where('isReversal', '=', false)
    .orderBy('entryIndex')
    .execute();
  postEntries(
    context,
    { ...cause, isReversal: true },
    entries.map((entry) => ({ ...entry, coins: -entry.coins })),
  );
}
