/** Rounds down, so the result is 100 only when `current` has reached `target`. */
export function calculateProgressPercent(current: number, target: number): number {
  if (current >= target) return 100;
  return Number((BigInt(current) * 100n) / BigInt(target));
}
