/**
 * Returns how many coins leave each part when a goal's target drops to `target`. The overflow is divided in
 * proportion, and coins left over by rounding come from the parts with the largest remainders.
 */
export function divideOverflow(partCoins: number[], target: number): number[] {
  const saved = partCoins.reduce((sum, coins) => sum + coins, 0);
  const overflow = saved - target;
  if (overflow <= 0) return partCoins.map(() => 0);

  const shares = partCoins.map((coins) => {
    const product = BigInt(coins) * BigInt(overflow);
    return { coins: Number(product / BigInt(saved)), remainder: Number(product % BigInt(saved)) };
  });
  const leftoverCount = overflow - shares.reduce((sum, share) => sum + share.coins, 0);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, leftoverCount);
  return shares.map((share) => (roundedUpShares.includes(share) ? share.coins + 1 : share.coins));
}
