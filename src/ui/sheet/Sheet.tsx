import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../i18n/FormatterContext';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStylesHook, RADIUS, SPACING } from '../theme';
import { useConfirmDiscard } from '../useConfirmDiscard';
import { useFrameControl } from './frameContexts';
import { useCurrentSheet, useSheetPhase } from './sheetContexts';
import { useSheetTransition } from './useSheetTransition';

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
  const { close } = useCurrentSheet();
  const phase = useSheetPhase();
  const isClosing = phase === 'closing';
  const { dismissRef, setIsDraggable } = useFrameControl();
  const confirmDiscard = useConfirmDiscard();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const transition = useSheetTransition('height');
  const sheetHeight = height * Math.max(1, fontScale) + insets.bottom;

  const dismiss = useCallback(async () => {
    if (isClosing || (hasUnsavedText && !(await confirmDiscard()))) return;
    onDismiss?.();
    close();
  }, [isClosing, hasUnsavedText, confirmDiscard, onDismiss, close]);

  useImperativeHandle(dismissRef, () => dismiss, [dismiss]);
  useEffect(() => setIsDraggable(!hasUnsavedText), [setIsDraggable, hasUnsavedText]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={phase === 'preloaded'}
      onAccessibilityEscape={dismiss}
      style={[
        styles.body,
        transition,
        { paddingBottom: insets.bottom },
        fitsContent ? { maxHeight: sheetHeight } : { height: sheetHeight },
      ]}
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
    </Animated.View>
  );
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
  body: {
    flexShrink: 1,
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
