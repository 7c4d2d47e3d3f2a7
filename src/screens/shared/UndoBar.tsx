import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { redoEdit, undoEdit } from '../../store/editThunks';
import { undoBarDismissed } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRunThunk } from './useRunThunk';

const VISIBLE_DURATION_MS = 10_000;

/** "Applied · Undo" after every commit. It floats at the bottom of its parent. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const cause = useAppSelector((state) => state.history.announcedCause);
  const revision = useAppSelector((state) => state.history.revision);
  const isVisible = useIsFocused() && cause !== null;
  const wasUndone = cause === 'undo';
  const message = t(wasUndone ? 'common.undone' : 'common.applied');

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message, revision]);

  // Runs on a covered screen too, so that opening another one does not restart the countdown.
  useEffect(() => {
    if (cause === null) return;
    const timer = setTimeout(() => dispatch(undoBarDismissed()), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, cause, revision]);

  if (!isVisible) return null;
  return (
    <View style={styles.anchor}>
      <View testID="undo-bar" style={styles.bar}>
        <Text variant="label" color="inverseText">
          {message}
        </Text>
        <Text aria-hidden color="inverseText">
          ·
        </Text>
        <Touchable onPress={() => runThunk(wasUndone ? redoEdit() : undoEdit())} style={styles.button}>
          <Text variant="label" color="inverseAccent">
            {t(wasUndone ? 'common.redo' : 'common.undo')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: {
    position: 'absolute',
    bottom: SPACING.sm,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingEnd: SPACING.lg + SPACING.xs },
}));
