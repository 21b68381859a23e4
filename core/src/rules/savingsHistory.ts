import type { CalendarDate } from './calendar';

interface PeriodTotals {
  startDate: CalendarDate;
  /** The change of the balance during the period, `interest` included. */
  netChange: number;
  interest: number;
}

interface BalanceParts {
  startDate: CalendarDate;
  principal: number;
  interest: number;
}

/**
 * Splits the balance at the end of each period into principal and accumulated interest. `periods` is oldest
 * first and ends with the current period. A withdrawal reduces the principal before it reduces the interest.
 */
export function splitBalanceHistory(
  current: { balance: number; totalInterest: number },
  periods: PeriodTotals[],
): BalanceParts[] {
  let balance = periods.reduce((total, period) => total - period.netChange, current.balance);
  const earlierInterest = periods.reduce((total, period) => total - period.interest, current.totalInterest);
  let interest = Math.min(balance, earlierInterest);
  return periods.map((period) => {
    balance += period.netChange;
    interest = Math.min(balance, interest + period.interest);
    return { startDate: period.startDate, principal: balance - interest, interest };
  });
}
