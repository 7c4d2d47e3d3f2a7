import BottomSheet, { type BottomSheetBackdropProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../i18n/FormatterContext';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import { useConfirmDiscard } from '../useConfirmDiscard';
import { SHEET_ANIMATION_MS, useCurrentSheet } from './sheetContexts';

/** It starts at full speed, so that the first frame already answers the tap. */
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** In points at normal text size. It grows with the text size and stops below the status bar. */
  height: number;
  /** Makes `height` a maximum. Leave it off where a change of content would move a control from under the thumb. */
  fitsContent?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Makes Close, Back and the backdrop ask first. */
  hasUnsavedText?: boolean;
  /** Called when the user dismisses the sheet, not when code closes it. */
  onDismiss?: () => void;
}

/** The app's bottom sheet; its child is a `SheetScrollView` or a `SheetList`. Show it with `openSheet`. */
export function Sheet({
  title,
  subtitle,
  height,
  fitsContent = false,
  footer,
  hasUnsavedText = false,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const { isClosing, isTopmost, close } = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  const topInset = insets.top + SPACING.lg;
  const sheetHeight = Math.min(
    height * Math.max(1, windowSize.fontScale) + insets.bottom,
    windowSize.height - topInset,
  );
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  // With this estimate the slide starts without waiting for the library's own measurement, which then replaces it.
  const containerLayout = useSharedValue({
    height: windowSize.height - topInset,
    offset: { top: topInset, bottom: 0, left: 0, right: 0 },
  });

  const dismiss = useCallback(async () => {
    if (isClosing || (hasUnsavedText && !(await confirmDiscard()))) return;
    onDismiss?.();
    close();
  }, [isClosing, hasUnsavedText, confirmDiscard, onDismiss, close]);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  useEffect(() => {
    if (!isTopmost) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, dismiss]);

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        topInset={topInset}
        containerLayoutState={containerLayout}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Otherwise the library animates a padding, which lays out the content again in every frame.
        overDragResistanceFactor={0}
        enablePanDownToClose={!hasUnsavedText}
        keyboardBlurBehavior="restore"
        onClose={dismiss}
        // The library's own parts carry English labels.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={Backdrop}
      >
        {fitsContent && <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.fill} />}
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[styles.body, !fitsContent && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="secondaryText">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon={X} label={t('common.close')} color="secondaryText" onPress={dismiss} />
          </View>
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheet>
    </>
  );
}

/** Only dims. Taps pass through to the sheet's own handler, which may ask before closing. */
function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(1, animatedIndex.get() + 1) }),
    [animatedIndex],
  );
  return <Animated.View style={[StyleSheet.absoluteFill, useStyles().backdrop, fadeStyle]} />;
}

export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </BottomSheetScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.45)', pointerEvents: 'none' },
  fill: { flex: 1 },
  body: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  scrollContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    marginTop: 'auto',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
