import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/i18n/useLocale';

import { DateTimeDialog } from './DateTimeDialog';
import { convertFromPickerDate, convertToPickerDate, type DateTimeInputProps } from './dateTimeValue';
import { useInputStyles } from './inputStyles';

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimeInputProps) {
  const inputStyles = useInputStyles();
  const { t, formatDate, formatInstant } = useLocale();
  const [initialDate, setInitialDate] = useState<Date | null>(null);

  function formatValue(): string {
    if (value === null) return t('common.choose');
    return mode === 'date'
      ? formatDate(value, 'fullDate')
      : formatInstant(`2020-01-15T${value}:00Z`, 'UTC', 'time');
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={formatValue()}
        onPress={() => setInitialDate(value ? convertToPickerDate(value, mode) : new Date())}
        style={[inputStyles.input, styles.button]}
      >
        <AppText color={value ? 'text' : 'muted'}>{formatValue()}</AppText>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {initialDate && (
        <DateTimeDialog
          label={label}
          mode={mode}
          initialDate={initialDate}
          minimumDate={minimumDate ? convertToPickerDate(minimumDate, 'date') : undefined}
          maximumDate={maximumDate ? convertToPickerDate(maximumDate, 'date') : undefined}
          onClose={() => setInitialDate(null)}
          onConfirm={(date) => {
            setInitialDate(null);
            onChange(convertFromPickerDate(date, mode));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
