import { defineStatement } from '../db/connection';

// Every balance update below is derived from the inserted rows, so balances and ledger cannot diverge.

const INSERT_ROWS = `
  inserted as (
    insert into transactions (family_id, cause_type, cause_id, cause_key, is_reversal, created_at,
      entry_index, member_id, kind, bucket, coins, goal_id, is_chip_in, note, counterparty_name, earned_on)
    select $1, $2, $3, $4, $5, $6, "entryIndex", "memberId", kind, bucket, coins, "goalId",
      coalesce("isChipIn", false), coalesce(note, ''), "counterpartyName", "earnedOn"
    from json_to_recordset($7) as entry("entryIndex" integer, "memberId" uuid, kind text, bucket text,
      coins bigint, "goalId" uuid, "isChipIn" boolean, note text, "counterpartyName" text, "earnedOn" date)
    returning member_id, bucket, coins, goal_id, is_chip_in, earned_on
  )`;

// The upsert proposes new totals, not differences: PostgreSQL checks a proposed row before it finds a conflict.
const UPDATE_GOALS = `
  updated_parts as (
    insert into goal_parts (goal_id, member_id, coins, chip_in_coins)
    select goal_id, member_id,
      coalesce(goal_parts.coins, 0) + totals.coins,
      coalesce(goal_parts.chip_in_coins, 0) + totals.chip_in_coins
    from (
      select goal_id, member_id,
        coalesce(sum(coins) filter (where not is_chip_in), 0) as coins,
        coalesce(sum(coins) filter (where is_chip_in), 0) as chip_in_coins
      from inserted where bucket = 'goal' group by goal_id, member_id
    ) as totals left join goal_parts using (goal_id, member_id)
    on conflict (goal_id, member_id) do update set coins = excluded.coins, chip_in_coins = excluded.chip_in_coins
  ), updated_goals as (
    update goals set saved = goals.saved + totals.coins
    from (select goal_id, sum(coins) as coins from inserted group by goal_id) as totals
    where goals.id = totals.goal_id and goals.family_id = $1
  )`;

const UPDATE_MEMBERS = `
  update members set
    spendable = members.spendable + totals.spendable,
    savings = members.savings + totals.savings,
    goal_balance = members.goal_balance + totals.goal,
    lifetime_earned = members.lifetime_earned + totals.earned
  from (
    select member_id,
      coalesce(sum(coins) filter (where bucket = 'spendable'), 0) as spendable,
      coalesce(sum(coins) filter (where bucket = 'savings'), 0) as savings,
      coalesce(sum(coins) filter (where bucket = 'goal' and not is_chip_in), 0) as goal,
      coalesce(sum(coins) filter (where earned_on is not null), 0) as earned
    from inserted group by member_id
  ) as totals
  where members.id = totals.member_id and members.family_id = $1`;

export const insertEntries = defineStatement(
  'insert_ledger_entries',
  `with ${INSERT_ROWS} ${UPDATE_MEMBERS}`,
);

/** A separate statement, so that a posting without goal entries does not touch the goal tables. */
export const insertEntriesWithGoals = defineStatement(
  'insert_ledger_entries_with_goals',
  `with ${INSERT_ROWS}, ${UPDATE_GOALS} ${UPDATE_MEMBERS}`,
);
