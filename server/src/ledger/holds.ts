import { RefusalError, refusals } from '@kaurimi/core/api/refusals';

import type { FamilyWriteContext } from '../context/types';
import { defineStatement } from '../db/connection';
import type { MemberRow } from '../db/tables';

const updateHeldCoins = defineStatement(
  'update_held_coins',
  'update members set spendable = spendable - $2, held = held + $2 where id = $1',
);

function changeHeldCoins(context: FamilyWriteContext, member: MemberRow, coins: number): void {
  member.spendable -= coins;
  member.held += coins;
  context.pipelineStatement(updateHeldCoins, [member.id, coins]);
}

/** Reserves spendable coins for a pending request. Writes no ledger row. */
export function holdCoins(context: FamilyWriteContext, member: MemberRow, coins: number): void {
  if (coins > member.spendable) {
    throw new RefusalError(refusals.insufficientBalance, { required: coins, available: member.spendable });
  }
  changeHeldCoins(context, member, coins);
}

/** Returns held coins to spendable. To settle a hold, release it and then post the debit. */
export function releaseCoins(context: FamilyWriteContext, member: MemberRow, coins: number): void {
  changeHeldCoins(context, member, -coins);
}
