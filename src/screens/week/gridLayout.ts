import { createContext, use } from 'react';

import { DAYS_PER_WEEK } from '../../schedule/dates';

const MIN_TABLET_WIDTH = 700;
const TABLET_NAME_WIDTH = 168;
export const GRID_PADDING = 4;
/** Half the gap between two cells. */
export const CELL_PADDING = 1.5;

export interface GridLayout {
  /** Zero on a phone, where the name is a line above its cells. */
  nameWidth: number;
  cellWidth: number;
}

export function getGridLayout(width: number): GridLayout {
  const nameWidth = width >= MIN_TABLET_WIDTH ? TABLET_NAME_WIDTH : 0;
  return { nameWidth, cellWidth: (width - nameWidth - 2 * GRID_PADDING) / DAYS_PER_WEEK };
}

/** The distance of a day's column from the grid's start edge. */
export function getColumnOffset({ nameWidth, cellWidth }: GridLayout, dayIndex: number): number {
  return GRID_PADDING + nameWidth + dayIndex * cellWidth;
}

export const GridLayoutContext = createContext<GridLayout>({ nameWidth: 0, cellWidth: 0 });

export function useGridLayout(): GridLayout {
  return use(GridLayoutContext);
}
