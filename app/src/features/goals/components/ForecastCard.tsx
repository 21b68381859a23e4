import { goalEndpoints } from '@kaurimi/core/api/goals';

import { SwitchRow } from '@/components/form/SwitchRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Separator';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import type { GoalSaverProps } from '../types';
import { useGoalStar } from '../useGoalStar';
import { useUnsyncedGoalState } from '../useUnsyncedGoalState';
import { Forecast } from './Forecast';

export function ForecastCard({ goal, saver }: GoalSaverProps) {
  const { t } = useLocale();
  const { isCreating } = useUnsyncedGoalState(goal.id);
  const { isStarred, setStarred } = useGoalStar(goal, saver.id);
  const query = useApiQuery(
    goalEndpoints.getPace,
    { params: { id: goal.id }, query: { memberId: saver.id } },
    { enabled: !isCreating },
  );
  return (
    <Card overline={t('goals.forecast.overline')}>
      {isCreating ? (
        <AppText color="secondary">{t('goals.forecast.afterSync')}</AppText>
      ) : (
        <QueryBoundary query={query}>
          {(pace) => <Forecast goal={goal} saver={saver} pace={pace} isStarred={isStarred} />}
        </QueryBoundary>
      )}
      <Separator />
      <SwitchRow
        label={t('goals.star.label')}
        hint={t('goals.star.hint')}
        value={isStarred}
        onChange={setStarred}
      />
    </Card>
  );
}
