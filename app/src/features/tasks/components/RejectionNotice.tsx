import type { Task } from '@kaurimi/core/api/tasks';

import { Notice } from '@/components/ui/Notice';

/** Renders nothing unless a parent rejected the current occurrence with a reason. */
export function RejectionNotice({ task }: { task: Task }) {
  if (!task.rejectionReason) return null;
  return <Notice tone="warning" icon="chatbubble-ellipses" message={task.rejectionReason} />;
}
