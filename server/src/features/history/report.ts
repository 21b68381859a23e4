import type { Report, ReportTotals } from '@kaurimi/core/api/reports';
import type { CalendarDate, CalendarPeriod } from '@kaurimi/core/rules/calendar';
import { listReportStartDates } from '@kaurimi/core/rules/reportPeriods';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';
import { sql } from 'kysely';

import type { FamilyContext } from '../../context/types';
import { buildFamilyFilter } from '../../db/familyFilter';

interface PeriodSums extends ReportTotals {
  periodIndex: number;
}

/** Returns up to two rows for a period: earnings count by the date of the work, the rest by posting time. */
async function queryPeriodSums(
  { db, family }: FamilyContext,
  startDates: CalendarDate[],
  memberId: string | undefined,
): Promise<PeriodSums[]> {
  const startInstants = startDates.map((date) => getDayStartInstant(date, family.timeZone).toISOString());
  const memberCondition = memberId ? sql`member_id = ${memberId}` : sql`true`;
  const { rows } = await sql<PeriodSums>`
    select width_bucket(earned_on, ${startDates}::date[]) - 1 as period_index,
      sum(coins) as earned, 0 as spent, 0 as saved
    from transactions
    where ${buildFamilyFilter(family.id)} and earned_on >= ${startDates[0]} and ${memberCondition}
    group by period_index
    union all
    select width_bucket(created_at, ${startInstants}::timestamptz[]) - 1 as period_index,
      0 as earned,
      coalesce(sum(-coins) filter (where kind in ('spend', 'bill', 'cashout')), 0) as spent,
      coalesce(sum(coins) filter (
        where bucket <> 'spendable' and cause_type not in ('goalRedemption', 'goalChipIn')
      ), 0) as saved
    from transactions
    where ${buildFamilyFilter(family.id)} and created_at >= ${startInstants[0]} and ${memberCondition}
    group by period_index
  `.execute(db);
  return rows;
}

function sumTotals(rows: ReportTotals[]): ReportTotals {
  const sumMetric = (metric: keyof ReportTotals) => rows.reduce((sum, row) => sum + row[metric], 0);
  return { earned: sumMetric('earned'), spent: sumMetric('spent'), saved: sumMetric('saved') };
}

/** Covers the whole family when `memberId` is undefined. */
export async function buildReport(
  context: FamilyContext,
  period: CalendarPeriod,
  memberId: string | undefined,
): Promise<Report> {
  const startDates = listReportStartDates(period, context.today);
  const rows = await queryPeriodSums(context, startDates, memberId);
  return {
    totals: sumTotals(rows),
    periods: startDates.map((startDate, index) => ({
      startDate,
      ...sumTotals(rows.filter((row) => row.periodIndex === index)),
    })),
  };
}
