import { isActionableStatus, type Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { memo } from 'react';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Button } from '@/components/ui/Button';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocalTask } from '@/features/tasks/localTask';
import { useTaskActions } from '@/features/tasks/useTaskActions';
import { useTaskPills } from '@/features/tasks/useTaskPills';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface MemberTaskRowProps {
  task: Task;
  today: CalendarDate;
  memberId: string;
  canApprove: boolean;
}

export const MemberTaskRow = memo(function MemberTaskRow({
  task: cachedTask,
  today,
  memberId,
  canApprove,
}: MemberTaskRowProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isOwnTask = useViewer().id === memberId;
  const { completeTask } = useTaskActions();
  const task = useLocalTask(cachedTask, today);
  const pills = useTaskPills(task, today);

  function markTaskDone(): void {
    // A parent needs no photo for another member's work, but does for their own.
    if (isOwnTask && task.photoRequired) navigation.navigate('Task', { taskId: task.id });
    else completeTask(task, { memberId, approve: canApprove });
  }

  const doneButton = (
    <Button
      variant="outline"
      label={t('tasks.actions.done')}
      accessibilityLabel={t('tasks.actions.doneLabel', { title: task.title })}
      onPress={markTaskDone}
    />
  );
  return (
    <ListRow
      leading={<EmojiTile icon={task.icon} size={44} />}
      title={task.title}
      trailing={isActionableStatus(task.status) && doneButton}
    >
      <Row gap="xs" wrap>
        <CoinAmount coins={task.reward} variant="captionStrong" />
        {task.isPendingSync && <PendingSyncPill />}
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
    </ListRow>
  );
});
