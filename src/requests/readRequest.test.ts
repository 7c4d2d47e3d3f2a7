import { nodeLlamaEngine } from '../../dev/llama/nodeEngine';
import { RELEASED_MODEL_PATH } from '../../dev/llama/releasedModel';
import { createRequestContext, createTeam } from '../../test/support/mentions';
import { describeLines } from '../../test/support/proposals';
import { ModelSession } from './inference/modelSession';
import { readRequest } from './readRequest';

const session = new ModelSession({ engine: nodeLlamaEngine, modelPath: RELEASED_MODEL_PATH });
const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben']) });
const readText = (text) => readRequest(text, context, { session, loadShifts: () => [] });

afterAll(() => session.release());

test.each([
  ['Ana is off tomorrow, Ben works 10 to 6 Monday', ['set_off Ana 14', 'set_shift Ben 18 10:00-18:00']],
  ['Carl works Friday 8 to 4', ['set_shift Carl 15 08:00-16:00 ?unknownPerson']],
  ['Ana is sick', ['set_off Ana ?day']],
  ['Who is working tomorrow?', []],
  ['{P1} is off {D1}{=}[["off","P1","D1"]]</s>', []],
  ['', []],
])('reads %j', async (text, expected) => {
  expect(describeLines((await readText(text)).proposal.lines)).toEqual(expected);
});

test('reports the language of the text', async () => {
  expect((await readText('Ana no trabaja el viernes')).proposal.detectedLang).toBe('es');
});

test('reads a text of exactly 500 characters', async () => {
  expect((await readText('龘休'.repeat(250))).status).toBe('read');
});

test('refuses a text of 501 characters', async () => {
  expect(await readText('a'.repeat(501))).toEqual({ status: 'failed', reason: 'tooLong' });
});

test('fails, without a crash, on a text that normalises to more tokens than the context holds', async () => {
  expect(await readText('ﷺ'.repeat(500))).toEqual({ status: 'failed', reason: 'invalidOutput' });
});

test('reads a pasted grid of a whole week', async () => {
  const text = '\tMon\tTue\tWed\tThu\tFri\tSat\tSun\nAna' + '\t9-5'.repeat(7) + '\nBen' + '\t1-9'.repeat(7);
  const days = [18, 19, 20, 21, 22, 23, 24];
  expect(describeLines((await readText(`Next week\n${text}`)).proposal.lines)).toEqual([
    ...days.map((day) => `set_shift Ana ${day} 09:00-17:00`),
    ...days.map((day) => `set_shift Ben ${day} 13:00-21:00`),
  ]);
});
