import { useController, useWatch } from 'react-hook-form';

import { Chip } from '@/components/form/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Row } from '@/components/layout/Row';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { GoalFormState } from '../useGoalForm';
import { buildMemberChoices } from './buildMemberChoices';

export function SharingField({ control }: Pick<GoalFormState, 'control'>) {
  const { t } = useLocale();
  const ownerId = useWatch({ control, name: 'memberId' });
  const { value: selectedIds, onChange } = useController({ control, name: 'sharedWithIds' }).field;
  // The parent role earns no coins, so a parent chips in instead.
  const candidates = useProfiles().filter(
    ({ id, role }) => id !== ownerId && (role !== 'parent' || selectedIds.includes(id)),
  );
  if (candidates.length === 0) return null;

  function toggleMember(memberId: string): void {
    onChange(
      selectedIds.includes(memberId)
        ? selectedIds.filter((id) => id !== memberId)
        : [...selectedIds, memberId],
    );
  }

  return (
    <FieldFrame label={t('goals.form.sharing')} hint={t('goals.form.sharingHint')}>
      <Row role="group" aria-label={t('goals.form.sharing')} gap="sm" wrap>
        {buildMemberChoices(candidates).map(({ value: memberId, ...chipProps }) => (
          <Chip
            key={memberId}
            {...chipProps}
            role="checkbox"
            isSelected={selectedIds.includes(memberId)}
            onPress={() => toggleMember(memberId)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
