import type { Member } from '@kaurimi/core/api/members';
import { canDecideRequest } from '@kaurimi/core/rules/approvers';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { isStreakAtRisk } from '@kaurimi/core/rules/streak';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

/** After the approval it becomes a confirmation, because removing it would move the rows below. */
export function StreakNotice({ member }: { member: Member }) {
  const { t } = useLocale();
  const { family, viewer, members, today, activePauses, pendingRequests } = useOverview();
  const isAtRisk =
    family.streakBasis === 'approval' &&
    canDecideRequest(members, viewer.id, member.id) &&
    pendingRequests.some(({ memberId, type }) => memberId === member.id && type === 'completion') &&
    isStreakAtRisk(member, today, isPausedOn(activePauses, member.id, today));
  const [wasAtRisk, setWasAtRisk] = useState(isAtRisk);
  if (isAtRisk && !wasAtRisk) setWasAtRisk(true);

  const isExtended = wasAtRisk && member.lastCompletionDate === today;
  if (!isAtRisk && !isExtended) return null;
  return (
    <Notice
      tone={isAtRisk ? 'warning' : 'good'}
      icon="flame"
      title={t('achievements.streak.days', { count: member.streakDays })}
      message={t(isAtRisk ? 'approvals.queue.streakAtRisk' : 'approvals.queue.streakExtended')}
    />
  );
}
