import { createTestFormatter } from '../../test/support/rota';

test.each([
  [0, '0 h'],
  [45, '45 min'],
  [450, '7.5 h'],
  [430, '7 h 10 min'],
])('a duration of %d minutes reads "%s"', (minutes, expected) => {
  expect(createTestFormatter().formatDuration(minutes)).toBe(expected);
});
