import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { useLatestStartDate, usePersonalBests } from '../useBoardQueries';
import { PersonalProgressRow } from './PersonalProgressRow';
import { PersonalStats } from './PersonalStats';
import { RankedList } from './RankedList';

export function PersonalBestView() {
  const { t } = useLocale();
  const viewer = useViewer();
  const date = useLatestStartDate('week');
  const query = usePersonalBests();
  if (!query.data) return <QueryFallback query={query} />;

  const { rows } = query.data;
  const viewerRow = rows.find(({ memberId }) => memberId === viewer.id);
  return (
    <Card
      title={t('leaderboard.views.personalBest.title')}
      description={t('leaderboard.views.personalBest.description')}
    >
      {viewerRow && <PersonalStats row={viewerRow} />}
      <RankedList>
        {rows.map((row) => (
          <PersonalProgressRow key={row.memberId} row={row} date={date} />
        ))}
      </RankedList>
    </Card>
  );
}
