import { coinsSchema } from '@kaurimi/core/api/fields';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';

interface CoinAmountOptions {
  initialCoins?: number;
  maxCoins: number;
  /** Shown for an amount above `maxCoins`. */
  maxMessage: string;
}

/** A form with one amount of coins, which is typed or set from a quick amount. */
export function useCoinAmountForm({ initialCoins, maxCoins, maxMessage }: CoinAmountOptions) {
  const amountSchema = createIntegerInputSchema(coinsSchema.max(maxCoins, maxMessage));
  const form = useSchemaForm(z.object({ coins: amountSchema }), { coins: String(initialCoins ?? '') });
  const coinsText = useWatch({ control: form.control, name: 'coins' });
  return {
    control: form.control,
    /** 0 while the text is not a valid amount. */
    coins: amountSchema.safeParse(coinsText).data ?? 0,
    setCoins: (coins: number) => form.setValue('coins', String(coins), { shouldValidate: true }),
    clearError: () => form.clearErrors(),
    handleSubmit: form.handleSubmit,
  };
}

export type CoinAmountForm = ReturnType<typeof useCoinAmountForm>;
