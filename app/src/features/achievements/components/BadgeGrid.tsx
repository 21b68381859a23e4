import type { EarnedBadge } from '@kaurimi/core/api/rewards';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import type { BadgeDefinition } from '../badges';
import { Medal } from './Medal';

interface BadgeGridProps {
  definitions: BadgeDefinition[];
  earnedBadges: EarnedBadge[];
}

export function BadgeGrid({ definitions, earnedBadges }: BadgeGridProps) {
  const { t, formatInstant } = useLocale();
  const { timeZone } = useFamily();

  /** Returns null for a badge that is not earned. */
  function getEarnedCaption(code: string | null): string | null {
    if (code === null) return t('achievements.badges.fromStart');
    const badge = earnedBadges.find((earnedBadge) => earnedBadge.code === code);
    if (!badge) return null;
    return t('achievements.badges.earnedOn', {
      date: formatInstant(badge.earnedAt, timeZone, 'dayMonthShort'),
    });
  }

  return (
    <Row wrap>
      {definitions.map(({ code, emoji, name, lockedCaption }) => {
        const earnedCaption = getEarnedCaption(code);
        const caption = earnedCaption ?? lockedCaption;
        return (
          <Column
            key={name}
            accessible
            role="img"
            aria-label={`${name}, ${caption}`}
            gap="xxs"
            align="center"
            style={styles.badge}
          >
            <Medal emoji={emoji} isLocked={earnedCaption === null} />
            <AppText variant="captionStrong" align="center">
              {name}
            </AppText>
            <AppText variant="label" color={earnedCaption ? 'good' : 'secondary'} align="center">
              {caption}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { flexGrow: 1, flexBasis: 104, alignSelf: 'flex-start' } });
