import { FilterChips } from '@/components/form/ChoiceGroup';
import { buildMemberChoices } from '@/features/goals/components/buildMemberChoices';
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
  return (
    <FilterChips
      label={t('history.filter.member')}
      choices={[{ value: undefined, label: t('history.filter.everyone') }, ...buildMemberChoices(profiles)]}
      value={memberId}
      onChange={onChange}
    />
  );
}
