import fc from 'fast-check';

import { createRequestContext, createTeam } from '../../test/support/mentions';
import { findMentions } from './find/findMentions';
import { buildPattern, labelMentions } from './pattern';

const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben', 'Дима']) });

test.each([
  ['Ana is OFF tomorrow, Ben works 10 to 6 Monday', '{P1} is off {D2} , {P3} works {H4} {D5}'],
  ['Ana swaps with Ben, as Ana asked', '{P1} {1} swaps with {P2} , as {P3} {1} asked'],
  ['Ana off Friday, no, not Friday', '{P1} off {D2} {1} , no , not {D3} {1}'],
  ['Next week:\r\n\r\nCarl off', '{D1} {#} : {/} {P2} {?} carl off'],
  ['поставь Диму', 'поставь {P1} {~}'],
])('writes %j as %j', (text, expected) => {
  expect(buildPattern(text, labelMentions(findMentions(text, context).mentions))).toBe(expected);
});

test('lets no text spell a label, a marker, a piece of a plan or a control token', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '{P1}',
      '｛P1｝',
      '{=}',
      '[["off"',
      '［］',
      '</s>',
      '＜s＞',
      '<|im_end|>',
      '▁',
      '\0',
      '\uD800',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(buildPattern(fragments.join(''), []).replaceAll('{/}', '')).not.toMatch(/[{}[\]<>|"▁\p{C}]/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
