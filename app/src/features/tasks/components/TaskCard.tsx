import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { memo } from 'react';

import { Row } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useViewer } from '@/lib/session/useOverview';

import { useLocalTask } from '../localTask';
import { canComplete } from '../taskPermissions';
import { DONE_BUTTON_SIZE, DoneButton } from './DoneButton';
import { RejectionNotice } from './RejectionNotice';
import { TaskStatusRow } from './TaskStatusRow';
import { TaskSummary } from './TaskSummary';

interface TaskCardProps {
  task: Task;
  today: CalendarDate;
}

/** Subscribes to the action queue itself, so one tap re-renders one card. */
export const TaskCard = memo(function TaskCard({ task: cachedTask, today }: TaskCardProps) {
  const styles = useStyles();
  const viewerId = useViewer().id;
  const task = useLocalTask(cachedTask, today);
  const ownStatus = task.claimedBy === viewerId ? task.status : null;
  return (
    <Card style={[styles.card, task.isOverdue && styles.overdue]}>
      <Row gap="sm">
        <TaskSummary task={task} />
        {canComplete(task, viewerId) && <DoneButton task={task} />}
        {ownStatus === 'done' && <IconTile icon="hourglass" tone="warning" size={DONE_BUTTON_SIZE} />}
        {ownStatus === 'approved' && <IconTile icon="happy" tone="good" size={DONE_BUTTON_SIZE} />}
      </Row>
      <TaskStatusRow task={task} today={today} />
      <RejectionNotice task={task} />
    </Card>
  );
});

const useStyles = createStyleHook((palette) => ({
  card: { gap: space.sm, padding: space.md },
  overdue: { borderColor: palette.danger },
}));
