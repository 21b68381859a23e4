import { sql } from 'kysely';

import type { DatabaseAccess } from '../../db/connection';

// Each check selects the ids that violate it. A single statement reads one snapshot, so it is valid under load.
const LEDGER_CHECKS = {
  'member balances differ from the ledger': sql`
    select members.id from members cross join lateral (
      select coalesce(sum(coins) filter (where bucket = 'spendable'), 0) as spendable,
        coalesce(sum(coins) filter (where bucket = 'savings'), 0) as savings,
        coalesce(sum(coins) filter (where bucket = 'goal' and not is_chip_in), 0) as goal,
        coalesce(sum(coins) filter (where earned_on is not null), 0) as earned
      from transactions where member_id = members.id
    ) as ledger
    where (members.spendable + held, members.savings, goal_balance, lifetime_earned)
      <> (ledger.spendable, ledger.savings, ledger.goal, ledger.earned)`,

  'member holds differ from their pending requests': sql`
    select id from members left join (
      select member_id, sum(coins) as coins from requests
      where status = 'pending' and (type = 'cashout' or ref_type = 'marketItem') group by member_id
    ) as pending on member_id = id
    where held <> coalesce(pending.coins, 0)`,

  'goal parts differ from the ledger': sql`
    select goal_id as id from goal_parts full join (
      select goal_id, member_id, sum(coins) filter (where not is_chip_in) as own_total,
        sum(coins) filter (where is_chip_in) as chip_in_total
      from transactions where goal_id is not null group by goal_id, member_id
    ) as ledger using (goal_id, member_id)
    where coalesce(coins, 0) <> coalesce(own_total, 0) or coalesce(chip_in_coins, 0) <> coalesce(chip_in_total, 0)`,

  'goal total differs from its parts': sql`
    select id from goals
    where saved <> (select coalesce(sum(coins + chip_in_coins), 0) from goal_parts where goal_id = goals.id)`,

  'request was not paid exactly once': sql`
    select id from requests
    where case when status <> 'approved' or type = 'proposal' then 0
        when type = 'completion' then paid_coins when type = 'gift' then coins else -coins end
      <> (select coalesce(sum(coins), 0) from transactions
          where cause_id = requests.id and family_id = requests.family_id
            and cause_type in ('completion', 'gift', 'cashout', 'purchase', 'goalRedemption'))`,

  'transfers of a family do not sum to zero': sql`
    select family_id as id from transactions where kind = 'transfer' group by family_id having sum(coins) <> 0`,
};

export async function listLedgerViolations({ db }: DatabaseAccess): Promise<string[]> {
  const violations: string[] = [];
  for (const [description, query] of Object.entries(LEDGER_CHECKS)) {
    const { rows } = await query.$castTo<{ id: string }>().execute(db);
    for (const { id } of rows) violations.push(`${description}: id=${id}`);
  }
  return violations;
}
