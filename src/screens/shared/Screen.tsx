import { useHeaderHeight } from '@react-navigation/elements';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { undoBarDismissed } from '../../store/historySlice';
import { useAppDispatch } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../ui/theme';
import { UndoBar } from './UndoBar';

/** Room under scrolling content, so that the undo bar never hides its last row. */
export const UNDO_BAR_CLEARANCE = 64;

interface ScreenProps extends PropsWithChildren {
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The body of a screen under the navigator's header: safe area, keyboard avoidance, scrolling and the undo bar. */
export function Screen({ footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  // The previous screen's "Applied" would read as a result of this one, and its Undo would act out of sight.
  useLayoutEffect(() => {
    dispatch(undoBarDismissed());
  }, [dispatch]);

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useHeaderHeight()}
        style={styles.column}
      >
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <UndoBar />
        </View>
        {footer ? <View style={[styles.footer, { borderColor: colors.separator }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: UNDO_BAR_CLEARANCE,
  },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
