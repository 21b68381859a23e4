import { goalEndpoints } from '@kaurimi/core/api/goals';

import { QueryFallbackFrame } from '@/components/layout/QueryFallbackFrame';
import { isFinalRefusal } from '@/lib/api/errors';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ScreenProps } from '@/navigation/types';

import { ClosedGoalDetails } from '../components/ClosedGoalDetails';
import { GoalUnavailable } from '../components/GoalUnavailable';
import { OpenGoalDetails } from '../components/OpenGoalDetails';
import { useOpenGoals } from '../useGoals';

export function GoalScreen({ route }: ScreenProps<'Goal'>) {
  const { t } = useLocale();
  // A link can omit the parameter.
  const goalId = route.params?.goalId ?? '';
  const openGoal = useOpenGoals().find(({ id }) => id === goalId);
  const query = useApiQuery(
    goalEndpoints.get,
    { params: { id: goalId } },
    { enabled: goalId !== '' && !openGoal },
  );

  if (openGoal) return <OpenGoalDetails goal={openGoal} />;
  if (goalId === '' || isFinalRefusal(query.error)) return <GoalUnavailable />;
  if (query.data?.status === 'closed') return <ClosedGoalDetails goal={query.data} />;
  return <QueryFallbackFrame title={t('goals.detail.title')} query={query} />;
}
