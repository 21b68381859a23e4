import { type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useProfile } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

export function UndoSheet({ request, onClose }: { request: ApprovalRequest; onClose(): void }) {
  const { t } = useLocale();
  const submitAction = useSubmitAction();
  const { id, title } = request;
  const name = useProfile(request.memberId)?.name ?? '';
  const label = t('approvals.actions.undoRequest', { title, name });
  const undo = useGuardedMutation({
    mutationFn: () => submitAction(requestEndpoints.undo, { params: { id } }, { label }),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('approvals.undo.title', { title })}
      message={t('approvals.undo.message', { name, count: request.paidCoins ?? request.coins })}
      confirm={{ label: t('approvals.undo.confirm'), variant: 'danger', onPress: undo.mutate }}
      mutation={undo}
      onClose={onClose}
    />
  );
}
