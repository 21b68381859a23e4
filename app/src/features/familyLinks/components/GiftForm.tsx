import { type LinkedMember, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { noteSchema, rewardSchema } from '@kaurimi/core/api/fields';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const giftFormSchema = z.object({ coins: createIntegerInputSchema(rewardSchema), message: noteSchema });

export function GiftForm({ recipient, onSent }: { recipient: LinkedMember; onSent(): void }) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const form = useSchemaForm(giftFormSchema, { coins: '', message: '' });
  const submission = useGuardedMutation({
    mutationFn: (values: z.output<typeof giftFormSchema>) =>
      submitAction(
        relativeEndpoints.sendGift,
        { body: { ...values, id: randomUUID(), memberId: recipient.id } },
        { label: t('familyLinks.gift.title', { name: recipient.name }) },
      ),
    onSuccess: onSent,
  });
  const submitForm = form.handleSubmit((values) => submission.mutate(values));
  return (
    <>
      <TextField
        control={form.control}
        name="coins"
        label={t('familyLinks.gift.coins')}
        inputMode="numeric"
      />
      <TextField control={form.control} name="message" label={t('familyLinks.gift.message')} multiline />
      <ActionButtons
        primary={{
          label: t('familyLinks.gift.send'),
          icon: 'gift',
          onPress: submitForm,
          isLoading: submission.isPending,
        }}
        error={submission.error}
      />
    </>
  );
}
