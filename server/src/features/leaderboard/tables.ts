import type { LeaderboardPeriod, RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

/** Written only by a trigger on `transactions`. */
interface EarningTotalTable {
  memberId: string;
  period: LeaderboardPeriod;
  startDate: string;
  familyId: string;
  coins: GeneratedAlways<number>;
  taskCount: GeneratedAlways<number>;
  /** The number of ledger rows summed, reversals included. It never decreases. */
  entryCount: GeneratedAlways<number>;
}

/** One member's results over all periods that have ended. */
export interface MemberSummary {
  memberId: string;
  winCount: number;
  recordCoins: number;
  recordStartDate: string;
}

interface LeaderboardSummaryTable {
  familyId: string;
  period: RepeatingPeriod;
  cacheKey: string;
  memberSummaries: JSONColumnType<MemberSummary[]>;
}

declare module '../../db/tables' {
  interface Tables {
    earningTotals: EarningTotalTable;
    leaderboardSummaries: LeaderboardSummaryTable;
  }
}
