import { type Allowance, allowancePeriodSchema } from '@kaurimi/core/api/allowances';
import type { Member } from '@kaurimi/core/api/members';
import { Controller } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DateTimeField } from '@/components/form/DateTimeField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { useAllowanceForm } from '../useAllowanceForm';
import { AllowancePreview } from './AllowancePreview';

export function AllowanceForm({ member, allowance }: { member: Member; allowance?: Allowance }) {
  const { t } = useLocale();
  const { form, update, submitForm, terms } = useAllowanceForm(member.id, allowance);
  const { control } = form;
  const periodChoices = allowancePeriodSchema.options.map((value) => ({
    value,
    label: t(`allowances.form.${value}`),
  }));
  return (
    <ScreenFrame
      title={t('allowances.form.title')}
      subtitle={member.name}
      footer={<SubmitButtons label={t('common.save')} onPress={submitForm} mutation={update} />}
    >
      <Card>
        <TextField control={control} name="amount" label={t('allowances.form.amount')} inputMode="numeric" />
        <Controller
          control={control}
          name="period"
          render={({ field }) => (
            <ChoiceGroup
              label={t('allowances.form.period')}
              choices={periodChoices}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t('allowances.form.startDate')}
              hint={t('allowances.form.startDateHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {allowance && (
          <Controller
            control={control}
            name="paused"
            render={({ field }) => (
              <SwitchRow
                label={t('allowances.form.pause')}
                hint={t('allowances.form.pauseHint')}
                value={field.value ?? false}
                onChange={field.onChange}
              />
            )}
          />
        )}
        {terms && !terms.paused && (
          <AllowancePreview terms={terms} previous={allowance} savePercent={member.savePercent} />
        )}
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} mutation={update} />
    </ScreenFrame>
  );
}
