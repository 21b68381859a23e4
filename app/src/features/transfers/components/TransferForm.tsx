import type { MemberProfile } from '@kaurimi/core/api/members';
import { Controller } from 'react-hook-form';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { MemberChoice } from '@/components/form/MemberChoice';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { BalanceTiles } from '@/features/spending/components/BalanceTiles';
import { DailyLimitTile } from '@/features/spending/components/DailyLimitTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { useTransferForm } from '../useTransferForm';
import { UnsyncedTransfersCard } from './UnsyncedTransfersCard';

export function TransferForm({ recipients }: { recipients: MemberProfile[] }) {
  const { t } = useLocale();
  const viewer = useViewer();
  const { form, submission, confirmation, submitForm } = useTransferForm(recipients);
  const {
    control,
    formState: { isDirty },
  } = form;
  const { transferCap } = viewer;
  const footer = (
    <>
      {confirmation && !isDirty ? <Notice tone="good" message={confirmation} /> : null}
      <SubmitButtons
        label={t('transfers.send.submit')}
        icon="paper-plane"
        onPress={submitForm}
        mutation={submission}
      />
    </>
  );
  return (
    <ScreenFrame
      title={t('navigation.links.SendCoins')}
      subtitle={t('transfers.send.subtitle')}
      footer={footer}
    >
      <BalanceTiles member={viewer}>
        <DailyLimitTile />
      </BalanceTiles>
      {viewer.hasParentRights && viewer.spendable === 0 && <Notice message={t('transfers.send.bonusHint')} />}
      <Card>
        <Controller
          control={control}
          name="recipientId"
          render={({ field: { value, onChange }, fieldState }) => (
            <MemberChoice
              label={t('transfers.send.recipient')}
              members={recipients}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <TextField
          control={control}
          name="coins"
          label={t('transfers.send.coins')}
          hint={transferCap === null ? undefined : t('transfers.send.capHint', { limit: transferCap })}
          inputMode="numeric"
          variant="title"
        />
        <TextField control={control} name="note" label={t('transfers.send.note')} />
      </Card>
      <UnsyncedTransfersCard />
      <DiscardGuard isDirty={isDirty} mutation={{ isPending: submission.isPending, isSuccess: false }} />
    </ScreenFrame>
  );
}
