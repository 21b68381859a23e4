import { splitReward } from '@kaurimi/core/rules/split';

import type { MemberRow } from '../../db/tables';
import { getRemainingCapacity } from '../../ledger/postEntries';

/** False when `payWithAutoSave` would refuse `coins` with `balance_limit`. */
export function hasCapacityForPayment(member: MemberRow, coins: number): boolean {
  const { spendable, savings } = splitReward(coins, member.savePercent);
  return (
    spendable <= getRemainingCapacity(member, 'spendable') &&
    savings <= getRemainingCapacity(member, 'savings')
  );
}
