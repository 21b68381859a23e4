import type { Goal } from '@kaurimi/core/api/goals';
import { Controller } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { useGoalForm } from '../useGoalForm';
import { OwnerField } from './OwnerField';
import { PictureField } from './PictureField';
import { SharingField } from './SharingField';
import { TargetField } from './TargetField';

export function GoalForm({ goal, ownerId }: { goal?: Goal; ownerId: string }) {
  const { t } = useLocale();
  const { today, viewer } = useOverview();
  const form = useGoalForm(goal, ownerId);
  const { control, submission } = form;
  return (
    <ScreenFrame
      title={t(goal ? 'goals.form.editTitle' : 'goals.form.createTitle')}
      footer={
        <SubmitButtons
          label={t(goal ? 'common.save' : 'goals.form.create')}
          onPress={form.submitForm}
          mutation={submission}
        />
      }
    >
      <Card overline={t('goals.detail.title')}>
        {!goal && viewer.hasParentRights && <OwnerField control={control} />}
        <TextField
          control={control}
          name="title"
          label={t('goals.form.title')}
          placeholder={t('goals.form.titleExample')}
        />
        <TargetField form={form} savedCoins={goal?.saved ?? 0} />
        <PictureField form={form} storedPhotoUrl={goal?.photoUrl ?? null} />
      </Card>
      <Card overline={t('goals.form.optional')}>
        <Controller
          control={control}
          name="targetDate"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t('goals.form.date')}
              mode="date"
              value={field.value}
              onChange={field.onChange}
              minimumDate={today}
              error={fieldState.error?.message}
              isClearable
            />
          )}
        />
        <SharingField control={control} />
        {!goal && (
          <Controller
            control={control}
            name="isStarred"
            render={({ field }) => (
              <SwitchRow
                label={t('goals.star.label')}
                hint={t('goals.star.hint')}
                value={form.isStarred}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </Card>
      <DiscardGuard isDirty={form.isDirty} mutation={submission} />
    </ScreenFrame>
  );
}
