import type { Task } from '@kaurimi/core/api/tasks';
import { useState } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useTaskForm } from '../useTaskForm';
import { AssignmentFields } from './AssignmentFields';
import { BasicFields } from './BasicFields';
import { MoreOptionsCard } from './MoreOptionsCard';
import { RepeatFields } from './RepeatFields';

export function TaskForm({ task }: { task: Task | undefined }) {
  const { t } = useLocale();
  const { form, submission, deletion, submitForm } = useTaskForm(task);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, formState } = form;

  const footer = (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {Object.keys(formState.errors).length > 0 && (
        <AppText variant="captionStrong" color="danger">
          {t('taskEditor.form.hasErrors')}
        </AppText>
      )}
      <SubmitButtons
        label={t(task ? 'common.save' : 'taskEditor.form.submit')}
        onPress={submitForm}
        mutation={submission}
      />
    </>
  );

  return (
    <ScreenFrame title={t(task ? 'taskEditor.editTitle' : 'taskEditor.newTitle')} footer={footer}>
      {task?.status === 'done' && <Notice message={t('taskEditor.form.frozenReward')} />}
      <Card>
        <BasicFields control={control} />
      </Card>
      <Card>
        <AssignmentFields control={control} isNewTask={!task} />
        <RepeatFields control={control} />
      </Card>
      <MoreOptionsCard control={control} task={task} />
      {task && (
        <Button
          variant="outlineDanger"
          icon="trash-outline"
          label={t('taskEditor.remove.open')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {task && isConfirmingDeletion && (
        <ConfirmSheet
          title={t('taskEditor.remove.title', { title: task.title })}
          message={t('taskEditor.remove.message')}
          confirm={{ label: t('common.delete'), variant: 'danger', onPress: () => deletion.mutate(task) }}
          mutation={deletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty && !isConfirmingDeletion} mutation={submission} />
    </ScreenFrame>
  );
}
