import { type LinkedMember, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { noteSchema } from '@kaurimi/core/api/fields';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const giftFormSchema = z.object({ coins: rewardInputSchema, message: noteSchema });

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
      <SubmitButtons
        label={t('familyLinks.gift.send')}
        icon="gift"
        onPress={submitForm}
        mutation={submission}
      />
    </>
  );
}
