import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles, useViewer } from '@/lib/session/useOverview';

import { buildMemberChoices } from './buildMemberChoices';
import { FilterChips } from './ChoiceGroup';

interface MemberFilterProps {
  label: string;
  /** undefined selects the whole family. */
  value: string | undefined;
  onChange(memberId: string | undefined): void;
}

/** Renders nothing for an earner, who sees only their own records. */
export function MemberFilter(props: MemberFilterProps) {
  const { t } = useLocale();
  const profiles = useProfiles();
  if (!useViewer().hasParentRights) return null;
  const choices = [{ value: undefined, label: t('common.everyone') }, ...buildMemberChoices(profiles)];
  return <FilterChips {...props} choices={choices} />;
}
