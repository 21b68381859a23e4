import type { Task } from '@kaurimi/core/api/tasks';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ChecklistCard } from '../components/ChecklistCard';
import { CompleteForMemberButton } from '../components/CompleteForMemberButton';
import { PhotoPickerCard } from '../components/PhotoPickerCard';
import { SubmissionActions } from '../components/SubmissionActions';
import { SubmittedPhotoCard } from '../components/SubmittedPhotoCard';
import { TaskDetailsCard } from '../components/TaskDetailsCard';
import { useLocalTask } from '../localTask';
import { canComplete } from '../taskPermissions';
import { useCurrentTasks } from '../useCurrentTasks';
import { useTaskSubmission } from '../useTaskSubmission';

function LoadedTaskScreen({ cachedTask, today }: { cachedTask: Task; today: CalendarDate }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { viewer, members } = useOverview();
  const task = useLocalTask(cachedTask, today);
  const submission = useTaskSubmission(task);
  const canViewerComplete = canComplete(task, viewer.id);
  // Empty without parent rights, since `members` then holds only the viewer.
  const otherMembers = members.filter(({ id }) => id !== viewer.id && canComplete(task, id));
  const isEditable = viewer.hasParentRights && task.status !== 'proposed';
  const openForm = () => navigation.navigate('TaskForm', { taskId: task.id });

  const actions = (
    <>
      {otherMembers.length > 0 && (
        <CompleteForMemberButton task={task} members={otherMembers} isPrimary={!canViewerComplete} />
      )}
      {canViewerComplete && <SubmissionActions task={task} submission={submission} />}
    </>
  );
  return (
    <ScreenFrame
      title={t('tasks.detail.title')}
      headerActions={
        isEditable && <Button variant="plain" icon="pencil" label={t('common.edit')} onPress={openForm} />
      }
      footer={(canViewerComplete || otherMembers.length > 0) && actions}
    >
      <TaskDetailsCard task={task} today={today} />
      {task.checklist.length > 0 && <ChecklistCard task={task} />}
      {canViewerComplete && (
        <PhotoPickerCard
          photo={submission.photo}
          isRequired={task.photoRequired}
          isUploading={submission.upload.isPending}
          onChange={submission.changePhoto}
        />
      )}
      {!canViewerComplete && task.photoUrl && <SubmittedPhotoCard url={task.photoUrl} />}
      {/* Leaving during the upload asks too, because its failure would otherwise go unseen. */}
      <DiscardGuard
        isDirty={canViewerComplete && submission.photo !== null}
        mutation={{ isPending: false, isSuccess: submission.upload.isSuccess }}
      />
    </ScreenFrame>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  const { t } = useLocale();
  const { tasks, today } = useCurrentTasks();
  const task = tasks.find(({ id }) => id === route.params?.taskId);
  if (task) return <LoadedTaskScreen key={task.id} cachedTask={task} today={today} />;
  return (
    <ScreenFrame title={t('tasks.detail.title')}>
      <EmptyState
        icon="search"
        title={t('tasks.detail.missingTitle')}
        message={t('tasks.detail.missingMessage')}
      />
    </ScreenFrame>
  );
}
