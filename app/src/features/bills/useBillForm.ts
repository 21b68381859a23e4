import { type Bill, billEndpoints } from '@kaurimi/core/api/bills';
import { randomUUID } from 'expo-crypto';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useSubmitAction } from '@/lib/queue/useActionQueue';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { type BillFormInput, type BillFormOutput, billFormSchema } from './billFormSchema';

function convertToFormInput({ kind, title, total, recurrence, shares }: Bill): BillFormInput {
  const payers = shares.map(({ memberId, weight }) => ({ memberId, weight: String(weight) }));
  return { kind, title, total: String(total), recurrence, payers };
}

/** Edits `bill`, or creates a bill when it is undefined. */
export function useBillForm(bill: Bill | undefined) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const queue = useActionQueue();
  const submitAction = useSubmitAction();
  const form = useSchemaForm(
    billFormSchema,
    bill
      ? convertToFormInput(bill)
      : { kind: 'rent', title: t('bills.kind.rent'), total: '', recurrence: 'none', payers: [] },
  );

  function saveBill({ kind, recurrence, ...terms }: BillFormOutput) {
    const options = { label: t('bills.form.saveAction', { title: terms.title }) };
    if (bill) return submitAction(billEndpoints.update, { params: { id: bill.id }, body: terms }, options);
    return submitAction(
      billEndpoints.create,
      { body: { ...terms, kind, recurrence, id: randomUUID() } },
      options,
    );
  }

  async function deleteBill({ id, title }: Bill) {
    queue.enqueue(
      billEndpoints.delete,
      { params: { id } },
      { label: t('bills.form.deleteAction', { title }) },
    );
  }

  const submission = useGuardedMutation({ mutationFn: saveBill, onSuccess: navigation.goBack });
  const deletion = useGuardedMutation({ mutationFn: deleteBill, onSuccess: navigation.goBack });
  return { form, submission, deletion, submitForm: form.handleSubmit((values) => submission.mutate(values)) };
}
