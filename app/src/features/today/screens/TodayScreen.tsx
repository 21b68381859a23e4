import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HomeGoalsCard } from '@/features/goals/components/HomeGoalsCard';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { TaskListFrame } from '@/features/tasks/components/TaskListFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BalanceSummary } from '../components/BalanceSummary';
import { DayProgress } from '../components/DayProgress';
import { PauseNotice } from '../components/PauseNotice';
import { RecentRewardsCard } from '../components/RecentRewardsCard';
import { RewardCelebration } from '../components/RewardCelebration';
import { SpendingShortcuts } from '../components/SpendingShortcuts';
import { useNewRewards } from '../useNewRewards';
import { useTodayTasks } from '../useTodayTasks';

export function TodayScreen() {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const { tasks, today, pause } = useTodayTasks();
  const { rewards, dismissRewards } = useNewRewards();
  return (
    <TaskListFrame
      title={t('today.greeting', { name: viewer.name })}
      subtitle={formatDate(today, 'weekdayDate')}
      headerActions={<InboxButton />}
      items={tasks}
      today={today}
      // In the footer it is visible at any scroll position, and causes no layout shift in the list.
      footer={rewards.length > 0 && <RewardCelebration rewards={rewards} onDismiss={dismissRewards} />}
      afterItems={
        <>
          <HomeGoalsCard memberId={viewer.id} />
          <SpendingShortcuts />
          <RecentRewardsCard />
        </>
      }
    >
      <BalanceSummary />
      {pause && <PauseNotice pause={pause} />}
      {tasks.length > 0 && <DayProgress tasks={tasks} today={today} />}
      {tasks.length === 0 && !pause && (
        <Card>
          <EmptyState
            icon="sunny"
            title={t('today.empty.title')}
            message={t('today.empty.message')}
            action={{
              label: t('tasks.propose.title'),
              icon: 'bulb',
              isLarge: true,
              onPress: () => navigation.navigate('ProposeTask'),
            }}
          />
        </Card>
      )}
    </TaskListFrame>
  );
}
