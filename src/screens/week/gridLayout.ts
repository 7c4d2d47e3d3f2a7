import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, use } from 'react';

import { DAYS_PER_WEEK } from '../../schedule/dates';

const MIN_TABLET_WIDTH = 700;
const TABLET_NAME_WIDTH = 168;
export const GRID_PADDING = 4;
/** Half the gap between two cells. */
export const CELL_PADDING = 1.5;
/** Seven columns leave no room for larger text. */
export const MAX_FONT_SCALE = 1.3;

export interface GridLayout {
  /** Zero on a phone, where the name is a line above its cells. */
  nameWidth: number;
  cellWidth: number;
  /** The system's text size, up to `MAX_FONT_SCALE`. */
  fontScale: number;
}

/** Equal arguments give the same object, which keys the caches of block styles. */
export const getGridLayout = weakMapMemoize((width: number, fontScale: number): GridLayout => {
  const nameWidth = width >= MIN_TABLET_WIDTH ? TABLET_NAME_WIDTH : 0;
  return {
    nameWidth,
    cellWidth: (width - nameWidth - 2 * GRID_PADDING) / DAYS_PER_WEEK,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
});

/** The distance of a day's column from the grid's start edge. */
export function getColumnOffset({ nameWidth, cellWidth }: GridLayout, dayIndex: number): number {
  return GRID_PADDING + nameWidth + dayIndex * cellWidth;
}

export const GridLayoutContext = createContext<GridLayout>({ nameWidth: 0, cellWidth: 0, fontScale: 1 });

export function useGridLayout(): GridLayout {
  return use(GridLayoutContext);
}
