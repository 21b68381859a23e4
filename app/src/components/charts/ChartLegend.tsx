import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { corner } from '@/design/metrics';

import type { ChartData } from './types';

export function ChartLegend({ series }: Pick<ChartData, 'series'>) {
  return (
    <Row justify="center" wrap>
      {series.map(({ name, color }) => (
        <Row key={name} gap="xs" style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption" color="secondary">
            {name}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: corner.pill },
});
