import { addDays, addMonths, type CalendarDate, getMonthStart, getWeekStart } from './calendar';
import { MAX_BALANCE } from './limits';

type InterestPeriod = 'weekly' | 'monthly';

const BASIS_POINTS_PER_UNIT = 10_000;
const PERIODS_PER_YEAR: Record<InterestPeriod, number> = { weekly: 52, monthly: 12 };

/** Returns floor(balance × rate) for one period. 1% is 100 `basisPoints`. */
export function calculateInterest(balance: number, basisPoints: number): number {
  return Number((BigInt(balance) * BigInt(basisPoints)) / BigInt(BASIS_POINTS_PER_UNIT));
}

/** Returns the first Monday, or the first 1st of a month, that is strictly after `afterDate`. */
export function getNextInterestDate(period: InterestPeriod, afterDate: CalendarDate): CalendarDate {
  return period === 'weekly' ? addDays(getWeekStart(afterDate), 7) : addMonths(getMonthStart(afterDate), 1);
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
