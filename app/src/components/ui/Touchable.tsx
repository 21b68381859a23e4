import { type ReactNode, useContext, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, touchTarget } from '@/design/metrics';
import { IsPortalOwnerMountedContext } from '@/lib/useIsMounted';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a 48-point target and pressed feedback. Inert in a closing sheet. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const isPortalOwnerMounted = useContext(IsPortalOwnerMountedContext);
  const isAwaitingRender = useRef(false);

  // A busy JavaScript thread receives both taps of a double tap in one task, before React renders the first.
  function handlePress(): void {
    if (isAwaitingRender.current || !isPortalOwnerMounted()) return;
    isAwaitingRender.current = true;
    void Promise.resolve().then(() => (isAwaitingRender.current = false));
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget.normal, minWidth: touchTarget.normal },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
