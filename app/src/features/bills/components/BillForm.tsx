import type { Bill } from '@kaurimi/core/api/bills';
import { recurrenceSchema } from '@kaurimi/core/api/tasks';
import { hasFrozenShares } from '@kaurimi/core/rules/bills';
import { Controller } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { DeleteButton } from '@/components/layout/DeleteButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useBillForm } from '../useBillForm';
import { BillKindChoice } from './BillKindChoice';
import { PayersCard } from './PayersCard';

export function BillForm({ bill }: { bill?: Bill }) {
  const { t } = useLocale();
  const { form, submission, deletion, submitForm } = useBillForm(bill);
  const { control } = form;
  const canEditShares = !bill || !hasFrozenShares(bill);
  const recurrenceChoices = recurrenceSchema.options.map((value) => ({
    value,
    label: t(`bills.recurrence.${value}`),
  }));
  // The payer chips can be scrolled out of view, and unlike a text input they take no focus on an error.
  const needsPayer = form.formState.errors.payers !== undefined && form.getValues('payers').length === 0;
  const footer = (
    <>
      {needsPayer && <Notice tone="warning" message={t('bills.form.payerRequired')} />}
      <SubmitButtons label={t('common.save')} onPress={submitForm} mutation={submission} />
    </>
  );
  return (
    <ScreenFrame
      title={t(bill ? 'bills.form.editTitle' : 'bills.form.createTitle')}
      subtitle={bill && t(`bills.recurrence.${bill.recurrence}`)}
      footer={footer}
    >
      <Card>
        {!bill && <BillKindChoice form={form} />}
        <TextField control={control} name="title" label={t('bills.form.title')} />
        {canEditShares && (
          <TextField
            control={control}
            name="total"
            label={t('bills.form.total')}
            hint={bill && t('bills.form.editHint')}
            inputMode="numeric"
          />
        )}
        {!bill && (
          <Controller
            control={control}
            name="recurrence"
            render={({ field: { value, onChange } }) => (
              <ChoiceGroup
                label={t('bills.form.recurrence')}
                hint={t('bills.form.recurrenceHint')}
                choices={recurrenceChoices}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
      </Card>
      {canEditShares ? <PayersCard form={form} /> : <Notice message={t('bills.refusals.sharesFrozen')} />}
      {bill && (
        <DeleteButton
          label={t('bills.form.deleteAction', { title: bill.title })}
          message={t('bills.form.deleteMessage')}
          onConfirm={() => deletion.mutate(bill)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} mutation={deletion.isIdle ? submission : deletion} />
    </ScreenFrame>
  );
}
