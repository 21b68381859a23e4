import { iconSchema } from '@kaurimi/core/api/fields';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const formSchema = taskEndpoints.propose.body.extend({
  reward: rewardInputSchema,
  icon: iconSchema,
});

export function useProposalForm() {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const navigation = useAppNavigation();
  const form = useSchemaForm(formSchema, { title: '', reward: '', icon: 'star' });
  const rewardText = useWatch({ control: form.control, name: 'reward' });
  const submission = useGuardedMutation({
    mutationFn: (body: z.output<typeof formSchema>) =>
      submitAction(
        taskEndpoints.propose,
        { body },
        { label: t('tasks.propose.queueLabel', { title: body.title }) },
      ),
    onSuccess: () => navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true }),
  });
  return {
    form,
    submission,
    /** undefined while the typed reward is invalid. */
    reward: formSchema.shape.reward.safeParse(rewardText).data,
    submitForm: form.handleSubmit((values) => submission.mutate(values)),
  };
}
