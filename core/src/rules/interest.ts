import type { InterestPeriod } from '../api/members';
import { addDays, addMonths, type CalendarDate, getMonthStart, getWeekStart, listDates } from './calendar';
import { MAX_BALANCE } from './limits';

interface InterestAccount {
  savings: number;
  goalBalance: number;
  interestBasisPoints: number;
  interestOnGoals: boolean;
}

const BASIS_POINTS_PER_UNIT = 10_000;
const PERIODS_PER_YEAR: Record<InterestPeriod, number> = { weekly: 52, monthly: 12 };

/** Returns floor(balance × rate) for one period. 1% is 100 `basisPoints`. */
export function calculateInterest(balance: number, basisPoints: number): number {
  return Number((BigInt(balance) * BigInt(basisPoints)) / BigInt(BASIS_POINTS_PER_UNIT));
}

/** Returns the coins that earn interest. */
export function getInterestBalance({ savings, goalBalance, interestOnGoals }: InterestAccount): number {
  return savings + (interestOnGoals ? goalBalance : 0);
}

/** Returns one period's interest for a member, limited so that savings do not exceed MAX_BALANCE. */
export function calculateMemberInterest(account: InterestAccount): number {
  const interest = calculateInterest(getInterestBalance(account), account.interestBasisPoints);
  return Math.min(interest, MAX_BALANCE - account.savings);
}

/** Returns the first Monday, or the first 1st of a month, that is strictly after `afterDate`. */
export function getNextInterestDate(period: InterestPeriod, afterDate: CalendarDate): CalendarDate {
  return period === 'weekly' ? addDays(getWeekStart(afterDate), 7) : addMonths(getMonthStart(afterDate), 1);
}

/** Lists the payment dates from `firstDate`, which must be a payment date, to `lastDate` inclusive. */
export function listInterestDates(
  period: InterestPeriod,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate[] {
  return listDates(firstDate, lastDate, (date) => getNextInterestDate(period, date));
}

/** Returns the smallest balance whose interest is 1 coin. `basisPoints` must be positive. */
export function calculateMinimumEarningBalance(basisPoints: number): number {
  return Math.ceil(BASIS_POINTS_PER_UNIT / basisPoints);
}

/** Returns one year's compound interest on `balance`, with no deposits or withdrawals. */
export function calculateYearlyInterest(
  balance: number,
  basisPoints: number,
  period: InterestPeriod,
): number {
  let compoundedBalance = balance;
  for (let periodIndex = 0; periodIndex < PERIODS_PER_YEAR[period]; periodIndex += 1) {
    const remainingCapacity = Math.max(0, MAX_BALANCE - compoundedBalance);
    compoundedBalance += Math.min(calculateInterest(compoundedBalance, basisPoints), remainingCapacity);
  }
  return compoundedBalance - balance;
}
