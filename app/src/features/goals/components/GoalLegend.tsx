import type { Goal } from '@kaurimi/core/api/goals';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { corner } from '@/design/metrics';

import { useGoalSegments } from '../useGoalSegments';

/** Names each part of the bar, in the bar's order. Renders nothing when the bar has one part. */
export function GoalLegend({ goal }: { goal: Goal }) {
  const segments = useGoalSegments(goal);
  if (!segments) return null;
  return (
    <Column gap="xs">
      {segments.map(({ key, label, value, color }) => (
        <Row key={key} gap="sm">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
          <CoinAmount coins={value} variant="captionStrong" />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: corner.pill },
  label: { flexGrow: 1 },
});
