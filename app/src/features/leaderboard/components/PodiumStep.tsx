import type { MemberProfile } from '@kaurimi/core/api/members';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { corner, durationMs, space } from '@/design/metrics';
import { coinColors, type Palette } from '@/design/palette';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { formatNames } from '../memberNames';
import { formatPlace } from '../periodText';
import { AvatarStack } from './AvatarStack';

const STEPS = {
  1: { minHeight: 72, avatarSize: 60 },
  2: { minHeight: 56, avatarSize: 48 },
  3: { minHeight: 40, avatarSize: 48 },
} as const;
const TIED_AVATAR_SIZE = 34;

interface PodiumStepProps {
  place: keyof typeof STEPS;
  members: MemberProfile[];
  coins: number;
}

function getStepColors({ tones }: Palette, place: number) {
  if (place === 1) return { backgroundColor: coinColors.face, color: coinColors.line };
  const { border, text } = place === 2 ? tones.accent : tones.good;
  return { backgroundColor: border, color: text };
}

export function PodiumStep({ place, members, coins }: PodiumStepProps) {
  const { backgroundColor, color } = getStepColors(usePalette(), place);
  const { t, formatNumber } = useLocale();
  const { minHeight, avatarSize } = STEPS[place];
  const names = formatNames(members, t);
  return (
    <View
      accessible
      role="img"
      aria-label={[formatPlace(place, t), names, t('common.coins', { count: coins })].join(', ')}
      style={styles.column}
    >
      <Animated.View key={names} entering={ZoomIn.duration(durationMs.slow)}>
        <AvatarStack members={members} size={members.length > 1 ? TIED_AVATAR_SIZE : avatarSize} />
      </Animated.View>
      <AppText variant="captionStrong" align="center" style={styles.names}>
        {names}
      </AppText>
      <PulseOnChange value={coins}>
        <CoinAmount coins={coins} variant="captionStrong" />
      </PulseOnChange>
      <View style={[styles.step, { minHeight, backgroundColor }]}>
        <AppText variant="display" style={{ color }}>
          {formatNumber(place)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: 160, alignItems: 'center', gap: space.xxs },
  names: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
  },
});
