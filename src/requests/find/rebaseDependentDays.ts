import { DAYS_PER_WEEK } from '../../schedule/dates';
import type { DayExpression } from '../mentions';
import { isSingleDay } from '../pattern';
import { type Candidate, spansOverlap } from './candidates';
import type { Chart } from './chart';

/** The day `count` days after the last of `days` or, for a negative `count`, before the first. */
function countFrom(days: DayExpression, count: number): DayExpression {
  const base: DayExpression = isSingleDay(days)
    ? days
    : { kind: 'nth', ordinal: count < 0 ? 1 : -1, unit: 'day', frame: days };
  return { kind: 'offset', base, duration: { count, unit: 'day' } };
}

/** "the following Monday", "the following week", "Tuesday of the following week" */
function rebaseFollowing(expression: DayExpression, previous: DayExpression): DayExpression {
  switch (expression.kind) {
    case 'weekday':
    case 'weekend':
      return {
        kind: 'following',
        day: { ...expression, modifier: undefined },
        earliest: countFrom(previous, 1),
      };
    case 'period':
      return expression.unit === 'week'
        ? { kind: 'weekOf', day: countFrom(previous, DAYS_PER_WEEK) }
        : expression;
    case 'within':
      return { ...expression, frame: rebaseFollowing(expression.frame, previous) };
    default:
      return expression;
  }
}

/** Makes "the day after" and "the following Monday" count from the day that was mentioned before them. */
export function rebaseDependentDays(selected: readonly Candidate[], chart: Chart): void {
  let previous: DayExpression | undefined;
  for (const candidate of selected) {
    const { mention } = candidate;
    if (mention?.type !== 'day') continue;
    const [offset] = chart.listItemsAt('dependentDay', candidate.start);
    if (offset && !previous) {
      candidate.mention = null;
      continue;
    }
    if (offset && previous) {
      mention.expression = countFrom(previous, offset.value);
    } else if (previous && chart.listItems('following').some((word) => spansOverlap(word, candidate))) {
      mention.expression = rebaseFollowing(mention.expression, previous);
    }
    previous = mention.expression;
  }
}
