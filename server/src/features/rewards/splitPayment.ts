import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { splitReward } from '@kaurimi/core/rules/split';

import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { type LedgerCause, postEntries } from '../../ledger/postEntries';
import { reverseEntries } from '../../ledger/reverseEntries';
import { moveAutoSaveToGoal, reverseAutoSaveMove } from '../goals/autoSave';
import { awardRankBadges } from './badges';

interface SplitPayment {
  member: MemberRow;
  coins: number;
  kind: 'reward' | 'challenge' | 'allowance';
  note: string;
  /** null for an allowance, which does not count as earned. */
  earnedOn: CalendarDate | null;
}

/** Credits `coins` to the member, with their save percentage going to savings and on to their starred goal. */
export async function payWithAutoSave(
  context: FamilyWriteContext,
  cause: LedgerCause,
  payment: SplitPayment,
): Promise<void> {
  const { member, coins, kind, note, earnedOn } = payment;
  const previousLifetimeEarned = member.lifetimeEarned;
  const split = splitReward(coins, member.savePercent);
  postEntries(context, cause, [
    { memberId: member.id, kind, bucket: 'spendable', coins: split.spendable, note, earnedOn },
    { memberId: member.id, kind: 'autosave', bucket: 'savings', coins: split.savings, note, earnedOn },
  ]);
  awardRankBadges(context, member, previousLifetimeEarned);
  await moveAutoSaveToGoal(context, cause, member, split.savings);
}

/** Takes back exactly what `payWithAutoSave` paid for `cause`. Refuses when the coins are gone. */
export async function reversePayment(context: FamilyWriteContext, cause: LedgerCause): Promise<void> {
  await reverseAutoSaveMove(context, cause);
  await reverseEntries(context, cause);
}
