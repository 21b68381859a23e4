import { ActionButtons } from '@/components/layout/ActionButtons';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import type { BatchResult } from '../useBatchApproval';

export function BatchRefusalSheet({ result, onClose }: { result: BatchResult; onClose(): void }) {
  const { t } = useLocale();
  return (
    <Sheet
      title={t('approvals.batch.refusedCount', { count: result.refusals.length })}
      description={t('approvals.batch.approvedCount', { count: result.approvedCount })}
      onClose={onClose}
    >
      {result.refusals.map(({ id, title, name, message }) => (
        <Notice
          key={id}
          tone="warning"
          title={t('approvals.request.subject', { title, name })}
          message={message}
        />
      ))}
      <ActionButtons primary={{ label: t('common.done'), onPress: onClose }} />
    </Sheet>
  );
}
