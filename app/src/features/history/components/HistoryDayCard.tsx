import { Fragment, memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';

import type { HistoryDay } from '../useHistoryDays';
import { HistoryRow } from './HistoryRow';

interface HistoryDayCardProps {
  day: HistoryDay;
  showsMemberNames: boolean;
}

export const HistoryDayCard = memo(function HistoryDayCard({ day, showsMemberNames }: HistoryDayCardProps) {
  const { formatDate } = useLocale();
  return (
    <Card overline={formatDate(day.date, 'weekday')} title={formatDate(day.date, 'fullDate')}>
      {day.entries.map((entry) => (
        <Fragment key={entry.id}>
          <Separator />
          <HistoryRow entry={entry} showsMemberName={showsMemberNames} />
        </Fragment>
      ))}
    </Card>
  );
});
