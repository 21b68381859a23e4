import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useDeferredValue, useEffect, useRef } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardHeading } from '@/components/ui/CardHeading';
import { IconButton } from '@/components/ui/IconButton';
import { corner, durationMs, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAndroidBackButton } from '@/lib/useAndroidBackButton';
import { IsPortalOwnerMountedContext, useIsMounted } from '@/lib/useIsMounted';

import { contentStyles } from './contentStyles';

const ANIMATION_CONFIG = { duration: durationMs.normal };

export const InsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  description?: string;
  /** Set when the content handles vertical drags itself, so that they do not move the sheet. */
  hasVerticalGestures?: boolean;
  /** Must unmount the sheet. */
  onClose(): void;
}

/** Hidden from screen readers, which use the sheet's Close button. */
function SheetBackdrop({ style }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => close()}
      style={[style, StyleSheet.absoluteFill, useStyles().backdrop]}
    />
  );
}

/** Replaces the library's background, which has an untranslated accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** VoiceOver skips only the siblings of a modal view, and this view is a sibling of the navigator. */
function VoiceOverModal({ children }: PropsWithChildren) {
  return (
    <View aria-modal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** Mounts `children` in a background render, so that the backdrop and the heading do not wait for a form. */
function DeferredContent({ children }: PropsWithChildren) {
  const isInitialRender = useDeferredValue(false, true);
  return isInitialRender ? null : children;
}

/**
 * A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. Its content renders in
 * a portal outside the screen, so it can use `useNavigation` but not `useRoute`.
 */
export function Sheet({
  title,
  description,
  hasVerticalGestures,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useIsMounted();

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Otherwise the library leaves a sheet on screen that was unmounted before its first layout.
    return () => modal?.dismiss();
  }, []);

  useAndroidBackButton(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports a dismissal after an unmount, which must not close a newer sheet.
      onDismiss={() => isMounted() && onClose()}
      stackBehavior="push"
      enableContentPanningGesture={!hasVerticalGestures}
      topInset={insets.top + space.xxl}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      containerComponent={Platform.OS === 'ios' ? VoiceOverModal : undefined}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[contentStyles.scrollContent, { paddingTop: 0, paddingBottom: insets.bottom + space.lg }]}
        >
          <CardHeading
            title={title}
            description={description}
            trailing={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          />
          <IsPortalOwnerMountedContext value={isMounted}>
            <InsideSheetContext value>
              <DeferredContent>{children}</DeferredContent>
            </InsideSheetContext>
          </IsPortalOwnerMountedContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  background: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.border,
  },
}));
