import { reportEndpoints, reportPeriodSchema } from '@kaurimi/core/api/reports';
import type { CalendarPeriod } from '@kaurimi/core/rules/calendar';
import { REPORT_PERIOD_COUNTS } from '@kaurimi/core/rules/reportPeriods';
import { useState } from 'react';

import { MemberFilter } from '@/components/form/MemberFilter';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { LapsedNotice } from '@/features/plan/components/LapsedNotice';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile, useViewer } from '@/lib/session/useOverview';

import { ReportCard } from '../components/ReportCard';
import { useCsvExport } from '../csv/useCsvExport';

export function ReportsScreen() {
  const { t } = useLocale();
  return (
    <PremiumGate title={t('navigation.links.Reports')}>
      <ReportsFrame />
    </PremiumGate>
  );
}

function ReportsFrame() {
  const { t } = useLocale();
  const viewer = useViewer();
  const [period, setPeriod] = useState<CalendarPeriod>('weekly');
  const [memberId, setMemberId] = useState(viewer.hasParentRights ? undefined : viewer.id);
  const member = useProfile(memberId ?? null);
  const reportQuery = useApiQuery(reportEndpoints.get, { query: { period, memberId } });
  const csvExport = useCsvExport();
  const periodChoices = reportPeriodSchema.options.map((value) => ({
    value,
    label: t(`reports.range.${value}`, { periodCount: REPORT_PERIOD_COUNTS[value] }),
  }));
  return (
    <ScreenFrame
      title={t('navigation.links.Reports')}
      subtitle={t('reports.subtitle')}
      footer={
        <SubmitButtons
          label={t('reports.export.action')}
          icon="share-outline"
          onPress={() => csvExport.mutate({ memberId })}
          mutation={csvExport}
        />
      }
    >
      <LapsedNotice />
      <MemberFilter label={t('history.filter.member')} value={memberId} onChange={setMemberId} />
      <SegmentedControl
        label={t('reports.rangeLabel')}
        choices={periodChoices}
        value={period}
        onChange={setPeriod}
      />
      <QueryBoundary query={reportQuery}>
        {(report) => <ReportCard report={report} period={period} />}
      </QueryBoundary>
      <Notice
        tone="neutral"
        icon="document-text"
        message={
          member ? t('reports.export.memberScope', { name: member.name }) : t('reports.export.familyScope')
        }
      />
    </ScreenFrame>
  );
}
