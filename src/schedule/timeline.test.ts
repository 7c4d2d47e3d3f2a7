import { createBreak, createWork, MONDAY, TUESDAY } from '../../test/support/seeds';
import { buildTimeline, getActivityAt } from './timeline';

const NIGHT = [createWork('Ana', MONDAY, '22:00-06:00'), createBreak('Ana', MONDAY, '02:00-02:30')];

test.each([
  [0, 'working'],
  [120, 'onBreak'],
  [150, 'working'],
  [360, null],
])('at minute %i of the next day a night shift is %s', (minute, expectedActivity) => {
  const [bar] = buildTimeline(TUESDAY, NIGHT);
  expect(getActivityAt(bar, minute)).toBe(expectedActivity);
});

test('a shift that ends at midnight is not on the next day', () => {
  expect(buildTimeline(TUESDAY, [createWork('Ana', MONDAY, '15:00-00:00')])).toEqual([]);
});
