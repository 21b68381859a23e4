import { corner, space, touchTarget } from '@/design/metrics';
import { getTextStyle } from '@/design/textStyles';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import type { DateTimeInputProps } from './dateTimeValue';

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate = '2200-12-31',
}: DateTimeInputProps) {
  const palette = usePalette();
  const { fontFamily, fontSize } = getTextStyle('body', useLocale().language);
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={minimumDate}
      max={mode === 'date' ? maximumDate : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        fontFamily,
        fontSize,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: touchTarget.normal,
        paddingInline: space.md,
        border: `1px solid ${palette.inputBorder}`,
        borderRadius: corner.md,
        backgroundColor: palette.card,
        color: palette.text,
        colorScheme: 'light dark',
      }}
    />
  );
}
