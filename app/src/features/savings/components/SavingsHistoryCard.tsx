import { type InterestPeriod, interestPeriodSchema, type Member } from '@kaurimi/core/api/members';
import { savingsEndpoints, type SavingsSnapshot } from '@kaurimi/core/api/savings';
import { useState } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { coinColors } from '@/design/palette';
import { usePalette } from '@/design/theme';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

function SavingsChart({ snapshots, period }: { snapshots: SavingsSnapshot[]; period: InterestPeriod }) {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  if (snapshots.every(({ principal, interest }) => principal + interest === 0)) {
    return (
      <EmptyState
        icon="bar-chart"
        title={t('savings.history.emptyTitle')}
        message={t('savings.history.emptyMessage')}
      />
    );
  }
  const dateStyle = period === 'weekly' ? 'dayMonthShort' : 'monthShort';
  return (
    <BarChart
      label={t('savings.history.title')}
      isStacked
      categories={snapshots.map(({ startDate }) => formatDate(startDate, dateStyle))}
      series={[
        {
          name: t('savings.history.principal'),
          color: palette.accent,
          values: snapshots.map(({ principal }) => principal),
        },
        {
          name: t('savings.history.interest'),
          color: coinColors.rim,
          values: snapshots.map(({ interest }) => interest),
        },
      ]}
    />
  );
}

export function SavingsHistoryCard({ member }: { member: Member }) {
  const { t } = useLocale();
  const [period, setPeriod] = useState(member.interestBasisPoints > 0 ? member.interestPeriod : 'weekly');
  const query = useApiQuery(savingsEndpoints.listHistory, { query: { memberId: member.id, period } });
  return (
    <Card overline={t('savings.history.overline')} title={t('savings.history.title')}>
      <SegmentedControl
        label={t('savings.history.period')}
        choices={interestPeriodSchema.options.map((value) => ({
          value,
          label: t(`savings.history.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryBoundary query={query}>
        {({ items }) => <SavingsChart snapshots={items} period={period} />}
      </QueryBoundary>
    </Card>
  );
}
