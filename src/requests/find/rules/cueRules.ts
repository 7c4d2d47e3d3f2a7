import type { Chart, Item } from '../chart';
import { cancelCoverage, defineLink, defineRule, type Rule } from './defineRule';

/** Connectors and cues of a time, which also reach it across fillers: "at like two", "nine till, um, five". */
export const FILLER_RULES: readonly Rule[] = [
  defineRule('filler', ['filler', 'comma?', 'filler'], () => true),
  defineRule('filler', ['comma', 'filler', 'comma'], () => true),
  defineRule('timeCue', ['timeCue', 'filler'], () => true),
  defineRule('weakTimeCue', ['weakTimeCue', 'filler'], () => true),

  defineLink('timeLink', ['dash', 'to', 'through', 'timeTo']),
  // "nine-to-five"
  defineRule('timeLink', ['dash', 'to', 'dash'], () => true),
  // "9 -> 5", "9 -- 5"
  defineRule('timeLink', ['dash', 'timeLink'], ([, link]) => (link.text.length === 1 ? true : null)),
  defineRule('timeLink', ['timeLink', 'filler'], ([link]) => (link.text === '-' ? null : true), {
    score: ([, filler]) => cancelCoverage(filler),
  }),
  defineRule('timeLink', ['filler', 'timeLink'], ([, link]) => (link.text === '-' ? null : true), {
    score: ([filler]) => cancelCoverage(filler) - 0.3,
  }),
];

function followsTime({ start }: Item, chart: Chart): boolean {
  return chart
    .listOffsetsBefore(['comma'], start)
    .flatMap((offset) => chart.listItemsBefore('time', offset))
    .some((time) => chart.hasItemBefore('timeCue', time.start));
}

/** What corrects a time is a time: "at two, no, one", "à cinq heures non attends six heures". */
export const CORRECTION_RULES: readonly Rule[] = [
  defineRule('correction', ['correction', 'comma?', 'correction'], () => true),
  defineRule('timeCue', ['correction', 'comma?'], ([word], chart) =>
    followsTime(word, chart) ? true : null,
  ),
];
