import type { Task } from '@kaurimi/core/api/tasks';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

/** Renders nothing unless a parent rejected the current occurrence. */
export function RejectionNotice({ task }: { task: Task }) {
  const { t } = useLocale();
  if (task.status !== 'rejected') return null;
  return (
    <Notice
      tone="warning"
      icon="refresh"
      title={t('tasks.status.rejected')}
      message={task.rejectionReason ?? t('tasks.noRejectionReason')}
    />
  );
}
