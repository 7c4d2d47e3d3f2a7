import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Formatter } from '../../i18n/formatter';
import type { IsoDate, Shift } from '../../schedule/types';
import type { GridRowState } from '../../store/calendarSelectors';
import { type BlockText, type BlockTiming, layOutBlockText } from './blockText';
import { CELL_PADDING, type GridLayout } from './gridLayout';

const BLOCK_GAP = 2;
/** Spare height for the text, which `adjustsFontSizeToFit` would otherwise shrink after a rounding error. */
const ROUNDING_MARGIN = 0.5;

/** What all blocks with the same kind and hours share. */
export interface BlockAppearance extends BlockText {
  textStyle: TextStyle;
}

/** A shift, a proposed shift or an empty cell. */
export interface PlacedBlock {
  /** Its position in the row, so that another week or person reuses the same view. */
  key: string;
  date: IsoDate;
  shift: Shift | null;
  isProposed: boolean;
  appearance: BlockAppearance;
  frame: ViewStyle;
}

interface RowLayout {
  /** In reading order. */
  blocks: PlacedBlock[];
  height: number;
}

const buildAppearance = weakMapMemoize(
  (
    formatter: Formatter,
    layout: GridLayout,
    kind?: Shift['kind'],
    start: Shift['start'] = null,
    end: Shift['end'] = null,
  ): BlockAppearance => {
    const blockText = layOutBlockText(kind ? { kind, start, end } : null, formatter, layout);
    const { lines, fontSize, lineHeight, blockHeight } = blockText;
    const paddingVertical = (blockHeight - lines.length * lineHeight) / 2 - ROUNDING_MARGIN;
    return { ...blockText, ...StyleSheet.create({ textStyle: { fontSize, lineHeight, paddingVertical } }) };
  },
);

export function getBlockAppearance(
  shift: BlockTiming | null,
  formatter: Formatter,
  layout: GridLayout,
): BlockAppearance {
  return buildAppearance(formatter, layout, shift?.kind, shift?.start, shift?.end);
}

const getFrame = weakMapMemoize(
  ({ cellWidth }: GridLayout, dayIndex: number, top: number, height: number): ViewStyle =>
    StyleSheet.create({
      frame: {
        position: 'absolute',
        start: dayIndex * cellWidth + CELL_PADDING,
        top,
        width: cellWidth - 2 * CELL_PADDING,
        height,
      },
    }).frame,
);

/** Stacks each day's blocks in its column. With every frame known, a cell needs no view of its own. */
export function layOutRow(
  { dates, shifts, preview }: Pick<GridRowState, 'dates' | 'shifts' | 'preview'>,
  formatter: Formatter,
  layout: GridLayout,
): RowLayout {
  const blocks: PlacedBlock[] = [];
  let height = 0;
  dates.forEach((date, dayIndex) => {
    const savedShifts = shifts.filter((shift) => shift.date === date);
    const proposedShifts = preview?.proposedShifts.filter((shift) => shift.date === date) ?? [];
    const cellShifts = [...savedShifts, ...proposedShifts];
    let top = CELL_PADDING;
    (cellShifts.length > 0 ? cellShifts : [null]).forEach((shift, index) => {
      const appearance = getBlockAppearance(shift, formatter, layout);
      blocks.push({
        key: `${dayIndex}.${index}`,
        date,
        shift,
        isProposed: shift !== null && index >= savedShifts.length,
        appearance,
        frame: getFrame(layout, dayIndex, top, appearance.blockHeight),
      });
      height = Math.max(height, top + appearance.blockHeight + CELL_PADDING);
      top += appearance.blockHeight + BLOCK_GAP;
    });
  });
  return { blocks, height };
}
