import type { ApprovalRequest } from '@kaurimi/core/api/requests';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile } from '@/lib/session/useOverview';

/** Renders nothing unless the parent who approved `reward` left a note. */
export function PraiseNotice({ reward }: { reward: ApprovalRequest }) {
  const { t } = useLocale();
  const name = useProfile(reward.decidedBy)?.name;
  const note = reward.decisionNote;
  if (!note) return null;
  return <Notice tone="good" icon="heart" message={name ? t('tasks.praise', { name, note }) : note} />;
}
