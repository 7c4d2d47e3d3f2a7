import fc from 'fast-check';

import {
  AFTERNOON_SHIFT,
  BEN_SHIFT,
  commitOperations,
  DAY_SHIFT,
  deleteShifts,
  exchangeShifts,
  listIds,
  listRules,
  LUNCH_BREAK,
  MORNING_SHIFT,
  moveDayShift,
  openWithShifts,
  PENDING,
  reassignShift,
  setBreak,
  setOff,
  setShift,
} from '../../../../test/support/operations';
import { createOff, createWork, MONDAY, TUESDAY, WEDNESDAY } from '../../../../test/support/seeds';
import { readAllRows } from '../../../../test/support/testStore';
import { undoEdit } from '../../../store/editThunks';
import { applyOperations } from './applyOperations';
import { reviewOperations } from './reviewOperations';

describe('the review', () => {
  test.each([
    ['what an operation replaces', 'replaced', ['morning']],
    ['the work that Replace or Add decides on', 'otherShifts', ['afternoon']],
  ])('lists %s', async (_description, field, expectedIds) => {
    const { reviews } = await commitOperations(
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [setShift('Ana', MONDAY, '09:00-13:00', { placement: 'add' })],
    );
    expect(listIds(reviews[0][field])).toEqual(expectedIds);
  });

  test.each([
    ['a swap without a shift', exchangeShifts('Ben', 'Cleo', MONDAY)],
    ['a delete without a shift', deleteShifts('Ben', MONDAY)],
    ['a shift that is already saved', setShift('Ana', MONDAY, '09:00-17:00')],
  ])('reports no effect for %s', async (_name, operation) => {
    const { reviews } = await commitOperations([DAY_SHIFT], [operation, setOff('Ana', TUESDAY)]);
    expect(reviews.map(({ hasEffect }) => hasEffect)).toEqual([false, true]);
  });

  test.each([
    ['overlap', [setShift('Cleo', MONDAY, '08:00-14:00'), setShift('Cleo', MONDAY, '12:00-20:00')]],
    ['overlap', [reassignShift('Ana', 'Ben', MONDAY)]],
    ['workOnDayOff', [setOff('Cleo', MONDAY), setShift('Cleo', MONDAY, '12:00-20:00')]],
    ['workOnDayOff', [setShift('Cleo', MONDAY, '12:00-20:00'), setOff('Cleo', MONDAY)]],
    ['tooLong', [setShift('Cleo', MONDAY, '19:00-11:01')]],
  ])(
    'puts the error %s on the operations that cause it, and nothing is written (%#)',
    async (rule, operations) => {
      const { reviews, lines } = await commitOperations(
        [DAY_SHIFT, BEN_SHIFT],
        [...operations, setOff('Ana', TUESDAY)],
      );
      expect(reviews.map(({ errors }) => listRules(errors))).toEqual([...operations.map(() => [rule]), []]);
      expect(lines).toEqual(['Ana Mon work 09:00-17:00', 'Ben Mon work 12:00-20:00']);
    },
  );

  test('refuses to confirm pending work that clashes with other work', async () => {
    const { reviews } = await commitOperations(
      [{ ...DAY_SHIFT, ...PENDING }, MORNING_SHIFT],
      [setShift('Ana', MONDAY, '09:00-17:00', { targetShiftId: 'day', placement: 'add' })],
    );
    expect(listRules(reviews[0].errors)).toEqual(['overlap']);
  });

  test.each([
    ['offRemovesShifts', setOff('Ana', MONDAY)],
    ['breakOutsideWork', setShift('Ana', MONDAY, '09:00-12:00')],
    ['shortRest', setShift('Ana', TUESDAY, '02:00-08:00')],
  ])('puts the warning %s on the operation that causes it', async (rule, operation) => {
    const { reviews } = await commitOperations([DAY_SHIFT, LUNCH_BREAK], [setOff('Ben', MONDAY), operation]);
    expect(reviews.map(({ warnings }) => listRules(warnings))).toEqual([[], [rule]]);
  });
});

describe('any request', () => {
  const SAVED_SHIFTS = [
    DAY_SHIFT,
    LUNCH_BREAK,
    BEN_SHIFT,
    createOff('Cleo', MONDAY),
    createWork('Ben', TUESDAY, '22:00-06:00'),
  ];
  const operationsArbitrary = fc
    .array(
      fc
        .tuple(
          fc.shuffledSubarray(['Ana', 'Ben', 'Cleo', 'Dana'], { minLength: 2, maxLength: 2 }),
          fc.constantFrom(MONDAY, TUESDAY, WEDNESDAY),
          fc.constantFrom('05:00-09:00', '08:00-16:00', '13:00-13:30', '21:00-07:00'),
          fc.constantFrom({}, PENDING, { placement: 'add' }, { targetShiftId: 'day' }),
        )
        .chain(([[name, other], date, hours, fields]) =>
          fc.constantFrom(
            [setShift(name, date, hours, fields)],
            [setShift(name, date, '06:00-14:00', { presetId: 'early', ...fields })],
            [setBreak(name, date, hours, fields)],
            [setOff(name, date, fields)],
            [deleteShifts(name, date, fields)],
            [reassignShift(name, other, date, fields)],
            [exchangeShifts(name, other, date, fields)],
            moveDayShift(date, hours, fields),
          ),
        ),
      { minLength: 1, maxLength: 6 },
    )
    .map((clauses) => clauses.flat());

  test('is refused with its error on a line, or is undone in one step', async () => {
    const { device, store, commit } = await openWithShifts(SAVED_SHIFTS);
    const rowsBefore = await readAllRows(device.sql);
    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const plan = await commit(applyOperations(operations, 'command'));
        const errorsOnLines = new Set(reviewOperations(plan).flatMap(({ errors }) => errors));
        expect(errorsOnLines.size).toBe(plan.errors.length);
        if (plan.errors.length === 0) await store.dispatch(undoEdit());
        expect(await readAllRows(device.sql)).toEqual(rowsBefore);
      }),
      { seed: 20270111, numRuns: 200 },
    );
  });
});
