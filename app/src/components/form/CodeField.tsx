import { INVITE_CODE_LENGTH, PIN_LENGTH, SIGN_IN_CODE_LENGTH } from '@kaurimi/core/rules/limits';
import { normalizeCode } from '@kaurimi/core/rules/typedInput';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { type Mask, useMaskedInputProps } from 'react-native-mask-input';

import { space, touchTarget } from '@/design/metrics';

import { BaseTextInput } from './BaseTextInput';
import type { FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './types';

const INVITE_CODE_HALF: RegExp[] = Array(INVITE_CODE_LENGTH / 2).fill(/[A-Z0-9]/);

const CODE_TYPES = {
  pin: {
    mask: Array(PIN_LENGTH).fill(/\d/),
    inputProps: { inputMode: 'numeric', secureTextEntry: true, autoComplete: 'off' },
  },
  signIn: {
    mask: Array(SIGN_IN_CODE_LENGTH).fill(/\d/),
    inputProps: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  },
  invite: {
    mask: [...INVITE_CODE_HALF, '-', ...INVITE_CODE_HALF],
    inputProps: { autoCapitalize: 'characters', autoComplete: 'off' },
  },
} satisfies Record<string, { mask: Mask; inputProps: TextInputProps }>;

interface CodeFieldProps
  extends Omit<FieldFrameProps, 'error'>, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  type: keyof typeof CODE_TYPES;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  type,
  ...fieldProps
}: FieldBinding<Values, Output> & CodeFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { mask, inputProps } = CODE_TYPES[type];
  const maskedInput = useMaskedInputProps({
    mask,
    value,
    onChangeText: (_masked, unmasked) => onChange(unmasked),
  });
  return (
    <BaseTextInput
      {...inputProps}
      {...fieldProps}
      ref={ref}
      value={maskedInput.value}
      onChangeText={(text) => maskedInput.onChangeText(normalizeCode(text))}
      error={fieldState.error?.message}
      autoCorrect={false}
      variant="title"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: touchTarget.large, textAlign: 'center', letterSpacing: space.xs },
});
