import { useController } from 'react-hook-form';

import { MemberChoice } from '@/components/form/MemberChoice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { GoalFormState } from '../useGoalForm';

export function OwnerField({ control }: Pick<GoalFormState, 'control'>) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const { value, onChange } = useController({ control, name: 'memberId' }).field;
  return <MemberChoice label={t('goals.form.owner')} members={profiles} value={value} onChange={onChange} />;
}
