/** The minimum `lifetimeEarned` of ranks 1 to 6. */
export const RANK_THRESHOLDS = [0, 100, 300, 700, 1500, 3000] as const;

export function calculateRank(lifetimeEarned: number): number {
  return RANK_THRESHOLDS.filter((threshold) => lifetimeEarned >= threshold).length;
}
