import { type LinkedMember, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { noteSchema, rewardSchema } from '@kaurimi/core/api/fields';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

const giftFormSchema = z.object({ coins: createIntegerInputSchema(rewardSchema), message: noteSchema });

export function GiftForm({ recipient, onSent }: { recipient: LinkedMember; onSent(): void }) {
  const { t } = useLocale();
  const queue = useActionQueue();
  // One id for the life of the form, so that a double tap cannot create two gifts.
  const [id] = useState(randomUUID);
  const form = useSchemaForm(giftFormSchema, { coins: '', message: '' });
  const submission = useMutation({
    mutationFn: (values: z.output<typeof giftFormSchema>) =>
      queue.submit(
        relativeEndpoints.sendGift,
        { body: { ...values, id, memberId: recipient.id } },
        { label: t('familyLinks.gift.title', { name: recipient.name }) },
      ),
  });
  const submitForm = form.handleSubmit((values) => submission.mutate(values, { onSuccess: onSent }));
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
