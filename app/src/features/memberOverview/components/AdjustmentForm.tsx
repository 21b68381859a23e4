import { coinsSchema } from '@kaurimi/core/api/fields';
import type { Member } from '@kaurimi/core/api/members';
import { rewardEndpoints } from '@kaurimi/core/api/rewards';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useServerCall } from '@/features/auth/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export type AdjustmentType = 'bonus' | 'deduction';

const coinsInputSchema = createIntegerInputSchema(coinsSchema);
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
      <ActionButtons
        primary={{
          label: t(`approvals.adjustment.${type}.submit`),
          variant: type === 'bonus' ? 'solid' : 'danger',
          isLoading: adjustment.isPending,
          onPress: handleSubmit((values) => adjustment.mutate(values)),
        }}
        error={adjustment.error}
      />
    </>
  );
}
