import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocale } from '@/lib/i18n/useLocale';

interface PlaceMarkerProps {
  place: number | null;
  /** Negative when places were lost. */
  placesGained: number;
}

export function PlaceMarker({ place, placesGained }: PlaceMarkerProps) {
  const { formatNumber } = useLocale();
  // A drop uses the muted color, because the danger color would discourage a child.
  const movementColor = placesGained > 0 ? 'good' : 'muted';
  return (
    <View style={styles.marker}>
      {place === null ? (
        <Icon name="sparkles-outline" color="muted" size={18} />
      ) : (
        <AppText variant="heading">{formatNumber(place)}</AppText>
      )}
      {placesGained !== 0 && (
        <View style={styles.movement}>
          <Icon name={placesGained > 0 ? 'caret-up' : 'caret-down'} color={movementColor} size={12} />
          <AppText variant="label" color={movementColor}>
            {formatNumber(Math.abs(placesGained))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 28, alignItems: 'center' },
  movement: { flexDirection: 'row', alignItems: 'center' },
});
