import { UNDO_WINDOW_HOURS } from '@kaurimi/core/api/requests';
import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PauseRow } from '@/features/memberOverview/components/PauseRow';
import { getTaskOwnerId } from '@/features/tasks/taskPermissions';
import { OwnTasksSection } from '@/features/today/components/OwnTasksSection';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { FamilyBalancesCard } from './FamilyBalancesCard';

/** Everything below the queue. Memoized, so that a decision does not re-render it. */
export const HomeSections = memo(function HomeSections() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, profiles, tasks } = useOverview();
  const hasChild = profiles.some(({ role }) => role === 'child');
  const isEarner = !hasChild || tasks.some((task) => getTaskOwnerId(task) === viewer.id);
  return (
    <>
      {isEarner && <OwnTasksSection />}
      <FamilyBalancesCard />
      <Card>
        <ListRow
          leading={<IconTile icon="arrow-undo" />}
          title={t('approvals.recent.title')}
          subtitle={t('approvals.recent.subtitle', { hours: UNDO_WINDOW_HOURS })}
          onPress={() => navigation.navigate('RecentApprovals')}
        />
        {hasChild && (
          <ListRow
            leading={<IconTile icon="sparkles" />}
            title={t('taskEditor.starter.title')}
            subtitle={t('taskEditor.starter.summary')}
            onPress={() => navigation.navigate('StarterTasks')}
          />
        )}
        <PauseRow memberId={null} />
      </Card>
    </>
  );
});
