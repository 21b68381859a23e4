/**
 * Divides `total` in proportion to integer `weights`, with the largest remainder method. The amounts sum to
 * `total`, and on equal remainders the lower index gets the extra coin. At least one weight must be positive.
 */
export function apportionCoins(total: number, weights: number[]): number[] {
  const weightSum = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  const quotas = weights.map((weight, index) => {
    const product = BigInt(total) * BigInt(weight);
    return { index, amount: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const unassignedCoins = total - quotas.reduce((sum, { amount }) => sum + amount, 0);
  const roundedUpQuotas = [...quotas]
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, unassignedCoins);
  return quotas.map((quota) => (roundedUpQuotas.includes(quota) ? quota.amount + 1 : quota.amount));
}
