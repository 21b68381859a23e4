import type { MemberProfile } from '@kaurimi/core/api/members';

import { Avatar } from '@/components/ui/Avatar';
import { sortEarnersFirst } from '@/lib/sortEarnersFirst';

import type { Choice } from './ChoiceGroup';

export function buildMemberChoices(members: MemberProfile[]): Choice<string>[] {
  return sortEarnersFirst(members).map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar member={member} size={24} />,
  }));
}
