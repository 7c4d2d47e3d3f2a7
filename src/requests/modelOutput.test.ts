import fc from 'fast-check';

import { createRequestContext, createTeam } from '../../test/support/mentions';
import { describeLines } from '../../test/support/proposals';
import { createScriptedEngine } from '../../test/support/scriptedLlama';
import { isValidDate } from '../schedule/dates';
import { isValidTime } from '../schedule/times';
import { ModelSession } from './inference/modelSession';
import { ACTIONS, KEYWORDS } from './plan/vocabulary';
import { listReadyOperations } from './proposal';
import { readRequest } from './readRequest';

const TEXT = 'Ana is off tomorrow, Ben works 10 to 6 Monday, break at 1 for 30 minutes, and so for two days';
const PLAN = [
  ['off', 'P1', 'D2'],
  ['shift', 'P3', 'D5', 'H4'],
  ['break', 'P3', 'D5', 'for', 'N8', 'T6', 'L7'],
];
const WORDS = [
  ...ACTIONS,
  ...KEYWORDS,
  'P1',
  'P3',
  'P9',
  'D2',
  'D5',
  'H4',
  'T6',
  'L7',
  'N8',
  'P',
  '',
  '__proto__',
  null,
  1,
  [],
];
const SAVED_SHIFT = {
  id: 'saved',
  employeeId: 'Ben',
  date: '2027-01-18',
  start: '09:00',
  end: '17:00',
  kind: 'work',
  status: 'confirmed',
};

const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben']) });

async function readWithOutput(output, modelName) {
  const engine = createScriptedEngine(() => ({ text: output }), modelName);
  const session = new ModelSession({ engine, modelPath: 'model.gguf' });
  return { engine, result: await readRequest(TEXT, context, { session, loadShifts: () => [SAVED_SHIFT] }) };
}

test.each([
  ['prose', 'Ana is off'],
  ['cut JSON', '[["off","P1"'],
  ['an object', '{"action":"off"}'],
  ['null', 'null'],
  ['an empty step', '[[]]'],
  ['an unknown action', '[["fire","P1","D2"]]'],
  ['a label that the text lacks', '[["off","P9","D2"]]'],
  ['a literal date', '[["off","P1","2027-01-14"]]'],
  ['words out of order', '[["off","D2","P1"]]'],
  ['a person who covers for themselves', '[["cover","P1","P1","D2"]]'],
])('refuses %s', async (_, output) => {
  expect((await readWithOutput(output)).result).toEqual({ status: 'failed', reason: 'invalidOutput' });
});

test('gives a refusal or well-formed operations for every mutation of a plan', async () => {
  const json = JSON.stringify(PLAN);
  const splicedText = fc
    .tuple(fc.nat(json.length), fc.nat(6), fc.string({ maxLength: 2 }))
    .map(
      ([start, removedCount, inserted]) => json.slice(0, start) + inserted + json.slice(start + removedCount),
    );
  const splicedWords = fc
    .tuple(
      fc.nat(PLAN.length - 1),
      fc.nat(7),
      fc.nat(2),
      fc.array(fc.constantFrom(...WORDS), { maxLength: 2 }),
    )
    .map(([stepIndex, start, removedCount, inserted]) => {
      const plan = JSON.parse(json);
      plan[stepIndex].splice(start, removedCount, ...inserted);
      return JSON.stringify(plan);
    });

  const statuses = new Set();
  const property = fc.asyncProperty(fc.oneof(splicedText, splicedWords), async (output) => {
    const { result } = await readWithOutput(output);
    statuses.add(result.reason ?? result.status);
    for (const { action, employeeId, date, start, end } of result.proposal
      ? listReadyOperations(result.proposal)
      : []) {
      expect(['Ana', 'Ben']).toContain(employeeId);
      expect(isValidDate(date)).toBe(true);
      expect(isValidTime(start) && isValidTime(end)).toBe(action === 'set_shift' || action === 'set_break');
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(statuses).toEqual(new Set(['read', 'invalidOutput']));
});

describe('a general model', () => {
  test('gets instructions, examples and then the pattern as chat messages', async () => {
    const { messages } = (await readWithOutput('[]', 'general')).engine.completionParams.at(-1);
    expect(messages.map(({ role }) => role).join()).toMatch(/^system(,user,assistant)+,user$/);
    expect(messages.at(-1).content).toMatch(/^\{P1\} is off \{D2\} , \{P3\} works/);
  });

  test('gets the same grammar as our own model', async () => {
    const [own, general] = [await readWithOutput('[]'), await readWithOutput('[]', 'general')];
    expect(general.engine.completionParams.at(-1).grammar).toBe(own.engine.completionParams.at(-1).grammar);
  });

  test('has its plan resolved', async () => {
    const { result } = await readWithOutput('[["off","P1","D2"]]', 'general');
    expect(describeLines(result.proposal.lines)).toEqual(['set_off Ana 14']);
  });
});
