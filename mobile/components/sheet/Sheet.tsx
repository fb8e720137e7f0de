import {
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';
import { ToastOffsetContext } from '../../state/toasts';
import { layout, useIsTablet, useIsWideLayout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InertView, useSheetStack } from './SheetHost';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** For a sheet that draws its own heading. The title still labels the dialog. */
  isTitleHidden?: boolean;
  /** Fills the window and does not scroll, for content with gestures of its own. */
  isFullScreen?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
}

function useSlideGesture(onDismiss: () => void, initialOffset: number) {
  const offset = useSharedValue(initialOffset);
  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });
  return {
    gesture,
    slideStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
  };
}

function SheetSurface({
  title,
  isTitleHidden,
  isFullScreen,
  footer,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isDialog = useIsWideLayout() || isTablet;
  const sheetId = useId();
  const headerRef = useRef<View>(null);
  const { coveredSheetIds, registerSheet } = useSheetStack();
  const { gesture, slideStyle } = useSlideGesture(onClose, isDialog ? spacing.xl : ENTRY_OFFSET);
  useLayoutEffect(() => registerSheet({ sheetId, headerRef }), [registerSheet, sheetId]);
  const registerToastOffset = use(ToastOffsetContext);
  useLayoutEffect(() => registerToastOffset?.('top'), [registerToastOffset]);
  useAndroidBackButton(onClose);
  useKeyboardShortcut('close', onClose);

  return (
    <InertView
      isInert={coveredSheetIds.includes(sheetId)}
      style={[StyleSheet.absoluteFill, styles.clip]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(palette.shadow, 0.6) }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isDialog && layout.center,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            isDialog && styles.dialog,
            isFullScreen && styles.fullScreen,
            {
              backgroundColor: palette.surface,
              borderColor: palette.border,
              paddingBottom: isDialog ? spacing.lg : Math.max(insets.bottom, spacing.lg),
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={gesture}>
            <View
              ref={headerRef}
              tabIndex={-1}
              collapsable={false}
              {...(!isTitleHidden && { accessible: true, role: 'heading' })}
              style={styles.header}
            >
              <View
                style={[
                  styles.handle,
                  !isDialog && { backgroundColor: applyOpacity(palette.textSecondary, 0.4) },
                ]}
              />
              {!isTitleHidden && <AppText variant="heading">{title}</AppText>}
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={!isFullScreen}
            contentContainerStyle={[styles.content, isFullScreen && layout.fill]}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </InertView>
  );
}

/**
 * A bottom sheet, or a centred dialog on a large screen, shown while it is mounted. Its children
 * render in a portal one pass later, so the state of a text input must live in a child component.
 */
export function Sheet(props: SheetProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readingColumn,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  dialog: {
    maxWidth: sizes.formColumn,
    marginBottom: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  fullScreen: { flexGrow: 1, maxWidth: sizes.wideBreakpoint },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  handle: { alignSelf: 'center', width: 38, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
