import { prepareRow } from '../../../test/support/proposals';
import { getPlausibility } from './plausibility';

const TEXT = '[P1 Ana], [P2 Ben], [P3 Carla]: [D1 Friday], not [D2 Saturday], [H1 9 to 5], at [T1 10 am]';
const ANA_FRIDAY = 'Ana 15 09:00-17:00';
const BEN_FRIDAY = 'Ben 15 10:00-18:00';

function getPlanPlausibility(plan, shifts) {
  const { draft, context, loadShifts } = prepareRow(`${TEXT} => ${plan}`, { shifts });
  return getPlausibility({ draft, context }, draft.sureSteps, loadShifts);
}

test.each([
  ['cover of a saved shift', 'cover P1 P2 D1', [ANA_FRIDAY]],
  ['cover beside the absence that causes it', 'off P1 D1 ; cover P1 P2 D1', [ANA_FRIDAY]],
  ['a swap of two saved shifts', 'swap P1 P2 D1', [ANA_FRIDAY, BEN_FRIDAY]],
  ['a removal while the calendar is empty', 'delete P1 D1', []],
  ['a removal for someone who is not scheduled yet', 'delete P2 D1 ; off P1 D1', [ANA_FRIDAY]],
  ['a move of a saved shift', 'move P1 D1 D2', [ANA_FRIDAY]],
  ['a new start for a shift that the request sets', 'shift P1 D1 H1 ; start P1 D1 T1', []],
  ['a new start for everyone, of whom one works', 'start all D1 T1', [ANA_FRIDAY]],
])('%s is plausible', async (_, plan, shifts) => {
  expect(await getPlanPlausibility(plan, shifts)).toBe(1);
});

test.each([
  ['cover of the one who does not work', 'cover P2 P1 D1', [ANA_FRIDAY]],
  ['two people covering one shift', 'cover P1 P2 D1 ; cover P1 P3 D1', [ANA_FRIDAY]],
  ['a swap with someone who does not work', 'swap P1 P2 D1', [ANA_FRIDAY]],
  ['a move without a shift to move', 'move P1 D1 D2 H1', []],
  ['an end that leaves one hour', 'end P1 D1 T1', ['Ana 15 09:00-13:00']],
  ['a new start that is the old one', 'start P2 D1 T1', [BEN_FRIDAY]],
  ['a break of eight hours', 'break P1 D1 H1', []],
  ['work on a day off', 'off P1 D1 ; shift P1 D1 H1', []],
])('%s is implausible', async (_, plan, shifts) => {
  expect(await getPlanPlausibility(plan, shifts)).toBeLessThan(1);
});

test('no change weighs less than a plausible change', async () => {
  expect(await getPlanPlausibility('none', [])).toBeLessThan(await getPlanPlausibility('off P1 D1', []));
});
