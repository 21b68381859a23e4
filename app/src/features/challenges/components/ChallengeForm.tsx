import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { useChallengeForm } from '../useChallengeForm';
import { useRewardLabel } from '../useRewardLabel';

export function ChallengeForm() {
  const { t } = useLocale();
  const rewardLabel = useRewardLabel();
  const { form, creation, submitForm, today } = useChallengeForm();
  const { control } = form;
  const endDate = useController({ control, name: 'endDate' });
  return (
    <ScreenFrame
      title={t('challenges.new')}
      footer={<SubmitButtons label={t('challenges.form.submit')} onPress={submitForm} mutation={creation} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('challenges.form.title')}
          placeholder={t('challenges.form.titleExample')}
        />
        <TextField
          control={control}
          name="targetCount"
          label={t('challenges.form.targetCount')}
          hint={t('challenges.form.targetCountHint')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="reward"
          label={rewardLabel}
          hint={t('challenges.form.rewardHint')}
          inputMode="numeric"
        />
        <DateTimeField
          mode="date"
          label={t('challenges.form.endDate')}
          minimumDate={today}
          value={endDate.field.value}
          onChange={endDate.field.onChange}
          error={endDate.fieldState.error?.message}
        />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} mutation={creation} />
    </ScreenFrame>
  );
}
