import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview, useProfile } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { LocalTask } from '../localTask';
import { getTaskOwnerId } from '../taskPermissions';
import { formatRecurrence } from '../taskText';
import { DetailRow } from './DetailRow';
import { RejectionNotice } from './RejectionNotice';
import { SplitTiles } from './SplitTiles';
import { TaskHeading } from './TaskHeading';
import { TaskOwner } from './TaskOwner';
import { TaskStatusRow } from './TaskStatusRow';

export function TaskDetailsCard({ task, today }: { task: LocalTask; today: CalendarDate }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const { viewer, members } = useOverview();
  const ownerId = getTaskOwnerId(task) ?? viewer.id;
  // undefined for a sibling's task, since an earner does not see another member's save percentage.
  const owner = members.find(({ id }) => id === ownerId);
  const nextAssignee = useProfile(task.rotationIds[1] ?? null);
  const coins = task.completionCoins ?? task.reward;
  const receiptId = task.status === 'approved' ? task.requestId : null;
  return (
    <Card>
      <TaskHeading title={task.title} icon={task.icon} coins={coins} />
      <TaskStatusRow task={task} today={today} />
      <RejectionNotice task={task} />
      {owner && task.status !== 'approved' && <SplitTiles coins={coins} savePercent={owner.savePercent} />}
      {ownerId !== viewer.id && (
        <DetailRow label={t('tasks.detail.owner')} value={<TaskOwner memberId={ownerId} />} />
      )}
      {task.recurrence !== 'none' && (
        <DetailRow label={t('tasks.detail.recurrence')} value={formatRecurrence(task, locale)} />
      )}
      {nextAssignee && <DetailRow label={t('tasks.detail.nextTurn')} value={nextAssignee.name} />}
      {task.autoApprove && (
        <DetailRow label={t('tasks.detail.approval')} value={t('tasks.detail.automatic')} />
      )}
      {receiptId && (
        <Button
          variant="outline"
          icon="receipt-outline"
          label={t('tasks.receipt.open')}
          onPress={() => navigation.navigate('Receipt', { requestId: receiptId })}
        />
      )}
    </Card>
  );
}
