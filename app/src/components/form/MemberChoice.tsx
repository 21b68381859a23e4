import type { MemberProfile } from '@kaurimi/core/api/members';

import { buildMemberChoices } from './buildMemberChoices';
import { ChoiceGroup } from './ChoiceGroup';
import type { FieldFrameProps } from './FieldFrame';

interface MemberChoiceProps extends FieldFrameProps {
  members: MemberProfile[];
  value: string;
  onChange(memberId: string): void;
}

export function MemberChoice({ members, ...choiceProps }: MemberChoiceProps) {
  return <ChoiceGroup choices={buildMemberChoices(members)} {...choiceProps} />;
}
