export interface ChartSeries {
  name: string;
  color: string;
  /** One value for each category. */
  values: readonly number[];
}

export interface ChartData {
  /** Localized labels of the horizontal axis. */
  categories: readonly string[];
  series: readonly ChartSeries[];
  /** Stacks the series of a category instead of drawing them side by side. */
  isStacked?: boolean;
}
