import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { TaskForm } from '../components/TaskForm';
import { useEditableTask } from '../useEditableTask';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { t } = useLocale();
  const { viewer } = useOverview();
  const taskId = route.params?.taskId;
  const task = useEditableTask(taskId);
  if (!viewer.hasParentRights || (taskId && !task)) {
    return <UnavailableFrame title={t(taskId ? 'taskEditor.editTitle' : 'taskEditor.newTitle')} />;
  }
  return <TaskForm key={taskId} task={task} />;
}
