import { useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { GoalFormState } from '../useGoalForm';
import { buildMemberChoices } from './buildMemberChoices';

export function OwnerField({ control }: Pick<GoalFormState, 'control'>) {
  const { t } = useLocale();
  const choices = buildMemberChoices(useProfiles());
  const { value, onChange } = useController({ control, name: 'memberId' }).field;
  return <ChoiceGroup label={t('goals.form.owner')} choices={choices} value={value} onChange={onChange} />;
}
