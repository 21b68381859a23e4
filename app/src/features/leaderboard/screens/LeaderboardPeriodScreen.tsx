import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Notice } from '@/components/ui/Notice';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CoinsView } from '../components/CoinsView';
import { PeriodPager } from '../components/PeriodPager';
import { RecapCard } from '../components/RecapCard';
import { parsePeriodParams, type PeriodSelection } from '../periodParams';
import { useLastBoardDate, useLeaderboard } from '../useBoardQueries';
import { usePeriodFormatter } from '../usePeriodFormatter';

function PeriodBoard({ selection }: { selection: PeriodSelection }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const formatPeriod = usePeriodFormatter();
  const isProvisional = useLeaderboard(selection).data?.isProvisional;
  return (
    <ScreenFrame
      title={formatPeriod(selection)}
      subtitle={t('leaderboard.title')}
      footer={<PeriodPager selection={selection} onChange={(date) => navigation.setParams({ date })} />}
    >
      {isProvisional && (
        <Notice
          tone="warning"
          icon="hourglass"
          title={t('leaderboard.provisional.label')}
          message={t('leaderboard.provisional.message')}
        />
      )}
      <CoinsView selection={selection} />
      {selection.period === 'week' && <RecapCard date={selection.date} />}
    </ScreenFrame>
  );
}

export function LeaderboardPeriodScreen({ route }: ScreenProps<'LeaderboardPeriod'>) {
  const { t } = useLocale();
  const selection = parsePeriodParams(route.params, useLastBoardDate());
  return (
    <PremiumGate title={t('leaderboard.title')}>
      <PeriodBoard selection={selection} />
    </PremiumGate>
  );
}
