import { MAX_MONTH_LENGTH } from '../../days/calendar';
import { isWeekFrame } from '../../days/expressions';
import type { DayExpression } from '../../mentions';
import { type Chart, type Item, startsWithDigit, type Values } from '../chart';
import { isSpacedScript } from '../splitText';
import { defineRule, type Rule } from './defineRule';
import { createPeriod } from './frameRules';
import { createEdgeRun, NTH_UNIT_RULES } from './nthUnitRules';

function createEdgeDay(frame: DayExpression, ordinal: 1 | -1): DayExpression {
  return { kind: 'nth', ordinal, unit: 'day', frame };
}

/** The month of "beginning April 7", but not that of "Anfang April 9-17". */
function precedesItsDay({ start, next }: Item, chart: Chart): boolean {
  return (
    chart.hasItemAt('date', start) &&
    !chart.hasItemAt('hours', next) &&
    chart.listItemsAt('time', next).every((time) => time.isWeak) &&
    !chart.hasItemAt('length', next) &&
    !chart.hasItemAt('duration', next)
  );
}

/** True for "2." and "3'üncü", but not for the Turkish date "3'ü". */
function startsWithPositionDigits({ start }: Item, chart: Chart): boolean {
  return (
    chart.hasItemAt('dottedNumber', start) ||
    chart.listItemsAt('number', start).some((number) => chart.hasItemAt('positionSuffix', number.next))
  );
}

function isMonth(frame: DayExpression): boolean {
  return frame.kind === 'month' || (frame.kind === 'period' && frame.unit === 'month');
}

/** Part `partNumber` of `partCount` equal parts. The last one also takes the 31st. */
function createMonthPart(partNumber: number, partCount: number, frame: DayExpression): DayExpression | null {
  const usualLength = Math.floor(MAX_MONTH_LENGTH / partCount);
  const firstDay = (partNumber - 1) * usualLength + 1;
  const length = partNumber === partCount ? usualLength + 1 : usualLength;
  const items = Array.from({ length }, (_, index): DayExpression => ({
    kind: 'date',
    day: firstDay + index,
  }));
  return isMonth(frame) ? { kind: 'within', days: { kind: 'list', items }, frame } : null;
}

function createMiddleDay(frame: DayExpression): DayExpression | null {
  return isMonth(frame) ? { kind: 'within', days: { kind: 'date', day: 15 }, frame } : null;
}

function createNth({ ordinals, unit }: Values['nthUnit'], frame: DayExpression): DayExpression | null {
  // A week has one of each weekday: "segunda quarta da semana que vem" is Monday and Wednesday.
  if (typeof unit === 'number' && isWeekFrame(frame) && ordinals.some((ordinal) => ordinal > 1)) return null;
  const [ordinal, ...others] = ordinals;
  return ordinal !== undefined && others.length === 0
    ? { kind: 'nth', ordinal, unit, frame }
    : { kind: 'nthList', ordinals, unit, frame };
}

/** Parts of a week, month or year. */
export const FRAME_PART_RULES: readonly Rule[] = [
  // "the rest of the week", "haftanın geri kalanı"
  defineRule(
    'frame',
    ['rest', 'of?', 'article?', 'scope'],
    ([, , , scope]) => ({
      kind: 'rest',
      frame: scope.value,
    }),
    { score: 0.6 },
  ),
  defineRule('frame', ['scope', 'possessive?', 'trailingRest'], ([scope]) => ({
    kind: 'rest',
    frame: scope.value,
  })),

  // "the end of March", "来月末"
  defineRule('day', ['startOf', 'of?', 'article?', 'scope'], ([, , , scope], chart) =>
    precedesItsDay(scope, chart) ? null : createEdgeDay(scope.value, 1),
  ),
  defineRule('day', ['middleOf', 'dateSeparator?', 'article?', 'scope'], ([, , , scope]) =>
    createMiddleDay(scope.value),
  ),
  defineRule(
    'day',
    ['endOf', 'of?', 'article?', 'scope'],
    // "Fim de semana que vem" is the coming weekend.
    ([end, , , scope], chart) =>
      chart.hasItemAt('weekend', end.start) ? null : createEdgeDay(scope.value, -1),
    { score: -0.1 },
  ),
  defineRule('day', ['scope', 'possessive?', 'trailingMiddleOf'], ([scope]) => createMiddleDay(scope.value)),
  defineRule('day', ['scope', 'possessive?', 'trailingStartOf'], ([scope]) => createEdgeDay(scope.value, 1)),
  defineRule(
    'day',
    ['scope', 'possessive?', 'trailingEndOf'],
    ([scope, , end]) => (end.isWeak && scope.end < end.start ? null : createEdgeDay(scope.value, -1)),
    { score: -0.1 },
  ),

  defineRule('day', ['lastOfMonth'], () => createEdgeDay(createPeriod('month', 0), -1)),
  // "月末の2日間", "月初三天"
  ...(
    [
      ['trailingStartOf', 1],
      ['trailingEndOf', -1],
    ] as const
  ).map(([category, edge]) =>
    defineRule(
      'day',
      ['scope', category, 'possessive?', 'duration'],
      ([scope, word, link, duration], chart) => {
        const run = createEdgeRun(edge, duration.value.count, duration.value.unit);
        const isAttached = (link ?? word).end === duration.start;
        return run && isAttached && isMonth(scope.value) && !chart.findItem('date', duration)
          ? createNth(run, scope.value)
          : null;
      },
    ),
  ),

  // "the first half of July", "7月前半", "7月上旬"
  defineRule('day', ['monthHalf', 'of?', 'article?', 'scope'], ([half, , , scope]) =>
    createMonthPart(half.value, 2, scope.value),
  ),
  defineRule('day', ['scope', 'possessive?', 'monthHalf'], ([scope, , half]) =>
    createMonthPart(half.value, 2, scope.value),
  ),
  defineRule('day', ['scope', 'possessive?', 'monthThird'], ([scope, , third]) =>
    createMonthPart(third.value, 3, scope.value),
  ),

  // "the first Monday of March", "am ersten Märzwochenende", "3月の第1月曜"
  ...NTH_UNIT_RULES,
  defineRule('day', ['nthUnit', 'of?', 'article?', 'scope'], ([nth, , , scope]) =>
    createNth(nth.value, scope.value),
  ),
  defineRule(
    'day',
    ['position', 'month', 'dash?', 'countableUnit'],
    ([position, month, dash, unit]) =>
      month.end === unit.start || (dash && typeof unit.value !== 'number' && month.end === dash.start)
        ? createNth({ ordinals: [position.value], unit: unit.value }, { kind: 'month', month: month.value })
        : null,
    { score: 0.3 },
  ),
  defineRule(
    'day',
    ['scope', 'trailingEndOf?', 'possessive?', 'nthUnit'],
    ([scope, , link, nth], chart) =>
      // "March 1st Monday" is a date with its weekday, but "martın 2. salısı" is not.
      !link &&
      !chart.hasItemAt('dottedNumber', nth.start) &&
      chart.listItemsAt('date', scope.start).some((date) => date.end === nth.end && startsWithDigit(nth))
        ? null
        : createNth(nth.value, scope.value),
    // "Şubatın 2. haftası" must outscore the week of 2 February.
    { score: ([, , link, nth], chart) => (link && startsWithPositionDigits(nth, chart) ? 0.8 : 0.2) },
  ),
  // "in February, on the third Tuesday"
  defineRule(
    'day',
    ['frame', 'comma?', 'on?', 'article?', 'nthUnit'],
    ([frame, , on, article, nth]) =>
      (on ?? article) && isMonth(frame.value) ? createNth(nth.value, frame.value) : null,
    { score: 0.1 },
  ),
  // "最終金曜". In the languages with spaces, "the last Friday" without a month is in the past.
  defineRule('day', ['position', 'counter?', 'weekday'], ([position, , weekday], { text }) =>
    position.value === -1 &&
    !weekday.isWeak &&
    !isSpacedScript(text.wordAt[position.start]?.script ?? 'other')
      ? createNth({ ordinals: [-1], unit: weekday.value }, createPeriod('month', 0))
      : null,
  ),
  // "第2火曜"
  defineRule('day', ['ordinalPrefix', 'number', 'counter?', 'weekday'], ([, number, , weekday]) => ({
    kind: 'nth',
    ordinal: number.value,
    unit: weekday.value,
    frame: createPeriod('month', 0),
  })),
];
