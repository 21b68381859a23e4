import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { addDays, addPeriods, getWeekStart } from '@kaurimi/core/rules/calendar';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';
import { useState } from 'react';

import { Row } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { WeekGridTable } from './WeekGridTable';

export function WeekGridCard({ memberId }: { memberId: string }) {
  const { t, formatDate } = useLocale();
  const { family, today } = useOverview();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const startDate = addPeriods(getWeekStart(today), 'weekly', -weeksAgo);
  const query = useApiQuery(taskEndpoints.getWeekGrid, {
    params: { id: memberId },
    query: { date: startDate },
  });
  return (
    <Card
      title={weeksAgo === 0 ? t('approvals.week.current') : t('approvals.week.earlier', { count: weeksAgo })}
      description={t('approvals.week.range', {
        start: formatDate(startDate, 'dayMonthShort'),
        end: formatDate(addDays(startDate, 6), 'dayMonthShort'),
      })}
      trailing={
        <Row gap="xxs">
          <IconButton
            icon="chevron-back"
            label={t('approvals.week.previous')}
            isDisabled={startDate <= getLocalDate(family.createdAt, family.timeZone)}
            onPress={() => setWeeksAgo(weeksAgo + 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('approvals.week.next')}
            isDisabled={weeksAgo === 0}
            onPress={() => setWeeksAgo(weeksAgo - 1)}
          />
        </Row>
      }
    >
      <QueryBoundary query={query}>{(grid) => <WeekGridTable grid={grid} today={today} />}</QueryBoundary>
    </Card>
  );
}
