import { streakBasisSchema } from '@kaurimi/core/api/family';
import { useController, useWatch } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { TextField } from '@/components/form/TextField';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { CoinRatePreview } from '@/features/auth/components/CoinRatePreview';
import { UnavailableFrame } from '@/features/members/components/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { useFamilySettingsForm } from '../useFamilySettingsForm';

export function FamilySettingsScreen() {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const { form, update, submitForm } = useFamilySettingsForm();
  const { control } = form;
  const [coinRateText, currencyText] = useWatch({ control, name: ['coinRate', 'currencyCode'] });
  const { value: streakBasis, onChange: changeStreakBasis } = useController({
    control,
    name: 'streakBasis',
  }).field;
  if (!hasParentRights) return <UnavailableFrame title={t('settings.family.title')} />;

  const footer = (
    <ActionButtons
      primary={{ label: t('common.save'), onPress: submitForm, isLoading: update.isPending }}
      error={update.error}
    />
  );
  return (
    <ScreenFrame title={t('settings.family.title')} footer={footer}>
      <Card>
        <TextField control={control} name="name" label={t('auth.createFamily.name')} autoCapitalize="words" />
      </Card>
      <Card title={t('auth.createFamily.coinsHeading')} description={t('settings.family.rateHint')}>
        <TextField
          control={control}
          name="currencyCode"
          label={t('auth.createFamily.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="coinRate"
          label={t('auth.createFamily.coinRate')}
          inputMode="decimal"
        />
        <CoinRatePreview coinRateText={coinRateText} currencyText={currencyText} />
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
