import { createTestFormatter } from '../../../test/support/rota';
import { createBreak, createWork, MONDAY, TUESDAY } from '../../../test/support/seeds';
import { layOutRow } from './blockLayout';
import { getGridLayout } from './gridLayout';

/** Gives cells of 50 points. */
const SCREEN_WIDTH = 358;

function layOutTwoDays(shifts, { proposedShifts = [], clock24 = true, fontScale = 1 } = {}) {
  return layOutRow(
    { dates: [MONDAY, TUESDAY], shifts, preview: { proposedShifts, replacedIds: new Set() } },
    createTestFormatter('en', 'US', clock24),
    getGridLayout(SCREEN_WIDTH, fontScale),
  );
}

test('a day without shifts gets an empty cell in its column', () => {
  const { blocks } = layOutTwoDays([createWork('Ana', MONDAY, '09:00-17:00')]);

  expect(blocks[1]).toMatchObject({
    date: TUESDAY,
    shift: null,
    frame: { start: 51.5, width: 47, height: 44 },
  });
});

test("a day's blocks are stacked, and the row is as tall as its fullest day", () => {
  const row = layOutTwoDays([
    createWork('Ana', MONDAY, '09:00-17:00'),
    createBreak('Ana', MONDAY, '13:00-13:30'),
  ]);

  expect(row.blocks.map(({ frame }) => [frame.top, frame.height])).toEqual([
    [1.5, 44],
    [47.5, 24],
    [1.5, 44],
  ]);
  expect(row.height).toBe(73);
});

test('a proposed shift replaces the empty cell and follows a saved shift', () => {
  const proposedShifts = [MONDAY, TUESDAY].map((date) => createWork('Ana', date, '18:00-22:00'));

  const { blocks } = layOutTwoDays([createWork('Ana', MONDAY, '09:00-17:00')], { proposedShifts });

  expect(blocks.map(({ isProposed }) => isProposed)).toEqual([false, true, true]);
});

test.each([
  [1, ['9am', '5:30pm'], 44],
  [1.3, ['9am', '5:30', 'pm'], 63],
  [2, ['9am', '5:30', 'pm'], 63],
])('at fontScale %d a block has the lines %j and the height %d', (fontScale, lines, blockHeight) => {
  const { blocks } = layOutTwoDays([createWork('Ana', MONDAY, '09:00-17:30')], { clock24: false, fontScale });

  expect(blocks[0].appearance).toMatchObject({ lines, blockHeight });
});

test.each([
  [1, false],
  [1.3, true],
])('at fontScale %d the mayOverflow of a 24-hour time is %s', (fontScale, mayOverflow) => {
  const { blocks } = layOutTwoDays([createWork('Ana', MONDAY, '09:00-17:00')], { fontScale });

  expect(blocks[0].appearance.mayOverflow).toBe(mayOverflow);
});
