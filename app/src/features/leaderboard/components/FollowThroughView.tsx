import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import type { RepeatingPeriod } from '@kaurimi/core/rules/leaderboardPeriod';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { useLatestStartDate } from '../useBoardQueries';
import { RankedList } from './RankedList';
import { RankedRow } from './RankedRow';

export function FollowThroughView({ period }: { period: RepeatingPeriod }) {
  const { t, formatPercent } = useLocale();
  const selection = { period, date: useLatestStartDate(period) };
  const query = useApiQuery(leaderboardEndpoints.getFollowThrough, { query: selection });
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Card
      title={t('leaderboard.views.followThrough.title')}
      description={t('leaderboard.views.followThrough.description')}
    >
      <RankedList>
        {query.data.rows.map(({ memberId, place, percent, doneCount, dueCount }) => {
          const percentText = percent !== null && formatPercent(percent);
          const countText =
            dueCount > 0
              ? t('leaderboard.followThrough.done', { done: doneCount, count: dueCount })
              : t('leaderboard.followThrough.nothingDue');
          return (
            <RankedRow
              key={memberId}
              memberId={memberId}
              selection={selection}
              place={place}
              bar={{ score: doneCount, maxScore: dueCount }}
              value={
                <AppText variant="heading" color={percent === 100 ? 'good' : 'text'}>
                  {percentText}
                </AppText>
              }
              accessibilityTexts={[percentText, countText]}
            >
              {percent === 100 ? (
                <Pill icon="checkmark-done" tone="good" label={countText} />
              ) : (
                <Pill label={countText} />
              )}
            </RankedRow>
          );
        })}
      </RankedList>
    </Card>
  );
}
