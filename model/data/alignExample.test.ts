import { LANGUAGES } from '../../src/schedule/languages';
import { alignExample, createExampleContext } from './alignExample';
import { expandTemplate, parseExample, readExampleRows } from './examples';
import { Random } from './random';

const context = createExampleContext('en', [['Ana'], ['Ben']], []);

test.each([
  ['skips a mention that is not marked', '[P1 Ana] is off Monday, no, [D1 Friday] => off P1 D1', 'off P1 D3'],
  [
    'splits a run that is found as two days',
    '[P1 Ana] is off [D1 Monday to Friday] => off P1 D1',
    'off P1 D2 until D3',
  ],
  [
    'joins marks that are found as one day',
    '[P1 Ana] is off [D1 Friday] [D2 next week] => off P1 D1 within D2',
    'off P1 D2',
  ],
  [
    'points at the mention of a person that belongs to the step',
    '[P1 Ana] off [D1 Monday] and in [D2 Tuesday]. [P2 Ben] covers [P1 Ana] [D3 Friday] => off P1 D1 ; shift P1 D2 ; cover P1 P2 D3',
    'off P1 D2 shift P1 D3 cover P5 P4 D6',
  ],
  ['gives no plan when the finder misses a mention', '[P1 Ana] is off [D1 someday] => off P1 D1', undefined],
])('%s', (_, row, expected) => {
  expect(alignExample(parseExample(row), context).plan?.flat().join(' ')).toBe(expected);
});

test.each(LANGUAGES)('every %s example has a valid plan over its own marks', (language) => {
  const random = new Random(1);
  const expansions = readExampleRows(language, 'templates').map((template) =>
    expandTemplate(template, random),
  );
  const rows = [
    ...readExampleRows(language, 'patterns'),
    ...readExampleRows(language, 'sentences'),
    ...expansions,
  ];
  expect(() => rows.forEach(parseExample)).not.toThrow();
});
