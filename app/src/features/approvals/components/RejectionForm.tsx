import type { Member } from '@kaurimi/core/api/members';
import { type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';

import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/lib/i18n/useLocale';

import { useRequestDecision } from '../useRequestDecision';
import type { RetainRequest } from '../useRetainedRequests';

const formSchema = requestEndpoints.reject.body.required();

interface RejectionFormProps {
  request: ApprovalRequest;
  member: Member;
  onDecided: RetainRequest;
  onCancel(): void;
}

export function RejectionForm({ request, member, onDecided, onCancel }: RejectionFormProps) {
  const { t } = useLocale();
  const { rejectRequest } = useRequestDecision(request, onDecided);
  const { control, handleSubmit } = useSchemaForm(formSchema, { reason: '' });
  return (
    <>
      <AppText color="secondary">{t(`approvals.rejection.${request.type}`, { name: member.name })}</AppText>
      {request.type !== 'gift' && (
        <TextField control={control} name="reason" label={t('approvals.rejection.reason')} />
      )}
      <ActionButtons
        primary={{
          label: t('approvals.actions.reject'),
          variant: 'danger',
          onPress: handleSubmit(({ reason }) => rejectRequest(reason)),
        }}
        secondary={{ label: t('common.cancel'), onPress: onCancel }}
      />
    </>
  );
}
