import { coinLimitSchema, type Member, memberEndpoints } from '@kaurimi/core/api/members';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const limitInputSchema = createIntegerInputSchema(coinLimitSchema);
const formSchema = z.object({ dailySpendLimit: limitInputSchema, transferCap: limitInputSchema });

export function useSpendingLimitsForm(member: Member) {
  const navigation = useAppNavigation();
  const callServer = useServerCall();
  const form = useSchemaForm(formSchema, {
    dailySpendLimit: String(member.dailySpendLimit ?? ''),
    transferCap: String(member.transferCap ?? ''),
  });
  const submission = useGuardedMutation({
    mutationFn: (body: z.output<typeof formSchema>) =>
      callServer(memberEndpoints.update, { params: { id: member.id }, body }),
    onSuccess: navigation.goBack,
  });
  return { form, submission, submitForm: form.handleSubmit((values) => submission.mutate(values)) };
}
