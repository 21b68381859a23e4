import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import type { LocalTask } from '../localTask';
import { canClaim, canReleaseClaim, getCancellableRequestId } from '../taskPermissions';
import { useTaskActions } from '../useTaskActions';
import { useTaskPills } from '../useTaskPills';

function useUndoButton(task: LocalTask): ButtonProps | null {
  const { t } = useLocale();
  const viewer = useViewer();
  const { cancelRequest, releaseClaim } = useTaskActions();
  const { title } = task;
  const requestId = getCancellableRequestId(task, viewer.id);
  if (requestId !== null) {
    return {
      label: t('tasks.actions.takeBack'),
      accessibilityLabel: t('tasks.actions.takeBackLabel', { title }),
      onPress: () => cancelRequest(requestId, title),
    };
  }
  if (!canReleaseClaim(task, viewer)) return null;
  return {
    label: t('tasks.actions.giveBack'),
    accessibilityLabel: t('tasks.actions.giveBackLabel', { title }),
    onPress: () => releaseClaim(task),
  };
}

/** Undo buttons are on the left and Claim is on the right, so that a double tap never reverses itself. */
export function TaskStatusRow({ task, today }: { task: LocalTask; today: CalendarDate }) {
  const { t } = useLocale();
  const { claimTask } = useTaskActions();
  const pills = useTaskPills(task, today);
  const undoButton = useUndoButton(task);
  if (pills.length === 0 && !task.isPendingSync) return null;
  return (
    <Row gap="xs" wrap>
      {undoButton && <Button variant="plain" icon="arrow-undo" {...undoButton} />}
      <Row gap="xs" justify={undoButton ? 'flex-end' : 'flex-start'} wrap style={styles.pills}>
        {task.isPendingSync && <PendingSyncPill />}
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
      {canClaim(task) && (
        <Button
          variant="plain"
          icon="hand-right"
          label={t('tasks.actions.claim')}
          accessibilityLabel={t('tasks.actions.claimLabel', { title: task.title })}
          onPress={() => claimTask(task)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
