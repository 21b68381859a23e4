import type { MemberProfile } from '@kaurimi/core/api/members';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import type { FieldFrameProps } from '@/components/form/FieldFrame';
import { Avatar } from '@/components/ui/Avatar';

interface MemberChoiceProps extends FieldFrameProps {
  members: MemberProfile[];
  value: string;
  onChange(memberId: string): void;
}

export function MemberChoice({ members, ...choiceProps }: MemberChoiceProps) {
  const choices = members.map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar member={member} size={28} />,
  }));
  return <ChoiceGroup choices={choices} {...choiceProps} />;
}
