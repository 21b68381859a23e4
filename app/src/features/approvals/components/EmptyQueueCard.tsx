import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useUnsyncedTasks } from '@/features/tasks/useUnsyncedTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { SetupStep } from './SetupStep';

/** The setup steps until the family has a second member and a task, and "all caught up" afterwards. */
export function EmptyQueueCard() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { members, tasks } = useOverview();
  const taskCount = tasks.length + useUnsyncedTasks().length;
  const hasOtherMember = members.length > 1;
  const hasChild = members.some(({ role }) => role === 'child');
  // Finished one-time tasks leave `tasks`, but their rewards stay earned.
  const hasTask = taskCount > 0 || members.some(({ lifetimeEarned }) => lifetimeEarned > 0);

  if (hasOtherMember && hasTask) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="checkmark-done" tone="good" />}
          title={t('approvals.queue.emptyTitle')}
          subtitle={t('approvals.queue.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card overline={t('approvals.setup.overline')} title={t('approvals.setup.title')}>
      <SetupStep
        stepNumber={1}
        isDone={hasOtherMember}
        message={t(hasOtherMember ? 'approvals.setup.memberAdded' : 'approvals.setup.memberHint')}
        action={{ label: t('approvals.setup.addMember'), onPress: () => navigation.navigate('AddMember') }}
      />
      <SetupStep
        stepNumber={2}
        isDone={hasTask}
        message={t(hasTask ? 'approvals.setup.taskAdded' : 'approvals.setup.taskHint')}
        action={{
          label: t('approvals.setup.addTask'),
          variant: hasOtherMember ? 'solid' : 'outline',
          onPress: () => navigation.navigate(hasChild ? 'StarterTasks' : 'TaskForm'),
        }}
      />
    </Card>
  );
}
