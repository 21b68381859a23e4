import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncStatus } from '@/components/sync/SyncStatus';
import { space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

import { contentStyles } from './contentStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface FrameProps extends ScreenHeaderProps {
  /** Pinned above the keyboard and the home indicator. Usually ActionButtons. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Owns the safe areas, the header, the sync status and the footer. ScreenFrame and ListFrame add scrolling. */
export function FixedFrame({ footer, children, ...headerProps }: FrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home indicator, so the padding for it may go behind the keyboard.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader {...headerProps} onBack={isTabScreen || isFirstRoute ? undefined : navigation.goBack} />
      <SyncStatus />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[contentStyles.centeredColumn, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
