import { isAscending, isBareDate, isBareWeekday, isImpliedWeek, isWeekFrame } from '../days/expressions';
import { isInTitleLine } from '../isInTitleLine';
import type { DayExpression, DayMention } from '../mentions';
import { isPeriod, type LabelledMention } from '../pattern';
import { listRunLabels, type Step } from '../plan/step';
import type { Label } from '../plan/vocabulary';
import type { Draft } from '../proposal';

type Request = Pick<Draft, 'text' | 'mentions'>;
type LabelledDay = LabelledMention & DayMention;

function isDateRange(expression: DayExpression): boolean {
  return expression.kind === 'range' && expression.to.kind === 'date';
}

function canBeFramed(expression: DayExpression, frame: DayExpression): boolean {
  if (expression.kind === 'range')
    return [expression.from, expression.to].every((end) => canBeFramed(end, frame));
  if (expression.kind === 'list') return expression.items.every((item) => canBeFramed(item, frame));
  if (expression.kind === 'repeat') return expression.count === undefined;
  if (!isWeekFrame(frame) && !isDateRange(frame)) return isBareDate(expression);
  const isBareWeekend = expression.kind === 'weekend' && expression.modifier === undefined;
  return isBareWeekday(expression) || isBareWeekend || isImpliedWeek(expression);
}

function getFrame({ expression }: DayMention): DayExpression {
  return expression.kind === 'within' ? expression.frame : expression;
}

function getFirstDay(expression: DayExpression): DayExpression {
  if (expression.kind === 'within') return getFirstDay(expression.days);
  if (expression.kind === 'range') return expression.from;
  return (expression.kind === 'list' && expression.items[0]) || expression;
}

function isFrame(expression: DayExpression): boolean {
  const isYear = expression.kind === 'period' && expression.unit === 'year';
  return isDateRange(expression) || (isPeriod(expression) && !isYear);
}

/**
 * The week or month that holds for `step` although the step does not name it: one in a title line, or one that
 * frames another step. "Tomorrow" or another week in between ends its reach.
 */
export function findInheritedFrame(request: Request, step: Step, steps: readonly Step[]): Label | undefined {
  const dayMentions = request.mentions.filter((mention) => mention.type === 'day');
  const days = dayMentions.filter(({ label }) => listRunLabels(step.days).includes(label));
  const [firstDay] = days;
  if (!firstDay || step.within.length > 0) return undefined;

  const people = request.mentions.filter((mention) => mention.type === 'person');
  const usedAsDays = steps.flatMap((other) => listRunLabels(other.days));
  const usedAsFrames = steps.flatMap(({ within }) =>
    within.filter((run) => !run.bound).map((run) => run.first),
  );
  const endsReach = ({ label, expression }: LabelledDay): boolean =>
    usedAsDays.includes(label) && ['relative', 'within'].includes(expression.kind);
  const startsReach = (mention: LabelledDay): boolean =>
    isFrame(getFrame(mention)) &&
    (usedAsFrames.includes(mention.label) ||
      (isInTitleLine(request.text, mention, people) && !usedAsDays.includes(mention.label)));
  // In "Ana next week Monday early, Wednesday late" the week was found as part of Monday.
  const continuesWeek = ({ label, expression }: LabelledDay): boolean =>
    isAscending(getFirstDay(expression), getFirstDay(firstDay.expression)) &&
    steps.some((other) => other.people[0] === step.people[0] && listRunLabels(other.days).includes(label));
  const frame = dayMentions
    .filter((mention) => mention.start < firstDay.start && (startsReach(mention) || endsReach(mention)))
    .at(-1);
  if (!frame || !(startsReach(frame) || continuesWeek(frame))) return undefined;
  return days.every(({ expression }) => canBeFramed(expression, getFrame(frame))) ? frame.label : undefined;
}
