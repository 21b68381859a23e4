import type { Member } from '@kaurimi/core/api/members';
import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';

import { StreakNotice } from './StreakNotice';

export const QueueMemberHeading = memo(function QueueMemberHeading({ member }: { member: Member }) {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Avatar member={member} size={36} />
        <AppText variant="heading" role="heading" aria-level={2}>
          {member.name}
        </AppText>
      </Row>
      <StreakNotice member={member} />
    </Column>
  );
});
