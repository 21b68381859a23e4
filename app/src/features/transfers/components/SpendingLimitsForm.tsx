import type { Member } from '@kaurimi/core/api/members';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import { useSpendingLimitsForm } from '../useSpendingLimitsForm';

export function SpendingLimitsForm({ member }: { member: Member }) {
  const { t } = useLocale();
  const { form, submission, submitForm } = useSpendingLimitsForm(member);
  return (
    <ScreenFrame
      title={t('transfers.limits.title')}
      subtitle={member.name}
      footer={<SubmitButtons label={t('common.save')} onPress={submitForm} mutation={submission} />}
    >
      <Card title={t('transfers.limits.dailyTitle')} description={t('transfers.limits.dailyDescription')}>
        <TextField
          control={form.control}
          name="dailySpendLimit"
          label={t('transfers.limits.dailyLabel')}
          placeholder={t('transfers.limits.unlimited')}
          inputMode="numeric"
        />
      </Card>
      <Card title={t('transfers.limits.capTitle')} description={t('transfers.limits.capDescription')}>
        <TextField
          control={form.control}
          name="transferCap"
          label={t('transfers.limits.capLabel')}
          placeholder={t('transfers.limits.unlimited')}
          inputMode="numeric"
        />
      </Card>
      <Notice message={t('transfers.limits.hint')} />
      <DiscardGuard isDirty={form.formState.isDirty} mutation={submission} />
    </ScreenFrame>
  );
}
