import { createCafeSeed } from '../../../dev/samples/cafe';
import { createWardSeed } from '../../../dev/samples/ward';
import { createRota, createTestFormatter } from '../../../test/support/rota';
import { createWork, MONDAY } from '../../../test/support/seeds';
import { layOutPictures } from './pictureLayout';

function layOutSeed(seed, selection) {
  return layOutPictures(createRota(seed, selection), createTestFormatter());
}

test.each([
  ['9 people', createCafeSeed(MONDAY), [9]],
  ['18 people', { employees: Array.from({ length: 18 }, (_, index) => `Person ${index}`) }, [9, 9]],
  ['32 people', createWardSeed(MONDAY), [16, 16]],
])('%s are split into pictures of similar size', (_name, seed, expectedRowCounts) => {
  expect(layOutSeed(seed).map((rows) => rows.length)).toEqual(expectedRowCounts);
});

test('a day with more open shifts than one picture holds continues on the next', () => {
  const pictures = layOutSeed({ shifts: Array(24).fill(createWork(null, MONDAY, '09:00-17:00')) });
  expect(pictures.map((rows) => rows.flatMap(({ cells }) => cells[0]).length)).toEqual([12, 12]);
});

test('a note is one line under its row', () => {
  const seed = {
    employees: ['Ana'],
    shifts: [createWork('Ana', MONDAY, '09:00-17:00', { note: 'Bring\nkeys' })],
  };
  expect(layOutSeed(seed, { includesNotes: true })[0][0].notes).toEqual(['Mon: Bring keys']);
});
