import type { Member } from '@kaurimi/core/api/members';
import { canDecideRequest } from '@kaurimi/core/rules/approvers';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMatchingTasks } from '@/features/tasks/localTask';
import { isCurrentTaskOf } from '@/features/tasks/taskPermissions';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MemberTaskRow } from './MemberTaskRow';

export function MemberTasksCard({ member }: { member: Member }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, members } = useOverview();
  const { tasks: allTasks, today } = useCurrentTasks();
  const tasks = useMatchingTasks(allTasks, today, (task) => isCurrentTaskOf(task, member.id));
  const canApprove = canDecideRequest(members, viewer.id, member.id);

  if (tasks.length === 0) {
    return (
      <Card title={t('approvals.memberTasks.title')} description={t('approvals.memberTasks.empty')}>
        <Button
          variant="outline"
          label={t('taskEditor.newTitle')}
          onPress={() => navigation.navigate('TaskForm')}
        />
      </Card>
    );
  }
  return (
    <Card
      title={t('approvals.memberTasks.title')}
      description={canApprove ? t('approvals.memberTasks.description') : undefined}
    >
      {tasks.map((task) => (
        <MemberTaskRow key={task.id} task={task} today={today} memberId={member.id} canApprove={canApprove} />
      ))}
    </Card>
  );
}
