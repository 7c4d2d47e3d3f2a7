import { createRequestContext, createTeam } from '../../test/support/mentions';
import { prepareRequest } from './prepareRequest';

const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben']) });
const listPatterns = (text) => prepareRequest(text, context).sections.map(({ pattern }) => pattern);

test.each([
  [
    'days across',
    '\tMon\tTue\nAna\t9-5\toff\nBen\t\t1-9',
    '{P1} : {D2} : {H3} , {D4} : off {/} {P5} : {D6} : {H7}',
  ],
  ['people across', '| | Ana | Ben |\n|---|---|---|\n| Mon | 9-5 | off |', '{D1} : {P2} : {H3} , {P4} : off'],
])('flattens a grid with %s', (_, text, expected) => {
  expect(listPatterns(text)).toEqual([expected]);
});

test.each([
  ['Ana off; Mon; Tue\nBen off; Wed; Thu', '{P1} off ; {D2} ; {D3} {/} {P4} off ; {D5} ; {D6}'],
  ['ok; Ana off; Ben sick\nso; it; goes', 'ok ; {P1} off ; {P2} sick {/} so ; it ; goes'],
])('does not take %j for a grid', (text, expected) => {
  expect(listPatterns(text)).toEqual([expected]);
});

test('gives spans into the grid as it was entered', () => {
  const text = 'Name;Mon;Tue\nAna;9-5;off';
  const words = prepareRequest(text, context).mentions.map(({ start, end }) => text.slice(start, end));
  expect(words).toEqual(['Ana', 'Mon', '9-5', 'Tue']);
});

test('gives one span to hours whose end column precedes their start column', () => {
  const text = 'Name;Out;In\nAna;17:00;9:00';
  const words = prepareRequest(text, context).mentions.map(({ start, end }) => text.slice(start, end));
  expect(words).toEqual(['Ana', '17:00;9:00']);
});

describe('a long list', () => {
  const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
  const listSectionShapes = (text) => listPatterns(text).map((pattern) => pattern.match(/[PDH]/g).join(''));

  test('is split before headings, with its title in every section', () => {
    const text = ['Next week', ...WEEKDAYS.map((day) => `${day}:\nAna 9-5\nBen 1-9`)].join('\n');
    expect(listSectionShapes(text)).toEqual(['DDPHPHDPHPHDPHPH', 'DDPHPHDPHPHDPHPH']);
  });

  test('is not split before a line that takes its day from the one above', () => {
    const text = WEEKDAYS.map((day) => `Ana ${day} 9-5, 6-8\nBen 1-9`).join('\n');
    expect(listSectionShapes(text)).toEqual(['PDHHPHPDHHPHPDHHPH', 'PDHHPHPDHHPHPDHHPH']);
  });
});
