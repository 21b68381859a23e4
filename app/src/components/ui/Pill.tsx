import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getToneSurface } from './toneSurface';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. It stretches inside a Column, so put it in a Row. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, getToneSurface(palette, tone)]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: corner.xl,
  },
});
