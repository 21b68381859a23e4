import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import { sumCoins } from '@kaurimi/core/rules/leaderboardViews';

import { BarChart } from '@/components/charts/BarChart';
import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Pill } from '@/components/ui/Pill';
import { usePalette } from '@/design/theme';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useLatestStartDate } from '../useBoardQueries';
import { usePeriodFormatter } from '../usePeriodFormatter';

function ComparisonPill({ difference }: { difference: number }) {
  const { t } = useLocale();
  const count = Math.abs(difference);
  if (difference > 0)
    return <Pill tone="good" icon="trending-up" label={t('leaderboard.trend.ahead', { count })} />;
  if (difference < 0)
    return <Pill tone="accent" icon="flag" label={t('leaderboard.trend.behind', { count })} />;
  return <Pill label={t('leaderboard.trend.level')} />;
}

/** Secondary to the board, so it renders nothing until it has coins to show. */
export function FamilyTrendCard() {
  const { t, formatDate } = useLocale();
  const { accent } = usePalette();
  const navigation = useAppNavigation();
  const formatPeriod = usePeriodFormatter();
  const date = useLatestStartDate('week');
  const weeks = useApiQuery(leaderboardEndpoints.getTrend, { query: { date } }).data?.weeks ?? [];
  if (sumCoins(weeks) === 0) return null;

  const values = weeks.map(({ coins }) => coins);
  const [previousCoins = 0, coins = 0] = values.slice(-2);
  return (
    <Card
      overline={formatPeriod({ period: 'week', date })}
      title={t('leaderboard.trend.title')}
      trailing={
        <PulseOnChange value={coins}>
          <CoinAmount coins={coins} variant="title" />
        </PulseOnChange>
      }
    >
      <Row>
        <ComparisonPill difference={coins - previousCoins} />
      </Row>
      <BarChart
        label={t('leaderboard.trend.chart')}
        categories={weeks.map(({ startDate }) => formatDate(startDate, 'dayMonthShort'))}
        series={[{ name: t('leaderboard.coinsEarned'), color: accent, values }]}
      />
      <Button
        variant="outline"
        label={t('leaderboard.trend.openHistory')}
        onPress={() => navigation.navigate('LeaderboardHistory')}
      />
    </Card>
  );
}
