/** Never negative, although a parent can lower `dailySpendLimit` below `spentCoins`. */
export function calculateRemainingLimit(dailySpendLimit: number, spentCoins: number): number {
  return Math.max(0, dailySpendLimit - spentCoins);
}
