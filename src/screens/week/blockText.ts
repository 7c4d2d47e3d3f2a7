import type { Formatter } from '../../i18n/formatter';
import { isTimed } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../ui/theme';
import { CELL_PADDING, type GridLayout } from './gridLayout';

const LINE_HEIGHT = 15;
const MIN_BREAK_HEIGHT = 24;
/** Keeps the text clear of the block's outline. */
const TEXT_INSET = 1.5;
/** Longer times, such as "10:30pm", need the smaller type to fit a cell. */
const MAX_FULL_SIZE_LENGTH = 5;
const CLOCK_PATTERN = /(\d[\d:.]*)/;
/** In em. The first match counts. */
const CHARACTER_WIDTHS = [
  { pattern: /[\s:.]/, width: 0.3 },
  { pattern: /[m\u2e80-\ud7af]/, width: 1 },
];
const DEFAULT_CHARACTER_WIDTH = 0.6;
/** The factor by which a bold or wide system font can exceed the estimate. */
const WIDTH_TOLERANCE = 1.15;

export type BlockTiming = Pick<Shift, 'kind' | 'start' | 'end'>;

/** Sizes are in points, with the font scale applied. */
export interface BlockText {
  lines: string[];
  variant: 'grid' | 'small';
  fontSize: number;
  lineHeight: number;
  blockHeight: number;
  /** A line's estimated width is near the block's, or above it. */
  mayOverflow: boolean;
}

function estimateWidth(text: string, fontSize: number): number {
  const widths = [...text].map(
    (character) =>
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_CHARACTER_WIDTH,
  );
  return widths.reduce((total, width) => total + width, 0) * fontSize;
}

/** Where a time is too wide for the cell, its day period ("pm", "午後") gets a line of its own. */
function wrapTime(time: string, { cellWidth, fontScale }: GridLayout): string[] {
  const availableWidth = cellWidth - 2 * (CELL_PADDING + TEXT_INSET);
  if (estimateWidth(time, TYPOGRAPHY.small.fontSize * fontScale) <= availableWidth) return [time];
  return time
    .split(CLOCK_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
}

function listTimes(shift: BlockTiming | null, { formatCompactTime }: Formatter): string[] {
  if (!shift || !isTimed(shift)) return [];
  return (shift.kind === 'work' ? [shift.start, shift.end] : [shift.start]).map(formatCompactTime);
}

/**
 * Breaks a block's text into lines and derives its height, so that the platform measures no text in the grid.
 * `shift` is null for an empty cell.
 */
export function layOutBlockText(
  shift: BlockTiming | null,
  formatter: Formatter,
  layout: GridLayout,
): BlockText {
  const times = listTimes(shift, formatter);
  const lines =
    shift?.kind === 'off' ? [formatter.t('shift.kind.off')] : times.flatMap((time) => wrapTime(time, layout));
  const isFullSize = shift?.kind === 'work' && times.every((time) => time.length <= MAX_FULL_SIZE_LENGTH);
  const variant = isFullSize ? 'grid' : 'small';
  const lineHeight = Math.ceil(LINE_HEIGHT * layout.fontScale);
  const fontSize = TYPOGRAPHY[variant].fontSize * layout.fontScale;
  const blockWidth = layout.cellWidth - 2 * CELL_PADDING;
  return {
    lines,
    variant,
    fontSize,
    lineHeight,
    blockHeight: Math.max(
      shift?.kind === 'break' ? MIN_BREAK_HEIGHT : MIN_TOUCH_SIZE,
      lines.length * lineHeight + 2 * TEXT_INSET,
    ),
    mayOverflow: lines.some((line) => estimateWidth(line, fontSize) * WIDTH_TOLERANCE > blockWidth),
  };
}
