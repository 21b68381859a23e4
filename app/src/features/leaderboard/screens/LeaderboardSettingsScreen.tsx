import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { BoardSettingsForm } from '../components/BoardSettingsForm';

function BoardSettings() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const query = useApiQuery(leaderboardEndpoints.getSettings, {}, { enabled: hasParentRights });
  if (hasParentRights && query.data) return <BoardSettingsForm settings={query.data} />;
  return (
    <ScreenFrame title={t('leaderboard.settings.title')}>
      {hasParentRights ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="lock-closed"
          title={t('refusals.parentRequired')}
          message={t('leaderboard.settings.askParent')}
        />
      )}
    </ScreenFrame>
  );
}

export function LeaderboardSettingsScreen() {
  const { t } = useLocale();
  return (
    <PremiumGate title={t('leaderboard.settings.title')}>
      <BoardSettings />
    </PremiumGate>
  );
}
