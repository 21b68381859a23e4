import type { Member } from '@kaurimi/core/api/members';
import { isPausedOn } from '@kaurimi/core/rules/pauses';
import { isStreakAtRisk } from '@kaurimi/core/rules/streak';
import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

export const QueueMemberHeading = memo(function QueueMemberHeading({ member }: { member: Member }) {
  const { t } = useLocale();
  const { family, today, activePauses, pendingRequests } = useOverview();
  const needsApprovalToday =
    family.streakBasis === 'approval' &&
    pendingRequests.some(({ memberId, type }) => memberId === member.id && type === 'completion') &&
    isStreakAtRisk(member, today, isPausedOn(activePauses, member.id, today));
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Avatar member={member} size={36} />
        <AppText variant="heading" role="heading" aria-level={2}>
          {member.name}
        </AppText>
      </Row>
      {needsApprovalToday && (
        <Notice
          tone="warning"
          icon="flame"
          message={t('approvals.queue.streakAtRisk', { name: member.name, count: member.streakDays })}
        />
      )}
    </Column>
  );
});
