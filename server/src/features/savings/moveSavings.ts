import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { v7 as createId } from 'uuid';

import type { MemberWriteContext } from '../../context/types';
import { postEntries } from '../../ledger/postEntries';
import { payDuePeriods } from './scheduledPayments';

async function changeSavings(context: MemberWriteContext, signedCoins: number): Promise<void> {
  // Interest that is already due applies to the balance before this move.
  await payDuePeriods(context);
  const memberId = context.viewer.id;
  postEntries(context, { type: 'savingsMove', id: memberId, key: createId() }, [
    { memberId, kind: 'transfer', bucket: 'spendable', coins: -signedCoins },
    { memberId, kind: 'transfer', bucket: 'savings', coins: signedCoins },
  ]);
}

export async function depositSavings(context: MemberWriteContext, coins: number): Promise<void> {
  await changeSavings(context, coins);
}

export async function withdrawSavings(context: MemberWriteContext, coins: number): Promise<void> {
  if (context.viewer.savingsLocked) throw new RefusalError(refusals.savingsLocked);
  await changeSavings(context, -coins);
}
