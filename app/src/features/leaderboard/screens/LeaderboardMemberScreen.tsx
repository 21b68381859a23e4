import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import type { MemberProfile } from '@kaurimi/core/api/members';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { BreakdownSummaryCard } from '../components/BreakdownSummaryCard';
import { EarningsCard } from '../components/EarningsCard';
import { MonthTotalsCard } from '../components/MonthTotalsCard';
import { parsePeriodParams, type PeriodSelection } from '../periodParams';
import { useLastBoardDate } from '../useBoardQueries';
import { usePeriodFormatter } from '../usePeriodFormatter';

function MemberBreakdown({ member, selection }: { member: MemberProfile; selection: PeriodSelection }) {
  const { t, formatDate } = useLocale();
  const formatPeriod = usePeriodFormatter();
  const query = useApiQuery(leaderboardEndpoints.getBreakdown, {
    params: { id: member.id },
    query: selection,
  });
  return (
    <ScreenFrame title={member.name} subtitle={formatPeriod(selection)}>
      <QueryBoundary query={query}>
        {(breakdown) => (
          <>
            <BreakdownSummaryCard
              member={member}
              breakdown={breakdown}
              isWeek={selection.period === 'week'}
            />
            {breakdown.days.map(({ date, coins, earnings }) => (
              <EarningsCard
                key={date}
                title={formatDate(date, 'weekdayDate')}
                coins={coins}
                earnings={earnings}
              />
            ))}
            {breakdown.months.length > 0 && (
              <MonthTotalsCard memberId={member.id} months={breakdown.months} />
            )}
            {breakdown.pendingEarnings.length > 0 && (
              <EarningsCard
                tone="warning"
                title={t('leaderboard.breakdown.pendingTitle')}
                description={t('leaderboard.breakdown.pendingDescription')}
                earnings={breakdown.pendingEarnings}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function LeaderboardMemberScreen({ route }: ScreenProps<'LeaderboardMember'>) {
  const { t } = useLocale();
  const member = useProfile(route.params?.memberId ?? null);
  const selection = parsePeriodParams(route.params, useLastBoardDate());
  return (
    <PremiumGate title={t('leaderboard.title')}>
      {member ? (
        <MemberBreakdown member={member} selection={selection} />
      ) : (
        <ScreenFrame title={t('leaderboard.title')}>
          <EmptyState
            icon="person"
            title={t('leaderboard.breakdown.missingTitle')}
            message={t('leaderboard.breakdown.missingMessage')}
          />
        </ScreenFrame>
      )}
    </PremiumGate>
  );
}
