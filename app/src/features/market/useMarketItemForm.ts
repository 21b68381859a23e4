import {
  DEFAULT_MARKET_ICON,
  marketEndpoints,
  type MarketItem,
  marketItemFieldsSchema,
  stockSchema,
} from '@kaurimi/core/api/market';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const formSchema = marketItemFieldsSchema.extend({
  price: coinsInputSchema,
  stock: createIntegerInputSchema(stockSchema),
});

/** Edits `item`, or creates an item when it is undefined. */
export function useMarketItemForm(item: MarketItem | undefined) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const queue = useActionQueue();
  const submitAction = useSubmitAction();
  const form = useSchemaForm(formSchema, {
    name: item?.name ?? '',
    icon: item?.icon ?? DEFAULT_MARKET_ICON,
    price: String(item?.price ?? ''),
    stock: String(item?.stock ?? ''),
  });
  const { dirtyFields } = form.formState;

  function saveItem(values: z.output<typeof formSchema>) {
    const options = { label: t('market.form.saveAction', { name: values.name }) };
    if (!item)
      return submitAction(marketEndpoints.create, { body: { ...values, id: randomUUID() } }, options);
    // Sending an unedited stock would restore units that were bought while the form was open.
    const body = { ...values, stock: dirtyFields.stock ? values.stock : undefined };
    return submitAction(marketEndpoints.update, { params: { id: item.id }, body }, options);
  }

  async function deleteItem({ id, name }: MarketItem) {
    queue.enqueue(
      marketEndpoints.delete,
      { params: { id } },
      { label: t('market.form.deleteAction', { name }) },
    );
  }

  const submission = useGuardedMutation({ mutationFn: saveItem, onSuccess: navigation.goBack });
  const deletion = useGuardedMutation({ mutationFn: deleteItem, onSuccess: navigation.goBack });
  return { form, submission, deletion, submitForm: form.handleSubmit((values) => submission.mutate(values)) };
}
