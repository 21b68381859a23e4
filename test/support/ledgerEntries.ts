import { randomUUID } from 'node:crypto';

import { runFamilyTransaction } from '@kaurimi/server/context/transaction';
import { postEntries } from '@kaurimi/server/ledger/postEntries';

/** Posts `entries` for `member` straight to the ledger, at one instant. Each defaults to a spendable bonus. */
export function postLedgerEntries(server, family, member, entries) {
  return runFamilyTransaction(server.runtime, family.id, async (context) =>
    postEntries(
      context,
      { type: 'adjustment', id: member.id, key: randomUUID() },
      entries.map((entry) => ({ memberId: member.id, kind: 'adjustment', bucket: 'spendable', ...entry })),
    ),
  );
}

/** Returns entries of 1, 2, … `entryCount` coins. */
export function buildNumberedEntries(entryCount, fields = {}) {
  return Array.from({ length: entryCount }, (_item, index) => ({ coins: index + 1, ...fields }));
}
