import type { Breakdown } from '@kaurimi/core/api/leaderboard';
import { StackActions } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MonthTotalsCard({ memberId, months }: { memberId: string; months: Breakdown['months'] }) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card title={t('leaderboard.breakdown.months')}>
      {months.map(({ startDate, coins, taskCount }) => {
        const title = formatDate(startDate, 'monthYear');
        const subtitle = t('leaderboard.row.tasks', { count: taskCount });
        return (
          <ListRow
            key={startDate}
            title={title}
            subtitle={subtitle}
            accessibilityLabel={[title, subtitle, t('common.coins', { count: coins })].join(', ')}
            trailing={<CoinAmount coins={coins} />}
            // navigate() would replace this screen's params, and Back would skip the list of months.
            onPress={() =>
              navigation.dispatch(
                StackActions.push('LeaderboardMember', { memberId, period: 'month', date: startDate }),
              )
            }
          />
        );
      })}
    </Card>
  );
}
