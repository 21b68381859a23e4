import { addDays, getWeekStart } from '@kaurimi/core/rules/calendar';
import { useController } from 'react-hook-form';

import { CheckboxChips } from '@/components/form/CheckboxChips';
import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { isDailyMode, REPEAT_MODES, type RepeatMode, type TaskFieldsProps } from '../taskFormSchema';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function RepeatFields({ control }: TaskFieldsProps) {
  const { t, formatDate } = useLocale();
  const monday = getWeekStart(useOverview().today);
  const { field: repeat, fieldState: repeatState } = useController({
    control,
    name: 'repeat',
    rules: { deps: ['weekdays'] },
  });
  const { field: weekdays, fieldState: weekdaysState } = useController({ control, name: 'weekdays' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });

  function changeRepeat(mode: RepeatMode): void {
    // A daily task has no date field, and a hidden date would postpone its start.
    if (isDailyMode(mode)) dueDate.onChange(null);
    repeat.onChange(mode);
  }

  return (
    <>
      <ChoiceGroup
        label={t('taskEditor.repeat.label')}
        error={repeatState.error?.message}
        choices={REPEAT_MODES.map((mode) => ({
          value: mode,
          label: t(mode === 'weekdays' ? 'taskEditor.repeat.chosenDays' : `tasks.recurrence.${mode}`),
        }))}
        value={repeat.value}
        onChange={changeRepeat}
      />
      {repeat.value === 'weekdays' && (
        <CheckboxChips
          label={t('taskEditor.repeat.weekdays')}
          error={weekdaysState.error?.message}
          choices={ISO_WEEKDAYS.map((weekday) => ({
            value: weekday,
            label: formatDate(addDays(monday, weekday - 1), 'weekdayShort'),
          }))}
          values={weekdays.value}
          onChange={weekdays.onChange}
        />
      )}
    </>
  );
}
