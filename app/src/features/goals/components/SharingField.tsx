import { useController, useWatch } from 'react-hook-form';

import { buildMemberChoices } from '@/components/form/buildMemberChoices';
import { CheckboxChips } from '@/components/form/CheckboxChips';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { GoalFormState } from '../useGoalForm';

export function SharingField({ control }: Pick<GoalFormState, 'control'>) {
  const { t } = useLocale();
  const ownerId = useWatch({ control, name: 'memberId' });
  const { value: selectedIds, onChange } = useController({ control, name: 'sharedWithIds' }).field;
  // The parent role earns no coins, so a parent chips in instead.
  const candidates = useProfiles().filter(
    ({ id, role }) => id !== ownerId && (role !== 'parent' || selectedIds.includes(id)),
  );
  if (candidates.length === 0) return null;

  return (
    <CheckboxChips
      label={t('goals.form.sharing')}
      hint={t('goals.form.sharingHint')}
      choices={buildMemberChoices(candidates)}
      values={selectedIds}
      onChange={onChange}
    />
  );
}
