import type { Report } from '@kaurimi/core/api/reports';
import type { CalendarPeriod } from '@kaurimi/core/rules/calendar';
import { Fragment } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

const METRICS = [
  { name: 'earned', color: 'accent' },
  { name: 'spent', color: 'warning' },
  { name: 'saved', color: 'good' },
] as const;

const AXIS_DATE_STYLES = { daily: 'weekdayShort', weekly: 'dayMonthShort', monthly: 'monthShort' } as const;

export function ReportCard({ report, period }: { report: Report; period: CalendarPeriod }) {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  const title = t(`reports.chartTitle.${period}`);
  const categories = report.periods.map(({ startDate }) => formatDate(startDate, AXIS_DATE_STYLES[period]));
  const series = METRICS.map(({ name, color }) => ({
    name: t(`reports.metric.${name}`),
    color: palette[color],
    values: report.periods.map((totals) => totals[name]),
  }));

  if (series.flatMap(({ values }) => values).every((value) => value === 0)) {
    return (
      <Card>
        <EmptyState icon="bar-chart" title={t('reports.empty.title')} message={t('reports.empty.message')} />
      </Card>
    );
  }
  return (
    <Card title={title}>
      <BarChart label={title} categories={categories} series={series} />
      {METRICS.map(({ name, color }) => (
        <Fragment key={name}>
          <Separator />
          <ListRow
            title={t(`reports.metric.${name}`)}
            subtitle={t(`reports.metricHint.${name}`)}
            trailing={<CoinAmount coins={report.totals[name]} variant="heading" color={color} />}
          />
        </Fragment>
      ))}
    </Card>
  );
}
