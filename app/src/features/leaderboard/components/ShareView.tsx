import { calculateSharePercent, sumCoins } from '@kaurimi/core/rules/leaderboardViews';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { PeriodSelection } from '../periodParams';
import { useLeaderboard } from '../useBoardQueries';
import { RankedList } from './RankedList';
import { RankedRow } from './RankedRow';

/** Adults in the order in which they joined, unranked, each with their share of the total coins. */
export function ShareView({ selection }: { selection: PeriodSelection }) {
  const { t, formatPercent } = useLocale();
  const adults = useProfiles().filter(({ role }) => role !== 'child');
  const query = useLeaderboard(selection);
  if (!query.data) return <QueryFallback query={query} />;

  const { rows, period, startDate } = query.data;
  const adultRows = adults.flatMap(({ id }) => rows.find(({ memberId }) => memberId === id) ?? []);
  const totalCoins = sumCoins(adultRows);
  return (
    <Card title={t('leaderboard.views.share.title')} description={t('leaderboard.views.share.description')}>
      <RankedList>
        {adultRows.map(({ memberId, coins, taskCount }) => {
          const percentText = formatPercent(calculateSharePercent(coins, totalCoins));
          const coinsText = t('common.coins', { count: coins });
          const taskText = t('leaderboard.row.tasks', { count: taskCount });
          return (
            <RankedRow
              key={memberId}
              memberId={memberId}
              selection={{ period, date: startDate }}
              bar={{ score: coins, maxScore: totalCoins }}
              value={<AppText variant="heading">{percentText}</AppText>}
              accessibilityTexts={[percentText, taskText, coinsText]}
            >
              <Pill icon="checkmark" tone="good" label={taskText} />
              <Pill label={coinsText} />
            </RankedRow>
          );
        })}
      </RankedList>
    </Card>
  );
}
