/** A coin rate is stored as an integer with 4 implied decimals: 0.5 is 5000. */
const COIN_RATE_SCALE = 10_000;
const BASIS_POINTS_PER_PERCENT = 100;
const CENTS_PER_UNIT = 100n;

export function scaleCoinRate(coinRate: number): number {
  return Math.round(coinRate * COIN_RATE_SCALE);
}

export function unscaleCoinRate(coinRateScaled: number): number {
  return coinRateScaled / COIN_RATE_SCALE;
}

export function convertPercentToBasisPoints(percent: number): number {
  return Math.round(percent * BASIS_POINTS_PER_PERCENT);
}

export function convertBasisPointsToPercent(basisPoints: number): number {
  return basisPoints / BASIS_POINTS_PER_PERCENT;
}

/** Returns coins ÷ rate as a decimal string with 2 decimals, rounded half up: "5.00". */
export function convertCoinsToMoney(coins: number, coinRateScaled: number): string {
  const numerator = BigInt(Math.abs(coins)) * BigInt(COIN_RATE_SCALE) * CENTS_PER_UNIT;
  const denominator = BigInt(coinRateScaled);
  const cents = (2n * numerator + denominator) / (2n * denominator);
  const sign = coins < 0 && cents > 0n ? '-' : '';
  return `${sign}${cents / CENTS_PER_UNIT}.${String(cents % CENTS_PER_UNIT).padStart(2, '0')}`;
}

/** Returns the coins that cover `moneyAmount` (at most 2 decimals), rounded up. */
export function convertMoneyToCoins(moneyAmount: number, coinRateScaled: number): number {
  const cents = BigInt(moneyAmount.toFixed(2).replace('.', ''));
  const denominator = BigInt(COIN_RATE_SCALE) * CENTS_PER_UNIT;
  return Number((cents * BigInt(coinRateScaled) + denominator - 1n) / denominator);
}
