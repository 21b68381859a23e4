import { type Task, taskEndpoints } from '@kaurimi/core/api/tasks';
import { useMutation } from '@tanstack/react-query';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';
import { useFamily, useProfiles } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { type TaskFormOutput, taskFormSchema } from './taskFormSchema';
import { buildNewTaskValues, convertTaskToValues, convertValuesToTask } from './taskFormValues';

/** Creates a task when `task` is undefined, and otherwise edits or deletes it. */
export function useTaskForm(task: Task | undefined) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const { timeZone } = useFamily();
  const { today } = useCurrentTasks();
  const form = useSchemaForm(
    taskFormSchema,
    task ? convertTaskToValues(task, timeZone) : buildNewTaskValues(profiles),
  );

  const saving = useMutation({
    async mutationFn(values: TaskFormOutput) {
      const body = convertValuesToTask(values, today, timeZone);
      const label = t(task ? 'taskEditor.queued.update' : 'taskEditor.queued.create', { title: body.title });
      if (task) await queue.submit(taskEndpoints.update, { params: { id: task.id }, body }, { label });
      else await queue.submit(taskEndpoints.create, { body }, { label });
    },
  });

  const deletion = useMutation({
    mutationFn: ({ id, title }: Task) =>
      queue.submit(
        taskEndpoints.remove,
        { params: { id } },
        { label: t('taskEditor.queued.remove', { title }) },
      ),
  });

  // Callbacks passed to `mutate` do not run after an unmount, so a slow reply cannot close another screen.
  return {
    form,
    saving,
    deletion,
    submitForm: form.handleSubmit((values) =>
      saving.mutate(values, { onSuccess: () => navigation.goBack() }),
    ),
    // The screen below the form shows the deleted task, so this returns to the tabs.
    deleteTask: (deletedTask: Task) =>
      deletion.mutate(deletedTask, {
        onSuccess: () => navigation.navigate('Tabs', undefined, { pop: true }),
      }),
  };
}
