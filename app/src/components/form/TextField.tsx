import { type FieldValues, useController } from 'react-hook-form';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import type { FieldBinding } from './types';

type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<BaseTextInputProps, 'value' | 'onChangeText' | 'error'>;

/** For numbers, set `inputMode` to `numeric` or `decimal`, and use a schema from core's typedFields. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <BaseTextInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
