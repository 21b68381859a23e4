import { interestPeriodSchema, type Member } from '@kaurimi/core/api/members';
import { getInterestBalance } from '@kaurimi/core/rules/interest';
import { MAX_INTEREST_PERCENT } from '@kaurimi/core/rules/limits';
import { splitReward } from '@kaurimi/core/rules/split';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useSavingsSettingsForm } from '../useSavingsSettingsForm';
import { YearlyCostPreview } from './YearlyCostPreview';

const EXAMPLE_REWARD = 50;

export function SavingsSettingsForm({ member }: { member: Member }) {
  const { t } = useLocale();
  const settings = useSavingsSettingsForm(member);
  const { control, update, savePercent, interestRatePct, interestPeriod, interestOnGoals } = settings;
  return (
    <ScreenFrame
      title={t('savings.settings.title')}
      subtitle={member.name}
      footer={<SubmitButtons label={t('common.save')} onPress={settings.submitForm} mutation={update} />}
    >
      <Card title={t('savings.settings.autoSave')}>
        <TextField
          control={control}
          name="savePercent"
          label={t('savings.settings.savePercent')}
          inputMode="numeric"
          selectTextOnFocus
        />
        {savePercent !== undefined && (
          <Notice
            message={t('savings.settings.splitPreview', {
              count: EXAMPLE_REWARD,
              ...splitReward(EXAMPLE_REWARD, savePercent),
            })}
          />
        )}
      </Card>
      <Card title={t('savings.interest.title')}>
        <ChoiceGroup
          label={t('savings.settings.period')}
          choices={interestPeriodSchema.options.map((value) => ({
            value,
            label: t(`savings.settings.${value}`),
          }))}
          hint={t(`savings.settings.${interestPeriod.value}Hint`)}
          value={interestPeriod.value}
          onChange={interestPeriod.onChange}
        />
        <TextField
          control={control}
          name="interestRatePct"
          label={t('savings.settings.rate')}
          hint={t('savings.settings.rateHint', { limit: MAX_INTEREST_PERCENT })}
          inputMode="decimal"
          selectTextOnFocus
        />
        {interestRatePct ? (
          <YearlyCostPreview
            balance={getInterestBalance({ ...member, interestOnGoals: interestOnGoals.value })}
            ratePercent={interestRatePct}
            period={interestPeriod.value}
          />
        ) : null}
        <SwitchRow
          label={t('savings.settings.interestOnGoals')}
          hint={t('savings.settings.interestOnGoalsHint')}
          value={interestOnGoals.value}
          onChange={interestOnGoals.onChange}
        />
      </Card>
      <Card>
        <SwitchRow
          label={t('savings.settings.lock')}
          hint={t('savings.settings.lockHint', { name: member.name })}
          value={settings.savingsLocked.value}
          onChange={settings.savingsLocked.onChange}
        />
      </Card>
      <DiscardGuard isDirty={settings.isDirty} mutation={update} />
    </ScreenFrame>
  );
}
