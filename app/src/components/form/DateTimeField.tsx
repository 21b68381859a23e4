import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';

import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeValue';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface DateTimeFieldProps extends DateTimeInputProps, FieldFrameProps {
  isClearable?: boolean;
}

export function DateTimeField({ hint, error, isClearable, ...inputProps }: DateTimeFieldProps) {
  const { t } = useLocale();
  const { label, value, onChange } = inputProps;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Column grow>
          <DateTimeInput {...inputProps} />
        </Column>
        {isClearable && value !== null && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
