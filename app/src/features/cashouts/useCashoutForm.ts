import { cashoutEndpoints } from '@kaurimi/core/api/cashouts';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const formSchema = z.object({ coins: coinsInputSchema });

export function useCashoutForm(memberId: string) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const form = useSchemaForm(formSchema, { coins: '' });
  const coinsText = useWatch({ control: form.control, name: 'coins' });
  const submission = useGuardedMutation({
    isRepeatable: true,
    mutationFn: (coins: number) =>
      submitAction(
        cashoutEndpoints.create,
        { body: { coins, memberId, requestId: randomUUID() } },
        { label: t('cashouts.form.action', { count: coins }) },
      ),
    onSuccess() {
      form.reset();
      Keyboard.dismiss();
    },
  });
  return {
    form,
    submission,
    /** 0 until the typed text is a valid amount. */
    typedCoins: formSchema.shape.coins.safeParse(coinsText).data ?? 0,
    submitForm: form.handleSubmit(({ coins }) => submission.mutate(coins)),
  };
}
