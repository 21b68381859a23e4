import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { CardHeading } from '@/components/ui/CardHeading';
import { TaskCard } from '@/features/tasks/components/TaskCard';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useNewRewards } from '../useNewRewards';
import { useTodayTasks } from '../useTodayTasks';
import { RewardCelebration } from './RewardCelebration';

// The section is not virtualized; the Tasks tab lists the rest.
const MAX_CARD_COUNT = 8;

/** The viewer's tasks for today, for a Home screen that is not Today. Renders nothing when there are none. */
export function OwnTasksSection() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { tasks, today } = useTodayTasks();
  const { rewards, dismissRewards } = useNewRewards();
  if (tasks.length === 0) return null;
  return (
    <Column>
      <CardHeading title={t('today.ownTasks')} />
      {rewards.length > 0 && <RewardCelebration rewards={rewards} onDismiss={dismissRewards} />}
      {tasks.slice(0, MAX_CARD_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} today={today} />
      ))}
      {tasks.length > MAX_CARD_COUNT && (
        <Button
          variant="outline"
          label={t('today.allTasks')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' })}
        />
      )}
    </Column>
  );
}
