import GorhomBottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radius, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';

const HANDLE_HEIGHT = 20;
const ENTER_ANIMATION = { duration: durationsMs.sheetEnter, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = { duration: durationsMs.sheetExit, easing: Easing.in(Easing.quad) };

export interface SheetPanelProps {
  isOpen: boolean;
  /** Called on a swipe down, the scrim, the close button or Android's back button. It must clear `isOpen`. */
  onClose: () => void;
  /** A modal sheet has a scrim, which blocks the screen below it. Defaults to true. */
  isModal?: boolean;
  /** The sheet is as high as its content, and reaches at least this distance from the top of the window. */
  top?: number;
  title?: string;
  hasCloseButton?: boolean;
  /** Pinned below the content, which scrolls when it does not fit. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The visible part of `BottomSheet`. */
export function SheetPanel({
  isOpen,
  onClose,
  isModal = true,
  top,
  title,
  hasCloseButton,
  footer,
  children,
}: SheetPanelProps) {
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const minHeight = top === undefined ? 0 : windowHeight - top - HANDLE_HEIGHT;
  const maxHeight = windowHeight - insets.top - spacing.sm - HANDLE_HEIGHT;
  const [isEntering, setIsEntering] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Content that fits leaves vertical drags to the sheet.
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  // Under Reduce Motion the library skips the slide, so the sheet fades instead.
  const Overlay = useReducedMotion() ? FadeView : View;
  useSheetRegistration({ isOpen, isModal });

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      Keyboard.dismiss();
      sheetRef.current?.close(EXIT_ANIMATION);
    }
  }, [isOpen]);

  return (
    // A flattened view would not receive VoiceOver's escape gesture.
    <Overlay collapsable={false} onAccessibilityEscape={onClose} style={styles.overlay}>
      {isModal && (
        <FadeView isVisible={isOpen} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            disabled={!isOpen || isEntering}
            onPress={onClose}
            style={styles.scrim}
          />
        </FadeView>
      )}
      <GorhomBottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ENTER_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        onAnimate={(fromIndex) => setIsEntering(fromIndex === -1)}
        onChange={() => setIsEntering(false)}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetView>
          <View
            style={[
              { minHeight, maxHeight, paddingBottom: Math.max(insets.bottom, spacing.xs) + spacing.sm },
              (isEntering || !isOpen) && styles.moving,
            ]}
          >
            {title !== undefined && (
              <View style={styles.header}>
                <AppText variant="heading" role="heading" isChrome>
                  {title}
                </AppText>
                {hasCloseButton && <IconButton icon="close" label="Close" onPress={onClose} />}
              </View>
            )}
            <ScrollView
              enabled={isScrollable}
              scrollEnabled={isScrollable}
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheetView>
      </GorhomBottomSheet>
    </Overlay>
  );
}

function SheetBackground() {
  return <View style={styles.background} />;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.handle },
  moving: { pointerEvents: 'box-only' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 2,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
