import type { ChartData } from './types';

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value axis's range. It includes 0 and reaches at least `tickCount`, so ticks are integers. */
export function getValueDomain(
  { categories, series, isStacked }: ChartData,
  tickCount: number,
): [number, number] {
  const barEnds = categories.flatMap((_category, index) => {
    const values = series.map((item) => item.values[index] ?? 0);
    if (!isStacked) return values;
    return [sumValues(values.filter((value) => value < 0)), sumValues(values.filter((value) => value > 0))];
  });
  return [Math.min(0, ...barEnds), Math.max(tickCount, ...barEnds)];
}

/** Lists every `step`-th index, counted from the last category so that the latest one has a label. */
export function listLabelledIndexes(categoryCount: number, step: number): number[] {
  return Array.from({ length: categoryCount }, (_, index) => index).filter(
    (index) => (categoryCount - 1 - index) % step === 0,
  );
}
