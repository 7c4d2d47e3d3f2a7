import type { ReactElement } from 'react';

import type { SheetPhase } from './sheetContexts';

/** A shift, its form and a picker. A deeper stack mounts further frames when it needs them. */
const PRELOADED_FRAME_COUNT = 3;

export interface SheetInstance {
  id: number;
  frameIndex: number;
  element: ReactElement;
  /** An instance passes through the phases once, so no sheet starts with the state of an earlier use. */
  phase: SheetPhase;
}

export interface StackState {
  frameCount: number;
  /** A frame shows one at most; its others are preloaded. */
  sheets: readonly SheetInstance[];
  preloadRequests: readonly Pick<SheetInstance, 'frameIndex' | 'element'>[];
  nextId: number;
}

export type StackAction =
  | { type: 'open'; element: ReactElement }
  | { type: 'close'; id: number }
  | { type: 'closeAll' }
  | { type: 'remove'; id: number }
  | { type: 'requestPreloads'; frameIndex: number; elements: readonly ReactElement[] }
  | { type: 'preloadNext' };

type Placement = StackState['preloadRequests'][number];

export const EMPTY_STACK: StackState = { frameCount: 0, sheets: [], preloadRequests: [], nextId: 0 };

/** -1 when no sheet is open. */
export function getTopmostIndex({ sheets }: StackState): number {
  return Math.max(-1, ...sheets.filter(({ phase }) => phase === 'open').map(({ frameIndex }) => frameIndex));
}

export function hasPendingPreload(state: StackState): boolean {
  return preloadNext(state) !== state;
}

function isSamePlacement(first: Placement, second: Placement): boolean {
  return first.frameIndex === second.frameIndex && first.element.type === second.element.type;
}

function addSheet(state: StackState, sheet: Omit<SheetInstance, 'id'>): StackState {
  return {
    ...state,
    frameCount: Math.max(state.frameCount, sheet.frameIndex + 1),
    sheets: [...state.sheets, { ...sheet, id: state.nextId }],
    nextId: state.nextId + 1,
  };
}

function updateSheets(
  state: StackState,
  isMatch: (sheet: SheetInstance) => boolean,
  patch: Partial<SheetInstance>,
): StackState {
  return { ...state, sheets: state.sheets.map((sheet) => (isMatch(sheet) ? { ...sheet, ...patch } : sheet)) };
}

/** Uses the first free frame above the open sheets. */
function openSheet(state: StackState, element: ReactElement): StackState {
  const findSheet = (phase: SheetPhase, frameIndex: number): SheetInstance | undefined =>
    state.sheets.find((sheet) => sheet.phase === phase && isSamePlacement(sheet, { frameIndex, element }));
  const topmostIndex = getTopmostIndex(state);
  const isDoubleTap = findSheet('open', topmostIndex) !== undefined;
  if (isDoubleTap) return state;

  const closingIndexes = state.sheets
    .filter(({ phase }) => phase === 'closing')
    .map((sheet) => sheet.frameIndex);
  let frameIndex = topmostIndex + 1;
  while (closingIndexes.includes(frameIndex)) frameIndex += 1;
  const preloadedSheet = findSheet('preloaded', frameIndex);
  return preloadedSheet
    ? updateSheets(state, (sheet) => sheet === preloadedSheet, { element, phase: 'open' })
    : addSheet(state, { frameIndex, element, phase: 'open' });
}

/** Replaces the frame's requests. Its preloaded sheets take the new props, or are dropped. */
function requestPreloads(
  state: StackState,
  frameIndex: number,
  elements: readonly ReactElement[],
): StackState {
  const preloadRequests = [
    ...elements.map((element) => ({ frameIndex, element })),
    ...state.preloadRequests.filter((request) => request.frameIndex !== frameIndex),
  ];
  const sheets = state.sheets.flatMap((sheet) => {
    if (sheet.phase !== 'preloaded' || sheet.frameIndex !== frameIndex) return [sheet];
    const request = preloadRequests.find((candidate) => isSamePlacement(candidate, sheet));
    return request ? [{ ...sheet, ...request }] : [];
  });
  return { ...state, preloadRequests, sheets };
}

/** Mounts one frame, or one sheet that the next tap can open, so that a tap waits for one at most. */
function preloadNext(state: StackState): StackState {
  const nextFrameIndex = getTopmostIndex(state) + 1;
  const request = state.preloadRequests.find(
    (candidate) =>
      candidate.frameIndex === nextFrameIndex &&
      !state.sheets.some((sheet) => isSamePlacement(sheet, candidate)),
  );
  if (request && request.frameIndex < state.frameCount)
    return addSheet(state, { ...request, phase: 'preloaded' });
  if (request || state.frameCount < PRELOADED_FRAME_COUNT)
    return { ...state, frameCount: state.frameCount + 1 };
  return state;
}

export function reduceStack(state: StackState, action: StackAction): StackState {
  switch (action.type) {
    case 'open':
      return openSheet(state, action.element);
    case 'close':
      return updateSheets(state, ({ id, phase }) => id === action.id && phase === 'open', {
        phase: 'closing',
      });
    case 'closeAll':
      return updateSheets(state, ({ phase }) => phase === 'open', { phase: 'closing' });
    case 'remove':
      return { ...state, sheets: state.sheets.filter(({ id }) => id !== action.id) };
    case 'requestPreloads':
      return requestPreloads(state, action.frameIndex, action.elements);
    case 'preloadNext':
      return preloadNext(state);
  }
}
