import type { MemberProfile } from '@kaurimi/core/api/members';

import type { Choice } from '@/components/form/ChoiceGroup';
import { Avatar } from '@/components/ui/Avatar';

/** Lists earners before parents, who rarely have goals. */
export function buildMemberChoices(members: MemberProfile[]): Choice<string>[] {
  const earners = members.filter(({ role }) => role !== 'parent');
  const parents = members.filter(({ role }) => role === 'parent');
  return [...earners, ...parents].map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar member={member} size={24} />,
  }));
}
