import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMatchingTasks } from '@/features/tasks/localTask';
import { getTaskOwnerId, isCompletedTask } from '@/features/tasks/taskPermissions';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

/** An open-to-all task is optional, so it counts only once the viewer has claimed or completed it. */
export function DayProgress({ tasks, today }: { tasks: Task[]; today: CalendarDate }) {
  const { t } = useLocale();
  const viewerId = useViewer().id;
  const ownTasks = useMatchingTasks(tasks, today, (task) => getTaskOwnerId(task) === viewerId);
  const doneCount = useMatchingTasks(ownTasks, today, isCompletedTask).length;
  const taskCount = ownTasks.length || tasks.length;
  const progressText = t('today.progress', { doneCount, taskCount });
  return (
    <Column gap="xs">
      {doneCount === taskCount ? (
        <CardHeading title={t('today.allDone')} trailing={<Icon name="sparkles" color="good" size={20} />} />
      ) : (
        <CardHeading
          title={t('today.title')}
          trailing={
            <AppText variant="captionStrong" color="secondary">
              {progressText}
            </AppText>
          }
        />
      )}
      <ProgressBar
        label={t('today.title')}
        value={doneCount}
        target={taskCount}
        valueText={progressText}
        height={10}
      />
    </Column>
  );
}
