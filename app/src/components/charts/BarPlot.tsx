import Svg from 'react-native-svg';
// The package root would add every chart type to the bundle, since Metro does not remove unused exports.
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryGroup } from 'victory-native/lib/components/victory-group';
import { VictoryStack } from 'victory-native/lib/components/victory-stack';

import { space } from '@/design/metrics';
import { getTextStyle } from '@/design/textStyles';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { getValueDomain, listLabelledIndexes } from './plotScale';
import type { ChartData } from './types';

/** An upper estimate, because SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 8;
const MAX_BAR_WIDTH = 36;
const BAR_FILL_RATIO = 0.7;
const VALUE_TICK_COUNT = 4;

export function BarPlot({ width, height, ...chartData }: ChartData & { width: number; height: number }) {
  const palette = usePalette();
  const { language, formatNumber } = useLocale();
  const { categories, series, isStacked } = chartData;
  if (categories.length === 0 || series.length === 0) return null;

  const valueDomain = getValueDomain(chartData, VALUE_TICK_COUNT);
  const valueLabelLength = Math.max(...valueDomain.map((value) => formatNumber(value).length));
  const padding = {
    top: space.md,
    right: space.md,
    bottom: space.xxxl,
    left: valueLabelLength * CHARACTER_WIDTH + space.md,
  };
  const categoryWidth = Math.max(1, width - padding.left - padding.right) / categories.length;
  const barCount = isStacked ? 1 : series.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (categoryWidth * BAR_FILL_RATIO) / barCount);
  const categoryLabelWidth = Math.max(...categories.map(({ length }) => length)) * CHARACTER_WIDTH + space.xs;

  const { fontFamily, fontSize } = getTextStyle('label', language);
  const tickLabels = { fontFamily, fontSize, letterSpacing: 0, fill: palette.secondary, padding: space.sm };
  const bars = series.map(({ name, color, values }) => (
    <VictoryBar
      key={name}
      data={categories.map((_category, index) => ({ x: index, y: values[index] ?? 0 }))}
      barWidth={barWidth}
      style={{ data: { fill: color } }}
    />
  ));

  return (
    // Victory's own container claims every touch, which would stop the screen from scrolling.
    <Svg width={width} height={height}>
      <VictoryChart
        standalone={false}
        width={width}
        height={height}
        padding={padding}
        domain={{ x: [-0.5, categories.length - 0.5], y: valueDomain }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={padding.left}
          tickCount={VALUE_TICK_COUNT}
          tickFormat={(value: number) => formatNumber(value)}
          style={{ axis: { stroke: 'none' }, grid: { stroke: palette.divider }, tickLabels }}
        />
        <VictoryAxis
          crossAxis={false}
          orientation="bottom"
          offsetY={padding.bottom}
          tickValues={listLabelledIndexes(categories.length, Math.ceil(categoryLabelWidth / categoryWidth))}
          tickFormat={(index: number) => categories[index] ?? ''}
          style={{ axis: { stroke: palette.border }, tickLabels }}
        />
        {barCount === 1 ? (
          <VictoryStack>{bars}</VictoryStack>
        ) : (
          <VictoryGroup offset={barWidth}>{bars}</VictoryGroup>
        )}
      </VictoryChart>
    </Svg>
  );
}
