import type { Task } from '@kaurimi/core/api/tasks';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { getTaskOwnerId, isAvailableTo } from '../taskPermissions';
import { formatRecurrence, formatSplit } from '../taskText';
import { TaskOwner } from './TaskOwner';

/** The part of a task card that opens the task, or its receipt once there is nothing left to do or edit. */
export function TaskSummary({ task }: { task: Task }) {
  const locale = useLocale();
  const viewer = useViewer();
  const navigation = useAppNavigation();
  const ownerId = getTaskOwnerId(task);
  const ownerName = useProfile(ownerId)?.name;
  const coins = task.completionCoins ?? task.reward;
  const isViewerTask = isAvailableTo(task, viewer.id);
  // Once approved, the percentage that applied is on the receipt and may not be the current one.
  const splitText =
    task.status === 'approved'
      ? locale.t('tasks.receipt.open')
      : formatSplit(coins, viewer.savePercent, locale);
  const recurrenceText = task.recurrence === 'none' ? null : formatRecurrence(task, locale);
  const rewardText = locale.t('common.coins', { count: coins });

  function openTask(): void {
    const isEditable = viewer.hasParentRights && task.recurrence !== 'none';
    if (task.status === 'approved' && task.requestId !== null && !isEditable) {
      navigation.navigate('Receipt', { requestId: task.requestId });
    } else {
      navigation.navigate('Task', { taskId: task.id });
    }
  }

  return (
    <Touchable
      label={[task.title, rewardText, recurrenceText, isViewerTask ? splitText : ownerName]
        .filter(Boolean)
        .join(', ')}
      onPress={openTask}
      style={styles.summary}
    >
      <EmojiTile icon={task.icon} size={60} />
      <Column gap="xxs" grow>
        <AppText variant="bodyStrong">{task.title}</AppText>
        <View style={styles.rewardRow}>
          <CoinAmount coins={coins} />
          {recurrenceText && (
            <AppText variant="caption" color="secondary">
              {recurrenceText}
            </AppText>
          )}
        </View>
        {isViewerTask ? (
          <AppText variant="caption" color="secondary">
            {splitText}
          </AppText>
        ) : (
          <TaskOwner memberId={ownerId} />
        )}
      </Column>
      {!isViewerTask && <Icon name="chevron-forward" color="muted" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  rewardRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
