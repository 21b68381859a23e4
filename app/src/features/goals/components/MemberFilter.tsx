import { FilterChips } from '@/components/form/ChoiceGroup';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import { buildMemberChoices } from './buildMemberChoices';

interface MemberFilterProps {
  /** null selects the whole family. */
  value: string | null;
  onChange(memberId: string | null): void;
}

export function MemberFilter({ value, onChange }: MemberFilterProps) {
  const { t } = useLocale();
  const choices = [{ value: null, label: t('goals.list.everyone') }, ...buildMemberChoices(useProfiles())];
  return <FilterChips label={t('goals.list.filter')} choices={choices} value={value} onChange={onChange} />;
}
