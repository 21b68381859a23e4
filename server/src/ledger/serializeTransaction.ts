import type { Transaction } from '@kaurimi/core/api/transactions';

import type { TransactionRow } from '../db/tables';

export function serializeTransaction(row: TransactionRow): Transaction {
  return { ...row, id: String(row.id) };
}
