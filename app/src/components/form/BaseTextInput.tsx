import { type ComponentType, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { InsideSheetContext } from '@/components/layout/Sheet';
import { getTextStyle, type TextVariant } from '@/design/textStyles';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './inputStyles';
import { SheetTextInput } from './SheetTextInput';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface BaseTextInputProps extends FieldFrameProps, InputProps {
  variant?: TextVariant;
}

/** A labelled text input that is not bound to a form. */
export function BaseTextInput({
  label,
  hint,
  error,
  variant = 'body',
  style,
  ...inputProps
}: BaseTextInputProps) {
  const styles = useInputStyles();
  const palette = usePalette();
  const { fontFamily, fontSize } = getTextStyle(variant, useLocale().language);
  const Input = (useContext(InsideSheetContext) ? SheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, { fontFamily, fontSize }, Boolean(error) && styles.invalid, style]}
      />
    </FieldFrame>
  );
}
