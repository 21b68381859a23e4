import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { LapsedNotice } from '@/features/plan/components/LapsedNotice';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useIsPremium } from '@/features/plan/useIsPremium';
import { useLocale } from '@/lib/i18n/useLocale';

import { BoardHeaderActions } from '../components/BoardHeaderActions';
import { CoinsView } from '../components/CoinsView';
import { FamilyTrendCard } from '../components/FamilyTrendCard';
import { FollowThroughView } from '../components/FollowThroughView';
import { NextStepBar } from '../components/NextStepBar';
import { PeriodControl } from '../components/PeriodControl';
import { PersonalBestView } from '../components/PersonalBestView';
import { RecapCard } from '../components/RecapCard';
import { ShareView } from '../components/ShareView';
import { ViewSwitcher } from '../components/ViewSwitcher';
import { formatTimeLeft } from '../periodText';
import { useBoardSelection } from '../useBoardSelection';
import { useNextStep } from '../useNextStep';
import { usePeriodFormatter } from '../usePeriodFormatter';

function LatestBoard() {
  const { t } = useLocale();
  const formatPeriod = usePeriodFormatter();
  const isPremium = useIsPremium();
  const { weekQuery, views, view, setView, periods, selection, setPeriod } = useBoardSelection();
  const nextStep = useNextStep(view, selection);
  const { period, date } = selection;
  const timeLeft =
    isPremium && period !== 'all' && formatTimeLeft(getPeriodRange(period, date).endDate, date, t);

  return (
    <ScreenFrame
      title={t('leaderboard.title')}
      subtitle={[formatPeriod(selection), timeLeft].filter(Boolean).join(' · ')}
      headerActions={<BoardHeaderActions />}
      footer={nextStep && <NextStepBar {...nextStep} />}
    >
      <LapsedNotice />
      <QueryBoundary query={weekQuery}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState
              icon="people"
              title={t('leaderboard.noMembers.title')}
              message={t('leaderboard.noMembers.message')}
            />
          ) : (
            <>
              <ViewSwitcher views={views} value={view} onChange={setView} />
              {periods.length > 1 && <PeriodControl periods={periods} value={period} onChange={setPeriod} />}
              {view === 'coins' && <CoinsView selection={selection} />}
              {view === 'personalBest' && <PersonalBestView />}
              {view === 'followThrough' && period !== 'all' && <FollowThroughView period={period} />}
              {view === 'share' && <ShareView selection={selection} />}
              <FamilyTrendCard />
              <RecapCard date={getPeriodRange('week', date, -1).startDate} />
            </>
          )
        }
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function LeaderboardScreen() {
  const { t } = useLocale();
  return (
    <PremiumGate title={t('leaderboard.title')}>
      <LatestBoard />
    </PremiumGate>
  );
}
