import { type ApprovalRequest, requestEndpoints } from '@kaurimi/core/api/requests';
import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';
import { useProfile } from '@/lib/session/useOverview';

export function UndoSheet({ request, onClose }: { request: ApprovalRequest; onClose(): void }) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const { id, title } = request;
  const name = useProfile(request.memberId)?.name ?? '';
  const label = t('approvals.actions.undoRequest', { title, name });
  const undo = useMutation({
    mutationFn: () => queue.submit(requestEndpoints.undo, { params: { id } }, { label }),
  });
  return (
    <ConfirmSheet
      title={t('approvals.undo.title', { title })}
      message={t('approvals.undo.message', { name, count: request.paidCoins ?? request.coins })}
      confirm={{
        label: t('approvals.undo.confirm'),
        variant: 'danger',
        isLoading: undo.isPending,
        onPress: () => undo.mutate(undefined, { onSuccess: onClose }),
      }}
      error={undo.error}
      onClose={onClose}
    />
  );
}
