import type { PersonalBestRow } from '@kaurimi/core/api/leaderboard';

import { Row } from '@/components/layout/Row';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';

import { usePeriodFormatter } from '../usePeriodFormatter';

/** The viewer's own two targets. Renders nothing until a week with coins has ended. */
export function PersonalStats({ row: { averageCoins, recordWeek } }: { row: PersonalBestRow }) {
  const { t } = useLocale();
  const formatPeriod = usePeriodFormatter();
  if (!recordWeek) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      <StatTile
        tone="accent"
        label={t('leaderboard.personal.average')}
        note={t('leaderboard.personal.averageNote')}
      >
        <CoinAmount coins={averageCoins} variant="title" />
      </StatTile>
      <StatTile
        tone="warning"
        label={t('leaderboard.personal.record')}
        note={formatPeriod({ period: 'week', date: recordWeek.startDate })}
      >
        <CoinAmount coins={recordWeek.coins} variant="title" />
      </StatTile>
    </Row>
  );
}
