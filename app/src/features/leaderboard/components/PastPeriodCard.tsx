import type { PastPeriod } from '@kaurimi/core/api/leaderboard';
import type { RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatNames } from '../memberNames';
import { usePeriodFormatter } from '../usePeriodFormatter';
import { AvatarStack } from './AvatarStack';
import { ProvisionalPill } from './ProvisionalPill';

export function PastPeriodCard({ period, result }: { period: RepeatingPeriod; result: PastPeriod }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const formatPeriod = usePeriodFormatter();
  const winners = useProfiles().filter(({ id }) => result.winnerIds.includes(id));
  const selection = { period, date: result.startDate };
  const title = formatPeriod(selection);
  const subtitle =
    winners.length > 0
      ? t('leaderboard.history.winners', { names: formatNames(winners, t), count: result.winningCoins })
      : t('leaderboard.history.noWinner');
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, subtitle, result.isProvisional && t('leaderboard.provisional.label')]
          .filter(Boolean)
          .join(', ')}
        trailing={<AvatarStack members={winners} size={32} />}
        onPress={() => navigation.navigate('LeaderboardPeriod', selection)}
      >
        {result.isProvisional && <ProvisionalPill />}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
