import type { Goal } from '@kaurimi/core/api/goals';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useProfiles } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatSaverNames } from '../formatSaverNames';
import { ReachedSummary } from './ReachedSummary';

export function ClosedGoalDetails({ goal }: { goal: Goal }) {
  const { t, formatInstant } = useLocale();
  const { timeZone } = useFamily();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame
      title={t('goals.detail.title')}
      subtitle={formatSaverNames(goal, useProfiles())}
      footer={
        <ActionButtons
          primary={{
            label: t('goals.form.createTitle'),
            icon: 'add',
            onPress: () => navigation.navigate('GoalForm', { memberId: goal.memberId }),
          }}
        />
      }
    >
      {goal.redeemedAt ? (
        <Card>
          <ReachedSummary goal={goal} />
          <Notice
            tone="good"
            icon="trophy"
            message={t('goals.trophies.since', {
              date: formatInstant(goal.redeemedAt, timeZone, 'fullDate'),
            })}
          />
        </Card>
      ) : (
        <EmptyState icon="flag" title={t('goals.close.doneTitle')} message={t('goals.close.doneMessage')} />
      )}
    </ScreenFrame>
  );
}
