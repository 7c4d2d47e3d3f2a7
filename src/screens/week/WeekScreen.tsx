import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Brush } from '../../schedule/edits/paintCell';
import { selectRowIds } from '../../store/calendarSelectors';
import { undoBarDismissed } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { createStylesHook } from '../../ui/theme';
import { useImportNavigation, usePickFile } from '../import/useFileInbox';
import { NextShiftBar } from '../myShifts/NextShiftBar';
import { RequestBar } from '../request/RequestBar';
import type { ScreenProps } from '../routes';
import { UndoBar } from '../shared/UndoBar';
import { DayHeader } from './DayHeader';
import { getGridLayout, GridLayoutContext } from './gridLayout';
import { PaintBar } from './PaintBar';
import { SheetPreloader } from './SheetPreloader';
import { useAdjacentWeeks } from './useAdjacentWeeks';
import { useTodayRefresh } from './useTodayRefresh';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';
import { WeekReviewer } from './WeekReviewer';
import { WeekToolbar } from './WeekToolbar';

export function WeekScreen({ navigation }: ScreenProps<'Week'>): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { pausePreloading } = useSheets();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const gridLayout = getGridLayout(width - insets.left - insets.right, fontScale);
  const hasRows = useAppSelector((state) => selectRowIds(state).length > 0);
  const [isPainting, setIsPainting] = useState(false);
  const brushRef = useRef<Brush | null>(null);
  const pickFile = usePickFile();
  useAdjacentWeeks();
  useTodayRefresh();
  useImportNavigation();

  const startPainting = (): void => {
    pausePreloading();
    setIsPainting(true);
  };
  const stopPainting = (): void => {
    dispatch(undoBarDismissed());
    setIsPainting(false);
  };

  return (
    <SafeAreaView style={styles.screen}>
      <WeekReviewer />
      <SheetPreloader />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GridLayoutContext value={gridLayout}>
          <WeekHeader />
          <NextShiftBar />
          <DayHeader />
          <View style={styles.fill}>
            {hasRows ? (
              <WeekGrid brushRef={brushRef} />
            ) : (
              <ScrollView contentContainerStyle={styles.emptyContent}>
                <EmptyState icon={UsersRound} title={t('week.emptyTitle')} message={t('week.emptyMessage')}>
                  <Button
                    label={t('week.addFirstEmployee')}
                    onPress={() => navigation.navigate('Employees')}
                  />
                  <Button variant="plain" label={t('importing.openRoster')} onPress={pickFile} />
                </EmptyState>
              </ScrollView>
            )}
            {/* The paint bar has its own Undo, and this one would cover cells. */}
            {!isPainting && <UndoBar />}
          </View>
        </GridLayoutContext>
        <View style={styles.bottomBar}>
          {isPainting && <PaintBar brushRef={brushRef} onDone={stopPainting} />}
          <RequestBar isHidden={isPainting} toolbar={hasRows && <WeekToolbar onPaint={startPainting} />} />
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  bottomBar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
}));
