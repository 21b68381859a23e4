import { streakBasisSchema } from '@kaurimi/core/api/family';
import { FormProvider, useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { CoinRateFields } from '@/components/form/CoinRateFields';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { useFamilySettingsForm } from '../useFamilySettingsForm';

export function FamilySettingsScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const { form, update, submitForm } = useFamilySettingsForm();
  const { control } = form;
  const { value: streakBasis, onChange: changeStreakBasis } = useController({
    control,
    name: 'streakBasis',
  }).field;
  if (!hasParentRights) return <UnavailableFrame title={t('settings.family.title')} />;

  const footer = <SubmitButtons label={t('common.save')} onPress={submitForm} mutation={update} />;
  return (
    <ScreenFrame title={t('settings.family.title')} footer={footer}>
      <Card>
        <TextField control={control} name="name" label={t('auth.createFamily.name')} autoCapitalize="words" />
      </Card>
      <Card title={t('auth.createFamily.coinsHeading')} description={t('settings.family.rateHint')}>
        <FormProvider {...form}>
          <CoinRateFields />
        </FormProvider>
      </Card>
      <Card>
        <ChoiceGroup
          label={t('settings.streak.label')}
          hint={t(`settings.streak.${streakBasis}.hint`)}
          choices={streakBasisSchema.options.map((value) => ({
            value,
            label: t(`settings.streak.${value}.label`),
          }))}
          value={streakBasis}
          onChange={changeStreakBasis}
        />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} mutation={update} />
    </ScreenFrame>
  );
}
