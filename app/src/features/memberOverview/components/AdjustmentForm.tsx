import type { Member } from '@kaurimi/core/api/members';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export type AdjustmentType = 'bonus' | 'deduction';

const formSchema = rewardEndpoints.adjustBalance.body.extend({ coins: coinsInputSchema });

interface AdjustmentFormProps {
  member: Member;
  type: AdjustmentType;
  onSaved(): void;
}

export function AdjustmentForm({ member, type, onSaved }: AdjustmentFormProps) {
  const { t } = useLocale();
  const callServer = useServerCall();
  const { control, handleSubmit } = useSchemaForm(formSchema, { coins: '', note: '' });
  const sign = type === 'bonus' ? 1 : -1;
  const adjustment = useGuardedMutation({
    mutationFn: ({ coins, note }: z.output<typeof formSchema>) =>
      callServer(rewardEndpoints.adjustBalance, {
        params: { id: member.id },
        body: { coins: sign * coins, note },
      }),
    onSuccess: onSaved,
  });

  const typedCoins = coinsInputSchema.safeParse(useWatch({ control, name: 'coins' })).data ?? 0;
  const newBalance = member.spendable + sign * typedCoins;
  const preview =
    newBalance < 0
      ? t('approvals.adjustment.maxDeduction', { limit: member.spendable })
      : t('approvals.adjustment.preview', { current: member.spendable, next: newBalance });

  return (
    <>
      <TextField
        control={control}
        name="coins"
        label={t('approvals.adjustment.coins')}
        hint={preview}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="note"
        label={t('approvals.adjustment.note')}
        hint={t('approvals.adjustment.noteHint', { name: member.name })}
      />
      <SubmitButtons
        label={t(`approvals.adjustment.${type}.submit`)}
        variant={type === 'bonus' ? 'solid' : 'danger'}
        onPress={handleSubmit((values) => adjustment.mutate(values))}
        mutation={adjustment}
      />
    </>
  );
}
