import { apportionCoins } from './apportion';

/** Returns how many coins leave each part, in proportion to its size, when a goal's target drops to `target`. */
export function divideOverflow(partCoins: number[], target: number): number[] {
  const overflow = partCoins.reduce((sum, coins) => sum + coins, 0) - target;
  return overflow > 0 ? apportionCoins(overflow, partCoins) : partCoins.map(() => 0);
}
