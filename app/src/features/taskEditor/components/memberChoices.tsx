import type { MemberProfile } from '@kaurimi/core/api/members';

import type { Choice } from '@/components/form/ChoiceGroup';
import { Avatar } from '@/components/ui/Avatar';

/** Lists members without parent rights first. */
export function buildMemberChoices(profiles: MemberProfile[]): Choice<string>[] {
  return [...profiles]
    .sort((first, second) => Number(first.hasParentRights) - Number(second.hasParentRights))
    .map((profile) => ({
      value: profile.id,
      label: profile.name,
      leading: <Avatar member={profile} size={24} />,
    }));
}
