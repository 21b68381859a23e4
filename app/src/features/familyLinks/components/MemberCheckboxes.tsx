import { Chip } from '@/components/form/Chip';
import { FieldFrame, type FieldFrameProps } from '@/components/form/FieldFrame';
import { Row } from '@/components/layout/Row';
import { Avatar } from '@/components/ui/Avatar';
import { useProfiles } from '@/lib/session/useOverview';

interface MemberCheckboxesProps extends FieldFrameProps {
  memberIds: string[];
  onChange(memberIds: string[]): void;
}

export function MemberCheckboxes({ memberIds, onChange, ...frameProps }: MemberCheckboxesProps) {
  const profiles = useProfiles();

  function toggleMember(memberId: string): void {
    onChange(
      memberIds.includes(memberId) ? memberIds.filter((id) => id !== memberId) : [...memberIds, memberId],
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Row role="group" aria-label={frameProps.label} gap="sm" wrap>
        {profiles.map((profile) => (
          <Chip
            key={profile.id}
            role="checkbox"
            label={profile.name}
            leading={<Avatar member={profile} size={24} />}
            isSelected={memberIds.includes(profile.id)}
            onPress={() => toggleMember(profile.id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
