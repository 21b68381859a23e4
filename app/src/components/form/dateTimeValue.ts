type DateTimeMode = 'date' | 'time';

export interface DateTimeInputProps {
  label: string;
  mode: DateTimeMode;
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. Neither has a time zone. */
  value: string | null;
  onChange(value: string | null): void;
  minimumDate?: string;
  maximumDate?: string;
}

export interface DateTimeDialogProps {
  label: string;
  mode: DateTimeMode;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(date: Date): void;
  onClose(): void;
}

// Native pickers work with a Date in the device's zone, so values are converted by their local fields.

export function convertToPickerDate(value: string, mode: DateTimeMode): Date {
  const [first = 0, second = 0, third = 1] = value.split(/[-:]/).map(Number);
  return mode === 'date' ? new Date(first, second - 1, third, 12) : new Date(2020, 0, 15, first, second);
}

export function convertFromPickerDate(date: Date, mode: DateTimeMode): string {
  const parts =
    mode === 'date'
      ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
      : [date.getHours(), date.getMinutes()];
  return parts.map((part) => String(part).padStart(2, '0')).join(mode === 'date' ? '-' : ':');
}
