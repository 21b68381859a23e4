import type { RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';

import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { getReadableRange } from './access';
import type { MemberSummary } from './tables';
import { listBoardMemberIds } from './totals';

interface CacheState {
  /** The number of earned ledger rows in the periods that have ended. */
  entryCount: number | null;
  cacheKey: string | null;
  memberSummaries: MemberSummary[] | null;
}

const selectCacheState = defineStatement<CacheState>(
  'select_leaderboard_summary',
  `select entry_count as "entryCount", cache_key as "cacheKey", member_summaries as "memberSummaries"
   from (
     select sum(entry_count) as entry_count from (
       select entry_count from earning_totals where family_id = $1 and period = 'all'
       union all
       select -entry_count from earning_totals where family_id = $1 and period = $2 and start_date >= $3
     ) as counts
   ) as ledger
   left join leaderboard_summaries on family_id = $1 and period = $2`,
);

const selectMemberSummaries = defineStatement<MemberSummary>(
  'calculate_leaderboard_summary',
  `select distinct on (member_id) member_id as "memberId", coins as "recordCoins", start_date as "recordStartDate",
     count(*) filter (where coins = winning_coins) over (partition by member_id) as "winCount"
   from (
     select member_id, start_date, coins, max(coins) over (partition by start_date) as winning_coins
     from earning_totals
     where family_id = $1 and period = $2 and start_date < $3 and member_id = any($4) and coins > 0
   ) as results
   order by member_id, coins desc, start_date`,
);

/**
 * Returns the wins and the record of each board member who earned in a period that has ended.
 *
 * The result is cached under a key made of everything that it depends on. The ledger is append-only, so an
 * unchanged row count means unchanged rows, and a late approval or an undo changes the key.
 */
export async function listMemberSummaries(
  context: FamilyContext,
  period: RepeatingPeriod,
): Promise<MemberSummary[]> {
  const familyId = context.family.id;
  const { startDate } = getReadableRange(context, period);
  const memberIds = listBoardMemberIds(context);
  const [state] = await context.runStatement(selectCacheState, [familyId, period, startDate]);
  const cacheKey = [startDate, state?.entryCount, ...memberIds].join();
  if (state?.memberSummaries && state.cacheKey === cacheKey) return state.memberSummaries;

  const memberSummaries = await context.runStatement(selectMemberSummaries, [
    familyId,
    period,
    startDate,
    memberIds,
  ]);
  const cachedValues = { cacheKey, memberSummaries: JSON.stringify(memberSummaries) };
  await context.db
    .insertInto('leaderboardSummaries')
    .values({ familyId, period, ...cachedValues })
    .onConflict((conflict) => conflict.columns(['familyId', 'period']).doUpdateSet(cachedValues))
    .execute();
  return memberSummaries;
}
