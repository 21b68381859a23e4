import type { Member } from '@kaurimi/core/api/members';

export function calculateTotalCoins({ spendable, held, savings, goalBalance }: Member): number {
  return spendable + held + savings + goalBalance;
}
