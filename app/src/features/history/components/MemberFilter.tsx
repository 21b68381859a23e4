import { FilterChips } from '@/components/form/ChoiceGroup';
import { Avatar } from '@/components/ui/Avatar';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';

interface MemberFilterProps {
  /** undefined selects the whole family. */
  memberId: string | undefined;
  onChange(memberId: string | undefined): void;
}

/** Renders nothing for an earner, who sees only their own coins. */
export function MemberFilter({ memberId, onChange }: MemberFilterProps) {
  const { t } = useLocale();
  const profiles = useProfiles();
  if (!useViewer().hasParentRights) return null;
  const memberChoices = profiles.map((profile) => ({
    value: profile.id,
    label: profile.name,
    leading: <Avatar member={profile} size={24} />,
  }));
  return (
    <FilterChips
      label={t('history.filter.member')}
      choices={[{ value: undefined, label: t('history.filter.everyone') }, ...memberChoices]}
      value={memberId}
      onChange={onChange}
    />
  );
}
