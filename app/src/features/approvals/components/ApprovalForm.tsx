import { noteSchema, titleSchema } from '@kaurimi/core/api/fields';
import type { Member } from '@kaurimi/core/api/members';
import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { useRequestDecision } from '../useRequestDecision';
import type { RetainRequest } from '../useRetainedRequests';
import { ApprovalPreview } from './ApprovalPreview';

const formSchema = z.object({ title: titleSchema, coins: rewardInputSchema, note: noteSchema }).partial();

/** Returns only the fields that an approval of this request type can change. */
function getDefaultValues({ type, title, coins }: ApprovalRequest): z.input<typeof formSchema> {
  if (type === 'completion') return { coins: String(coins), note: '' };
  return type === 'proposal' ? { title, coins: String(coins) } : {};
}

interface ApprovalFormProps {
  request: ApprovalRequest;
  member: Member;
  onDecided: RetainRequest;
  onReject(): void;
}

export function ApprovalForm({ request, member, onDecided, onReject }: ApprovalFormProps) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const { approveRequest, pinApproval } = useRequestDecision(request, onDecided);
  const defaultValues = getDefaultValues(request);
  const { control, handleSubmit } = useSchemaForm(formSchema, defaultValues);
  const coins = rewardInputSchema.safeParse(useWatch({ control, name: 'coins' })).data ?? request.coins;

  return (
    <>
      <ApprovalPreview request={request} coins={coins} savePercent={member.savePercent} />
      {'title' in defaultValues && (
        <TextField control={control} name="title" label={t('taskEditor.form.title')} />
      )}
      {'coins' in defaultValues && (
        <TextField
          control={control}
          name="coins"
          label={t('taskEditor.form.reward')}
          hint={t('tasks.moneyValue', { money: formatCoinValue(coins, family) })}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {'note' in defaultValues && (
        <TextField control={control} name="note" label={t('approvals.sheet.praise')} />
      )}
      <SubmitButtons
        label={t('approvals.actions.approve')}
        variant="good"
        icon="checkmark"
        onPress={handleSubmit((options) => approveRequest(options))}
        mutation={pinApproval}
        secondary={{ label: t('approvals.sheet.startRejection'), onPress: onReject }}
      />
    </>
  );
}
