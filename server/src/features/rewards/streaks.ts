import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import {
  calculateLongestStreakDays,
  calculateStreak,
  extendStreak,
  type PausedDatePredicate,
  type Streak,
} from '@kaurimi/core/rules/streak';

import type { FamilyContext, FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import type { RequestRow } from '../requests/tables';
import { awardStreakBadges } from './badges';

const INITIAL_DATE_LIMIT = 64;

const updateStreak = defineStatement(
  'update_streak',
  'update members set streak_days = $2, last_completion_date = $3 where id = $1',
);

function createPausePredicate(context: FamilyContext, member: MemberRow): PausedDatePredicate {
  return (date) => isPausedOn(context.family.taskPauses, member.id, date);
}

function saveStreak(context: FamilyWriteContext, member: MemberRow, streak: Streak): void {
  if (streak.streakDays === member.streakDays && streak.lastCompletionDate === member.lastCompletionDate)
    return;
  Object.assign(member, streak);
  context.pipelineStatement(updateStreak, [member.id, streak.streakDays, streak.lastCompletionDate]);
}

function getStreakColumn({ family }: FamilyContext) {
  return family.streakBasis === 'work' ? 'workDate' : 'approvedOn';
}

async function listLatestStreakDates(
  context: FamilyContext,
  member: MemberRow,
  limit: number,
): Promise<CalendarDate[]> {
  const column = getStreakColumn(context);
  const rows = await context.db
    .selectFrom('requests')
    .select((eb) => eb.ref(column).$notNull().as('date'))
    .distinct()
    .where('memberId', '=', member.id)
    .where('approvedOn', 'is not', null)
    .orderBy(column, 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.date);
}

/** Rebuilds the streak from approved completions, plus `unsavedDates`. Reads only as far back as the run goes. */
export async function recalculateStreak(
  context: FamilyWriteContext,
  member: MemberRow,
  unsavedDates: CalendarDate[] = [],
): Promise<void> {
  const isPaused = createPausePredicate(context, member);
  for (let limit = INITIAL_DATE_LIMIT; ; limit *= 4) {
    const dates = [...(await listLatestStreakDates(context, member, limit)), ...unsavedDates];
    const streak = calculateStreak(dates, isPaused);
    if (streak.streakDays >= limit) continue;
    saveStreak(context, member, streak);
    // A late approval can complete a run that has since ended.
    return awardStreakBadges(context, member, 0, calculateLongestStreakDays(dates, isPaused));
  }
}

/** Counts an approval made today of work done on `workDate`. */
export async function recordStreakDate(
  context: FamilyWriteContext,
  member: MemberRow,
  workDate: CalendarDate,
): Promise<void> {
  const date = context.family.streakBasis === 'work' ? workDate : context.today;
  // An earlier date can join two runs, which the stored streak alone cannot show.
  if (member.lastCompletionDate !== null && date < member.lastCompletionDate) {
    return recalculateStreak(context, member, [date]);
  }
  const previousStreakDays = member.streakDays;
  saveStreak(context, member, extendStreak(member, date, createPausePredicate(context, member)));
  await awardStreakBadges(context, member, previousStreakDays, member.streakDays);
}

/** Uncounts an undone approval. `completion` holds its former values; the stored row is already pending. */
export async function removeStreakDate(
  context: FamilyWriteContext,
  member: MemberRow,
  completion: Pick<RequestRow, 'workDate' | 'approvedOn'>,
): Promise<void> {
  const date = completion[getStreakColumn(context)];
  if (date !== member.lastCompletionDate || member.streakDays === 1)
    return recalculateStreak(context, member);

  // Only the last day of the run is affected, so the rest need not be read.
  const [lastCompletionDate = null] = await listLatestStreakDates(context, member, 1);
  const streakDays = lastCompletionDate === date ? member.streakDays : member.streakDays - 1;
  saveStreak(context, member, { streakDays, lastCompletionDate });
}
