import type { Task } from '@kaurimi/core/api/tasks';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getErrorMessage, UnreachableError } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';

import type { TaskSubmission } from '../useTaskSubmission';
import { CameraButton } from './CameraButton';

/** The footer of a task that the viewer can complete. */
export function SubmissionActions({ task, submission }: { task: Task; submission: TaskSubmission }) {
  const { t } = useLocale();
  const { photo, upload, uploadPercent } = submission;

  if (photo && upload.isError) {
    const withoutPhotoButton = {
      label: t('tasks.photo.withoutPhoto'),
      onPress: submission.submitWithoutPhoto,
    };
    return (
      <>
        <Notice
          tone="danger"
          title={t('tasks.photo.uploadFailed')}
          message={getErrorMessage(upload.error, t)}
        >
          {upload.error instanceof UnreachableError && (
            <Button
              variant="outline"
              label={t('tasks.photo.sendLater')}
              onPress={() => submission.submitWithQueuedPhoto(photo)}
            />
          )}
        </Notice>
        <ActionButtons
          secondary={task.photoRequired ? undefined : withoutPhotoButton}
          primary={{ label: t('common.retry'), onPress: () => upload.mutate(photo) }}
        />
      </>
    );
  }

  if (task.photoRequired && photo === null) {
    return <CameraButton label={t('tasks.camera.title')} onCapture={submission.changePhoto} />;
  }

  return (
    <>
      {upload.isPending && (
        <ProgressBar label={t('tasks.photo.uploading')} value={uploadPercent} target={100} height={10} />
      )}
      <ActionButtons
        primary={{
          label: t(upload.isPending ? 'tasks.photo.uploading' : 'tasks.actions.markDone'),
          icon: 'checkmark-sharp',
          onPress: submission.submitTask,
          isLoading: upload.isPending,
        }}
      />
    </>
  );
}
