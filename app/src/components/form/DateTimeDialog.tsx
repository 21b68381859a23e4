import DatePicker from 'react-native-date-picker';

import { useLocale } from '@/lib/i18n/useLocale';

import type { DateTimeDialogProps } from './dateTimeValue';

export function DateTimeDialog({ label, initialDate, onClose, ...pickerProps }: DateTimeDialogProps) {
  const { t, language } = useLocale();
  return (
    <DatePicker
      {...pickerProps}
      modal
      open
      title={label}
      date={initialDate}
      locale={language}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      onCancel={onClose}
    />
  );
}
