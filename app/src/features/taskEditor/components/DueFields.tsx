import { useController, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { isDailyMode, type TaskFieldsProps } from '../taskFormSchema';

export function DueFields({ control }: TaskFieldsProps) {
  const { t } = useLocale();
  const { timeZone } = useFamily();
  const repeat = useWatch({ control, name: 'repeat' });
  const { field: dueDate, fieldState: dueDateState } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  return (
    <>
      {!isDailyMode(repeat) && (
        <DateTimeField
          mode="date"
          label={t('taskEditor.due.date')}
          hint={t(`taskEditor.due.dateHint.${repeat}`)}
          error={dueDateState.error?.message}
          value={dueDate.value}
          onChange={dueDate.onChange}
          isClearable
        />
      )}
      <DateTimeField
        mode="time"
        label={t('taskEditor.due.time')}
        hint={t('taskEditor.due.timeHint', { timeZone })}
        value={dueTime.value}
        onChange={dueTime.onChange}
        isClearable
      />
    </>
  );
}
