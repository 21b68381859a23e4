import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { getToneSurface } from '@/components/ui/toneSurface';
import { Touchable } from '@/components/ui/Touchable';
import { corner, durationMs, space } from '@/design/metrics';
import { getMemberColor } from '@/design/palette';
import { createStyleHook, usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { PeriodSelection } from '../periodParams';
import { formatPlace } from '../periodText';
import { PlaceMarker } from './PlaceMarker';
import { ScoreBar, type ScoreBarValues } from './ScoreBar';

const REORDER_TRANSITION = LinearTransition.duration(durationMs.slow);

interface RankedRowProps {
  memberId: string;
  /** The period whose breakdown a tap opens. */
  selection: PeriodSelection;
  /** null for a member with no place yet. Omitted in a view that has no places. */
  place?: number | null;
  placesGained?: number;
  bar: ScoreBarValues;
  /** The figure at the end of the first line. */
  value: ReactNode;
  /** What `value` and `children` show, for screen readers. Entries that are `false` are skipped. */
  accessibilityTexts: (string | false)[];
  /** Shown below the bar. */
  children: ReactNode;
}

/** A member's row in any view. It slides to its new position when the order changes. */
export function RankedRow({
  memberId,
  selection,
  place,
  placesGained = 0,
  bar,
  value,
  accessibilityTexts,
  children,
}: RankedRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const member = useProfile(memberId);
  const isViewer = useViewer().id === memberId;
  if (!member) return null;

  const labelParts = [
    member.name,
    isViewer && t('leaderboard.you'),
    place && formatPlace(place, t),
    ...accessibilityTexts,
  ];
  return (
    <Animated.View role="listitem" layout={REORDER_TRANSITION}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('leaderboard.row.hint')}
        onPress={() => navigation.navigate('LeaderboardMember', { memberId, ...selection })}
        style={[styles.row, isViewer && styles.viewerRow]}
      >
        <Row gap="sm">
          {place !== undefined && <PlaceMarker place={place} placesGained={placesGained} />}
          <Avatar member={member} size={40} />
          <Column gap="xs" grow>
            <Row gap="sm" wrap>
              <AppText variant="bodyStrong">{member.name}</AppText>
              {isViewer && <Pill tone="accent" label={t('leaderboard.you')} />}
              <Row style={styles.value}>
                <PulseOnChange value={bar.score}>{value}</PulseOnChange>
              </Row>
            </Row>
            <ScoreBar {...bar} color={getMemberColor(palette, member.colorIndex)} />
          </Column>
        </Row>
        <Row gap="xs" wrap>
          {children}
        </Row>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: palette.transparent,
    backgroundColor: palette.card,
  },
  viewerRow: getToneSurface(palette, 'accent'),
  value: { marginLeft: 'auto' },
}));
