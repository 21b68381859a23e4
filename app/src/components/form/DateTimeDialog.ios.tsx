import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { Column } from '@/components/layout/Column';
import { Sheet } from '@/components/layout/Sheet';
import { useLocale } from '@/lib/i18n/useLocale';

import type { DateTimeDialogProps } from './dateTimeValue';

/** react-native-date-picker is not linked on iOS: see react-native.config.js. */
export function DateTimeDialog({
  label,
  initialDate,
  onConfirm,
  onClose,
  ...pickerProps
}: DateTimeDialogProps) {
  const { t, language } = useLocale();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={label} onClose={onClose} hasVerticalGestures>
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          value={date}
          locale={language}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </Column>
      <ActionButtons primary={{ label: t('common.done'), onPress: () => onConfirm(date) }} />
    </Sheet>
  );
}
