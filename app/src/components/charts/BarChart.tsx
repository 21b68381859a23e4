import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Spinner } from '@/components/ui/Spinner';
import { useLocale } from '@/lib/i18n/useLocale';

import { ChartLegend } from './ChartLegend';
import { PlotBoundary } from './PlotBoundary';
import type { ChartData } from './types';

const PLOT_HEIGHT = 180;

// victory-native is large, so it is evaluated only when the first chart is shown.
const BarPlot = lazy(async () => ({ default: (await import('./BarPlot')).BarPlot }));

interface BarChartProps extends ChartData {
  /** Names the chart for screen readers, which then read every value. */
  label: string;
}

export function BarChart({ label, ...chartData }: BarChartProps) {
  const { formatNumber } = useLocale();
  const [width, setWidth] = useState(0);
  const { categories, series } = chartData;
  const categoryTexts = categories.map((category, index) => {
    const valueTexts = series.map(({ name, values }) => `${name} ${formatNumber(values[index] ?? 0)}`);
    return `${category}: ${valueTexts.join(', ')}`;
  });

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={[label, ...categoryTexts].join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.plot}>
          <PlotBoundary fallbackText={categoryTexts.join('\n')}>
            <Suspense fallback={<Spinner />}>
              {width > 0 && <BarPlot {...chartData} width={width} height={PLOT_HEIGHT} />}
            </Suspense>
          </PlotBoundary>
        </View>
      </View>
      <ChartLegend series={series} />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: PLOT_HEIGHT, justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
