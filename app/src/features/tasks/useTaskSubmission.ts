import type { Task } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import type { LocalPhoto } from '@/lib/photos/types';
import { useDraftPhoto } from '@/lib/photos/useDraftPhoto';
import { useAccountScope, useIsServerReachable } from '@/lib/session/accountScope';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { useTaskActions } from './useTaskActions';

export type TaskSubmission = ReturnType<typeof useTaskSubmission>;

/** Marks `task` done with an optional photo. Online, the task is done only once the photo has uploaded. */
export function useTaskSubmission(task: Task) {
  const { api } = useAccountScope();
  const isReachable = useIsServerReachable();
  const { completeTask } = useTaskActions();
  const { photo, setPhoto, releasePhoto } = useDraftPhoto();
  const [uploadPercent, setUploadPercent] = useState(0);

  const upload = useGuardedMutation({
    async mutationFn(localPhoto: LocalPhoto) {
      setUploadPercent(0);
      await api.uploadPhoto(localPhoto, (fraction) => setUploadPercent(Math.floor(fraction * 100)));
      completeTask(task, { photoId: localPhoto.id });
      setPhoto(null);
    },
    isRepeatable: true,
  });

  function changePhoto(newPhoto: LocalPhoto | null): void {
    upload.reset();
    setPhoto(newPhoto);
  }

  function submitWithoutPhoto(): void {
    completeTask(task);
    changePhoto(null);
  }

  function submitWithQueuedPhoto(localPhoto: LocalPhoto): void {
    completeTask(task, { photoId: localPhoto.id, photo: localPhoto });
    upload.reset();
    releasePhoto();
  }

  function submitTask(): void {
    if (photo === null) submitWithoutPhoto();
    else if (isReachable) upload.mutate(photo);
    else submitWithQueuedPhoto(photo);
  }

  return { photo, upload, uploadPercent, changePhoto, submitTask, submitWithoutPhoto, submitWithQueuedPhoto };
}
