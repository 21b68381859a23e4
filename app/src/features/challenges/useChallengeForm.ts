import { challengeEndpoints, type NewChallenge, targetCountSchema } from '@kaurimi/core/api/challenges';
import { dateSchema, titleSchema } from '@kaurimi/core/api/fields';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { addDays, type CalendarDate } from '@kaurimi/core/rules/calendar';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const DEFAULT_DURATION_DAYS = 7;

function createFormSchema(today: CalendarDate) {
  return z.object({
    title: titleSchema,
    targetCount: createIntegerInputSchema(targetCountSchema),
    reward: rewardInputSchema,
    endDate: dateSchema.refine(
      (date) => date >= today,
      createIssueMessage('challenges.refusals.endDateInPast'),
    ),
  });
}

export function useChallengeForm() {
  const { t } = useLocale();
  const { today } = useOverview();
  const submitAction = useSubmitAction();
  const navigation = useAppNavigation();
  const form = useSchemaForm(createFormSchema(today), {
    title: '',
    targetCount: '',
    reward: '',
    endDate: addDays(today, DEFAULT_DURATION_DAYS),
  });
  const creation = useGuardedMutation({
    mutationFn: (challenge: NewChallenge) =>
      submitAction(
        challengeEndpoints.create,
        { body: { ...challenge, id: randomUUID() } },
        { label: t('challenges.form.queueLabel', { title: challenge.title }) },
      ),
    onSuccess: navigation.goBack,
  });
  const submitForm = form.handleSubmit((challenge) => creation.mutate(challenge));
  return { form, creation, submitForm, today };
}
