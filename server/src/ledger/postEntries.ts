import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import type { Bucket, CauseType, TransactionKind } from '@kaurimi/core/api/transactions';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { MAX_BALANCE } from '@kaurimi/core/rules/limits';

import { requireFound } from '../context/guards';
import type { FamilyWriteContext } from '../context/types';
import { defineStatement } from '../db/connection';
import type { MemberRow } from '../db/tables';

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
  note?: string;
  counterpartyName?: string | null;
  /** Set when the coins count as earned. */
  earnedOn?: CalendarDate | null;
}

type Balances = Pick<MemberRow, 'spendable' | 'savings' | 'goalBalance' | 'lifetimeEarned'>;

const BALANCE_COLUMNS = { spendable: 'spendable', savings: 'savings', goal: 'goalBalance' } as const;

// The balance update is derived from the inserted rows, so the two cannot diverge.
const insertEntries = defineStatement(
  'insert_ledger_entries',
  `with inserted as (
     insert into transactions (family_id, cause_type, cause_id, cause_key, is_reversal, created_at,
       entry_index, member_id, kind, bucket, coins, goal_id, note, counterparty_name, earned_on)
     select $1, $2, $3, $4, $5, $6,
       "entryIndex", "memberId", kind, bucket, coins, "goalId", coalesce(note, ''), "counterpartyName", "earnedOn"
     from json_to_recordset($7) as entry("entryIndex" integer, "memberId" uuid, kind text, bucket text,
       coins bigint, "goalId" uuid, note text, "counterpartyName" text, "earnedOn" date)
     returning member_id, bucket, coins, earned_on
   ), totals as (
     select member_id,
       coalesce(sum(coins) filter (where bucket = 'spendable'), 0) as spendable,
       coalesce(sum(coins) filter (where bucket = 'savings'), 0) as savings,
       coalesce(sum(coins) filter (where bucket = 'goal'), 0) as goal,
       coalesce(sum(coins) filter (where earned_on is not null), 0) as earned
     from inserted group by member_id
   )
   update members set
     spendable = members.spendable + totals.spendable,
     savings = members.savings + totals.savings,
     goal_balance = members.goal_balance + totals.goal,
     lifetime_earned = members.lifetime_earned + totals.earned
   from totals where members.id = totals.member_id and members.family_id = $1`,
);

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
    const memberEntries = nonZeroEntries.filter((entry) => entry.memberId === memberId);
    return { member, balances: calculateBalances(member, memberEntries) };
  });
  for (const { member, balances } of updates) Object.assign(member, balances);

  context.pipelineStatement(insertEntries, [
    context.family.id,
    cause.type,
    cause.id,
    cause.key,
    cause.isReversal ?? false,
    context.nowIso,
    JSON.stringify(nonZeroEntries.map((entry, entryIndex) => ({ ...entry, entryIndex }))),
  ]);
}
