import type { SavingPace } from '../api/goals';
import type { Member } from '../api/members';
import { getNextAllowanceDate } from './allowance';
import { addDays, type CalendarDate, countDaysBetween, listDates } from './calendar';
import { DAYS_PER_WEEK } from './goalPace';
import { calculateInterest, getNextInterestDate } from './interest';
import { splitReward } from './split';

export const FORECAST_HORIZON_YEARS = 3;
const FORECAST_HORIZON_DAYS = FORECAST_HORIZON_YEARS * 366;

type Saver = Pick<
  Member,
  'savings' | 'goalBalance' | 'savePercent' | 'interestBasisPoints' | 'interestPeriod' | 'interestOnGoals'
>;

/** The coins expected to flow into one goal. Day offsets count from `today`. */
export interface SavingPlan {
  today: CalendarDate;
  saver: Saver;
  ownWeeklyCoins: number;
  otherMembersWeeklyCoins: number;
  /** The saved part of one allowance payment. */
  allowanceCoins: number;
  allowanceDayOffsets: Set<number>;
  interestDayOffsets: Set<number>;
}

export interface Inflow {
  paceCoins: number;
  allowanceCoins: number;
  interestCoins: number;
}

export type GoalForecast =
  ({ type: 'date'; date: CalendarDate } & Inflow) | { type: 'noPace' | 'beyondHorizon' };

function listDayOffsets(
  today: CalendarDate,
  getNextDate: (afterDate: CalendarDate) => CalendarDate,
): number[] {
  const lastDate = addDays(today, FORECAST_HORIZON_DAYS);
  return listDates(getNextDate(today), lastDate, getNextDate).map((date) => countDaysBetween(today, date));
}

/** Any goal counts its own deposits. Only the starred one also counts auto-save, the allowance and interest. */
export function buildSavingPlan(input: {
  today: CalendarDate;
  saver: Saver;
  pace: SavingPace;
  isStarred: boolean;
}): SavingPlan {
  const { today, saver, pace, isStarred } = input;
  // Earlier deposits from savings were auto-saved coins, which `weeklyAutoSaved` already counts.
  const weeklyFromSavings = isStarred
    ? pace.weeklyAutoSaved + Math.min(0, pace.weeklyFromSavings)
    : pace.weeklyFromSavings;
  const allowance = isStarred ? pace.allowance : null;
  const countsInterest = isStarred && saver.interestBasisPoints > 0;
  return {
    today,
    saver,
    ownWeeklyCoins: Math.max(0, pace.weeklyFromSpendable + weeklyFromSavings),
    otherMembersWeeklyCoins: Math.max(0, pace.weeklyFromOtherMembers),
    allowanceCoins: allowance ? splitReward(allowance.amount, saver.savePercent).savings : 0,
    allowanceDayOffsets: new Set(
      allowance ? listDayOffsets(today, (date) => getNextAllowanceDate(allowance, date)) : [],
    ),
    interestDayOffsets: new Set(
      countsInterest ? listDayOffsets(today, (date) => getNextInterestDate(saver.interestPeriod, date)) : [],
    ),
  };
}

function sumInflow({ paceCoins, allowanceCoins, interestCoins }: Inflow): number {
  return paceCoins + allowanceCoins + interestCoins;
}

function countCoinsAtPace(weeklyCoins: number, dayCount: number): number {
  return Math.floor((weeklyCoins * dayCount) / DAYS_PER_WEEK);
}

/** Advances one day at a time, until `missingCoins` have arrived or `maxDayCount` days have passed. */
function simulateSaving(plan: SavingPlan, missingCoins: number, maxDayCount: number) {
  const { saver } = plan;
  const inflow: Inflow = { paceCoins: 0, allowanceCoins: 0, interestCoins: 0 };
  let dayCount = 0;
  while (dayCount < maxDayCount && sumInflow(inflow) < missingCoins) {
    const goalBalance =
      saver.goalBalance + countCoinsAtPace(plan.ownWeeklyCoins, dayCount) + inflow.allowanceCoins;
    const interestBalance = saver.savings + inflow.interestCoins + (saver.interestOnGoals ? goalBalance : 0);
    dayCount += 1;
    if (plan.interestDayOffsets.has(dayCount)) {
      inflow.interestCoins += calculateInterest(interestBalance, saver.interestBasisPoints);
    }
    if (plan.allowanceDayOffsets.has(dayCount)) inflow.allowanceCoins += plan.allowanceCoins;
    inflow.paceCoins = countCoinsAtPace(plan.ownWeeklyCoins + plan.otherMembersWeeklyCoins, dayCount);
  }
  return { inflow, dayCount };
}

export function addWeeklyCoins(plan: SavingPlan, extraWeeklyCoins: number): SavingPlan {
  return { ...plan, ownWeeklyCoins: plan.ownWeeklyCoins + extraWeeklyCoins };
}

/** Interest is paid to savings, so a forecast with `interestCoins` assumes that the saver adds them to the goal. */
export function forecastGoal(plan: SavingPlan, missingCoins: number): GoalForecast {
  const { inflow, dayCount } = simulateSaving(plan, missingCoins, FORECAST_HORIZON_DAYS);
  if (sumInflow(inflow) >= missingCoins)
    return { type: 'date', date: addDays(plan.today, dayCount), ...inflow };
  return { type: sumInflow(inflow) === 0 ? 'noPace' : 'beyondHorizon' };
}

/**
 * Returns the fewest extra coins per week that reach the goal by `targetDate`: 0 when it is on track, and null
 * when no day is left. Allowances and interest beyond the forecast horizon are not counted.
 */
export function calculateWeeklyShortfall(
  plan: SavingPlan,
  missingCoins: number,
  targetDate: CalendarDate,
): number | null {
  const dayCount = countDaysBetween(plan.today, targetDate);
  if (dayCount <= 0) return null;

  let lowerBound = 0;
  let upperBound = Math.ceil((missingCoins * DAYS_PER_WEEK) / dayCount);
  while (lowerBound < upperBound) {
    const extraWeeklyCoins = Math.floor((lowerBound + upperBound) / 2);
    const { inflow } = simulateSaving(addWeeklyCoins(plan, extraWeeklyCoins), missingCoins, dayCount);
    if (sumInflow(inflow) >= missingCoins) upperBound = extraWeeklyCoins;
    else lowerBound = extraWeeklyCoins + 1;
  }
  return lowerBound;
}
