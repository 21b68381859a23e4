import type { FollowThroughRow, PersonalBestRow } from '@kaurimi/core/api/leaderboard';
import { getPeriodRange, listRecentRanges, type PeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import {
  AVERAGE_WEEK_COUNT,
  compareWithAverage,
  listBoardMembers,
  sumCoins,
} from '@kaurimi/core/rules/leaderboardViews';
import { assignPlaces } from '@kaurimi/core/rules/places';
import { calculateProgressPercent } from '@kaurimi/core/rules/progress';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext } from '../../context/types';
import { listAssignments } from '../tasks/assignments';
import type { ReadableRange } from './access';
import { listMemberSummaries } from './memberSummaries';
import { listBoardMemberIds, listPeriodTotals } from './totals';

const TREND_WEEK_COUNT = 8;

export async function listPersonalBests(
  context: FamilyContext,
  week: ReadableRange,
): Promise<PersonalBestRow[]> {
  const earlierWeeks = listRecentRanges('week', week.startDate, AVERAGE_WEEK_COUNT + 1).slice(1);
  const [totals, summaries] = await Promise.all([
    listPeriodTotals(context, week, getPeriodRange('week', week.startDate, -AVERAGE_WEEK_COUNT).startDate),
    listMemberSummaries(context, 'week'),
  ]);
  const rows = listBoardMembers(context.members).map((member) => {
    const ownTotals = totals.filter(({ memberId }) => memberId === member.id);
    const getCoins = ({ startDate }: PeriodRange) =>
      ownTotals.find((total) => total.startDate === startDate)?.coins ?? 0;
    // Weeks before a member joined would lower their average and inflate their score.
    const joinDate = getLocalDate(member.createdAt, context.family.timeZone);
    const weeksAsMember = earlierWeeks.filter(({ endDate }) => endDate >= joinDate);
    const summary = summaries.find(({ memberId }) => memberId === member.id);
    return {
      memberId: member.id,
      coins: getCoins(week),
      ...compareWithAverage(getCoins(week), weeksAsMember.map(getCoins)),
      recordWeek: summary ? { startDate: summary.recordStartDate, coins: summary.recordCoins } : null,
    };
  });
  return assignPlaces(rows, ({ percentOfAverage }) => percentOfAverage ?? 0);
}

export async function listFollowThrough(
  context: FamilyContext,
  range: ReadableRange,
): Promise<FollowThroughRow[]> {
  const dueAssignments = (await listAssignments(context, range)).filter(
    ({ isAssigned, status }) => isAssigned && status !== 'open' && status !== 'paused',
  );
  const rows = listBoardMemberIds(context).map((memberId) => {
    const ownAssignments = dueAssignments.filter((assignment) => assignment.memberId === memberId);
    const dueCount = ownAssignments.length;
    const doneCount = ownAssignments.filter(({ status }) => status !== 'missed').length;
    const percent = dueCount > 0 ? calculateProgressPercent(doneCount, dueCount) : null;
    return { memberId, doneCount, dueCount, percent };
  });
  return assignPlaces(rows, ({ percent }) => percent ?? 0);
}

export async function listWeeklyTotals(context: FamilyContext, lastWeek: ReadableRange) {
  const firstWeek = getPeriodRange('week', lastWeek.startDate, 1 - TREND_WEEK_COUNT);
  const totals = await listPeriodTotals(context, lastWeek, firstWeek.startDate);
  return listRecentRanges('week', lastWeek.startDate, TREND_WEEK_COUNT)
    .map(({ startDate }) => ({
      startDate,
      coins: sumCoins(totals.filter((total) => total.startDate === startDate)),
    }))
    .reverse();
}
