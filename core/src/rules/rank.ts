/** The minimum `lifetimeEarned` of ranks 1 to 6. */
export const RANK_THRESHOLDS = [0, 100, 300, 700, 1500, 3000] as const;

export function calculateRank(lifetimeEarned: number): number {
  return RANK_THRESHOLDS.filter((threshold) => lifetimeEarned >= threshold).length;
}

/** Returns the coins earned within the current rank and the coins that it spans, or null at the top rank. */
export function calculateRankProgress(lifetimeEarned: number): { earned: number; required: number } | null {
  const rank = calculateRank(lifetimeEarned);
  const [currentThreshold, nextThreshold] = RANK_THRESHOLDS.slice(rank - 1);
  if (currentThreshold === undefined || nextThreshold === undefined) return null;
  return { earned: lifetimeEarned - currentThreshold, required: nextThreshold - currentThreshold };
}
