export interface RewardSplit {
  spendable: number;
  savings: number;
}

/** Savings receive floor(coins × savePercent ÷ 100) and spendable receives the remainder. */
export function splitReward(coins: number, savePercent: number): RewardSplit {
  const savings = Number((BigInt(coins) * BigInt(savePercent)) / 100n);
  return { spendable: coins - savings, savings };
}
