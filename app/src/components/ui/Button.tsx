import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space, touchTarget } from '@/design/metrics';
import { createStyleHook, usePalette } from '@/design/theme';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  solid: 'onSolid',
  good: 'onSolid',
  danger: 'onSolid',
  outline: 'accent',
  outlineDanger: 'danger',
  plain: 'accent',
} as const satisfies Record<string, TextColor>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Use when `label` alone is ambiguous, such as "Approve" on each row of a list. */
  accessibilityLabel?: string;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'solid',
  icon,
  isLarge,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText variant="bodyStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.transparent,
  },
  large: { minHeight: touchTarget.large },
  solid: { backgroundColor: palette.accent },
  good: { backgroundColor: palette.good },
  danger: { backgroundColor: palette.danger },
  outline: { backgroundColor: palette.card, borderColor: palette.accent },
  outlineDanger: { backgroundColor: palette.card, borderColor: palette.danger },
  plain: { paddingHorizontal: space.sm },
}));
