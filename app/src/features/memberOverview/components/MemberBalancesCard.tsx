import type { Member } from '@kaurimi/core/api/members';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { RankPill } from '@/features/achievements/components/RankPill';
import { StreakPill } from '@/features/achievements/components/StreakPill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

/** A larger amount does not fit half of a phone's width. */
const MAX_HALF_WIDTH_COINS = 99_999;

export function MemberBalancesCard({ member }: { member: Member }) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const balances = [
    { bucket: 'spendable', coins: member.spendable },
    { bucket: 'savings', coins: member.savings },
    { bucket: 'goal', coins: member.goalBalance },
  ] as const;
  return (
    <Card>
      <Row>
        <Avatar member={member} />
        <Column grow>
          <Row gap="xs" wrap>
            <RankPill rank={member.rank} />
            <StreakPill streakDays={member.streakDays} />
          </Row>
        </Column>
      </Row>
      <Row gap="sm" align="stretch" wrap>
        {balances
          .filter(({ bucket, coins }) => bucket !== 'goal' || coins > 0)
          .map(({ bucket, coins }) => (
            <Row
              key={bucket}
              align="stretch"
              style={coins > MAX_HALF_WIDTH_COINS ? styles.fullWidth : styles.halfWidth}
            >
              <StatTile
                tone={BUCKET_TONES[bucket]}
                label={t(`common.bucket.${bucket}`)}
                note={formatCoinValue(coins, family)}
              >
                <PulseOnChange value={coins}>
                  <CoinAmount coins={coins} variant="title" />
                </PulseOnChange>
              </StatTile>
            </Row>
          ))}
      </Row>
      {member.held > 0 && (
        <AppText variant="caption" color="secondary">
          {t('approvals.balances.held', { count: member.held })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: 130 },
  fullWidth: { width: '100%' },
});
