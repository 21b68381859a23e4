import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import type { Bucket, CauseType, TransactionKind } from '@kaurimi/core/api/transactions';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { MAX_BALANCE } from '@kaurimi/core/rules/limits';

import { requireFound } from '../context/guards';
import type { FamilyWriteContext } from '../context/types';
import type { MemberRow } from '../db/tables';
import { insertEntries, insertEntriesWithGoals } from './statements';

/** The database accepts one posting, and one reversal, for each distinct cause. */
export interface LedgerCause {
  type: CauseType;
  id: string;
  /** Distinguishes repeated postings of one record: an approval count, a period date or a new UUID. */
  key: string;
  isReversal?: boolean;
}

export interface LedgerEntry {
  memberId: string;
  kind: TransactionKind;
  bucket: Bucket;
  /** Signed. An entry of 0 coins writes no row. */
  coins: number;
  /** Required exactly when `bucket` is `goal`. */
  goalId?: string | null;
  /** Marks goal coins that a parent chipped in. They count for the goal, but not for `goalBalance`. */
  isChipIn?: boolean;
  note?: string;
  counterpartyName?: string | null;
  /** Set when the coins count as earned. */
  earnedOn?: CalendarDate | null;
}

type Balances = Pick<MemberRow, 'spendable' | 'savings' | 'goalBalance' | 'lifetimeEarned'>;

const BALANCE_COLUMNS = { spendable: 'spendable', savings: 'savings', goal: 'goalBalance' } as const;

/** Returns how many more coins `bucket` can take before it reaches MAX_BALANCE. */
export function getRemainingCapacity(member: MemberRow, bucket: Bucket): number {
  const heldCoins = bucket === 'spendable' ? member.held : 0;
  return MAX_BALANCE - member[BALANCE_COLUMNS[bucket]] - heldCoins;
}

function calculateBalances(member: MemberRow, entries: LedgerEntry[]): Balances {
  const { spendable, savings, goalBalance, lifetimeEarned } = member;
  const balances = { spendable, savings, goalBalance, lifetimeEarned };
  for (const entry of entries) {
    balances[BALANCE_COLUMNS[entry.bucket]] += entry.coins;
    if (entry.earnedOn) balances.lifetimeEarned += entry.coins;
  }
  for (const { bucket } of entries) {
    const column = BALANCE_COLUMNS[bucket];
    const change = balances[column] - member[column];
    if (balances[column] < 0) {
      throw new RefusalError(refusals.insufficientBalance, { required: -change, available: member[column] });
    }
    if (change > getRemainingCapacity(member, bucket)) {
      throw new RefusalError(refusals.balanceLimit, { limit: MAX_BALANCE });
    }
  }
  return balances;
}

/**
 * The only writer of ledger rows. It either refuses and changes nothing, or posts every entry and updates
 * the member rows of `context` to match.
 */
export function postEntries(context: FamilyWriteContext, cause: LedgerCause, entries: LedgerEntry[]): void {
  const nonZeroEntries = entries.filter((entry) => entry.coins !== 0);
  if (nonZeroEntries.length === 0) return;

  const memberIds = new Set(nonZeroEntries.map((entry) => entry.memberId));
  const updates = [...memberIds].map((memberId) => {
    const member = requireFound(context.allMembers.find(({ id }) => id === memberId));
    const memberEntries = nonZeroEntries.filter((entry) => entry.memberId === memberId && !entry.isChipIn);
    return { member, balances: calculateBalances(member, memberEntries) };
  });
  for (const { member, balances } of updates) Object.assign(member, balances);

  const hasGoalEntries = nonZeroEntries.some((entry) => entry.bucket === 'goal');
  context.pipelineStatement(hasGoalEntries ? insertEntriesWithGoals : insertEntries, [
    context.family.id,
    cause.type,
    cause.id,
    cause.key,
    cause.isReversal ?? false,
    context.nowIso,
    JSON.stringify(nonZeroEntries.map((entry, entryIndex) => ({ ...entry, entryIndex }))),
  ]);
}
