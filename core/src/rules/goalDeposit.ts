import type { DepositSource } from '../api/goals';
import type { Member } from '../api/members';
import { calculateInterest } from './interest';

const FIXED_AMOUNTS = [5, 10];

export interface QuickAmount {
  type: 'fixed' | 'all' | 'finish';
  coins: number;
}

/** Lists the one-tap amounts that `availableCoins` can pay and that do not exceed `missingCoins`. */
export function listQuickAmounts(availableCoins: number, missingCoins: number): QuickAmount[] {
  const maxCoins = Math.min(availableCoins, missingCoins);
  if (maxCoins <= 0) return [];
  return [
    ...FIXED_AMOUNTS.filter((coins) => coins < maxCoins).map((coins) => ({ type: 'fixed' as const, coins })),
    { type: maxCoins === missingCoins ? 'finish' : 'all', coins: maxCoins },
  ];
}

/** Returns the interest per period that `coins` would earn in savings, or null when a goal gives up none. */
export function calculateForgoneInterest(
  saver: Pick<Member, 'savings' | 'interestBasisPoints' | 'interestOnGoals'>,
  source: DepositSource,
  coins: number,
): number | null {
  const { savings, interestBasisPoints, interestOnGoals } = saver;
  if (interestBasisPoints === 0 || interestOnGoals) return null;
  const remainingSavings = source === 'savings' ? savings - coins : savings;
  return (
    calculateInterest(remainingSavings + coins, interestBasisPoints) -
    calculateInterest(remainingSavings, interestBasisPoints)
  );
}
