import type { MemberProfile } from '@kaurimi/core/api/members';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Icon } from '@/components/ui/Icon';
import { corner, durationMs, space } from '@/design/metrics';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { formatNames } from '../memberNames';
import { formatPlace } from '../periodText';
import { AvatarStack } from './AvatarStack';

const STEPS = {
  1: { minHeight: 76, avatarSize: 60, tone: 'warning' },
  2: { minHeight: 54, avatarSize: 48, tone: 'accent' },
  3: { minHeight: 38, avatarSize: 48, tone: 'good' },
} as const;
const TIED_AVATAR_SIZE = 34;

interface PodiumStepProps {
  place: keyof typeof STEPS;
  members: MemberProfile[];
  coins: number;
}

export function PodiumStep({ place, members, coins }: PodiumStepProps) {
  const { tones } = usePalette();
  const { t, formatNumber } = useLocale();
  const { minHeight, avatarSize, tone } = STEPS[place];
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
      <View style={[styles.step, { minHeight, backgroundColor: tones[tone].border }]}>
        {place === 1 && <Icon name="trophy" tone={tone} />}
        <AppText variant="title" tone={tone}>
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
