import { noteSchema } from '@kaurimi/core/api/fields';
import type { MemberProfile } from '@kaurimi/core/api/members';
import { type Transfer, transferEndpoints } from '@kaurimi/core/api/transfers';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const formSchema = z.object({
  recipientId: z.string().refine((id) => id !== '', createIssueMessage('transfers.send.recipientRequired')),
  coins: coinsInputSchema,
  note: noteSchema,
});

export function useTransferForm(recipients: MemberProfile[]) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const onlyRecipient = recipients.length === 1 ? recipients[0] : undefined;
  const form = useSchemaForm(formSchema, { recipientId: onlyRecipient?.id ?? '', coins: '', note: '' });

  function getMessageParams({ recipientId, coins }: Transfer) {
    return { name: recipients.find(({ id }) => id === recipientId)?.name ?? '', count: coins };
  }

  const submission = useGuardedMutation({
    isRepeatable: true,
    mutationFn: (body: Transfer) =>
      submitAction(
        transferEndpoints.create,
        { body },
        { label: t('transfers.send.action', getMessageParams(body)) },
      ),
    onSuccess() {
      form.reset();
      Keyboard.dismiss();
    },
  });

  // `data` is null for a transfer that is only queued.
  const confirmedTransfer = submission.data ? submission.variables : undefined;
  return {
    form,
    submission,
    confirmation: confirmedTransfer && t('transfers.send.confirmation', getMessageParams(confirmedTransfer)),
    submitForm: form.handleSubmit((values) => submission.mutate(values)),
  };
}
