import { judgeOutcome } from './scoring';

const ANA_OFF = { action: 'set_off', employee: 'Ana', date: '2027-01-11' };
const BEN_OFF = { ...ANA_OFF, employee: 'Ben' };
const createSwap = (mode, employee, other) => ({ action: 'swap', mode, employee, other, date: '2027-01-11' });

test.each([
  ['the same operations in another order', [ANA_OFF, BEN_OFF], { operations: [BEN_OFF, ANA_OFF] }, 'right'],
  [
    'an exchange in either direction',
    [createSwap('exchange', 'Ana', 'Ben')],
    { operations: [createSwap('exchange', 'Ben', 'Ana')] },
    'right',
  ],
  ['nothing, where nothing is expected', [], { operations: [] }, 'right'],
  ['nothing, where something is expected', [ANA_OFF], { operations: [] }, 'declined'],
  [
    'a part, with a question about the rest',
    [ANA_OFF, BEN_OFF],
    { operations: [ANA_OFF], asks: true },
    'declined',
  ],
  ['a part, without a question', [ANA_OFF, BEN_OFF], { operations: [ANA_OFF] }, 'wrong'],
  [
    'a reassign in the other direction',
    [createSwap('reassign', 'Ana', 'Ben')],
    { operations: [createSwap('reassign', 'Ben', 'Ana')] },
    'wrong',
  ],
  ['another status', [ANA_OFF], { operations: [{ ...ANA_OFF, status: 'pending' }] }, 'wrong'],
])('judges %s', (_, expectedOperations, answer, expectedVerdict) => {
  expect(judgeOutcome({ testCase: { expect: expectedOperations }, answer })).toBe(expectedVerdict);
});
