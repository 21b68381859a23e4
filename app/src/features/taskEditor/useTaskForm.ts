import { type Task, taskEndpoints } from '@kaurimi/core/api/tasks';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useCurrentTasks } from '@/features/tasks/useCurrentTasks';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useFamily, useProfiles } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { type TaskFormOutput, taskFormSchema } from './taskFormSchema';
import { buildNewTaskValues, convertTaskToValues, convertValuesToTask } from './taskFormValues';

/** Creates a task when `task` is undefined, and otherwise edits or deletes it. */
export function useTaskForm(task: Task | undefined) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const { timeZone } = useFamily();
  const { today } = useCurrentTasks();
  const form = useSchemaForm(
    taskFormSchema,
    task ? convertTaskToValues(task, timeZone) : buildNewTaskValues(profiles),
  );

  const submission = useGuardedMutation({
    async mutationFn(values: TaskFormOutput) {
      const body = convertValuesToTask(values, today, timeZone);
      const label = t(task ? 'taskEditor.queued.update' : 'taskEditor.queued.create', { title: body.title });
      if (task) await submitAction(taskEndpoints.update, { params: { id: task.id }, body }, { label });
      else await submitAction(taskEndpoints.create, { body }, { label });
    },
    onSuccess: navigation.goBack,
  });

  const deletion = useGuardedMutation({
    mutationFn: ({ id, title }: Task) =>
      submitAction(
        taskEndpoints.remove,
        { params: { id } },
        { label: t('taskEditor.queued.remove', { title }) },
      ),
    // The screen below the form shows the deleted task, so this returns to the tabs.
    onSuccess: () => navigation.navigate('Tabs', undefined, { pop: true }),
  });

  return {
    form,
    submission,
    deletion,
    submitForm: form.handleSubmit((values) => submission.mutate(values)),
  };
}
