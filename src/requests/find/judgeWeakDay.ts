import type { DayExpression } from '../mentions';
import type { Chart, Item } from './chart';
import { isSentenceStart, isSpacedScript } from './splitText';

/** False when the item is only a part of a Japanese, Korean or Chinese word, particles aside. */
function isWholeWord({ start, end }: Item, chart: Chart): boolean {
  const { wordAt, folded } = chart.text;
  const [first, last] = [wordAt[start], wordAt[end - 1]];
  if (!first || !last || isSpacedScript(first.script)) return true;
  const endsWord = last.end === end || (last.script === 'hangul' && chart.isItemBoundary(last.end));
  return first.start === start && endsWord && !/\d/.test(folded.charAt(start - 1));
}

function isLineStart({ start }: Item, { text }: Chart): boolean {
  const before = text.folded.slice(Math.max(0, start - 4), start);
  return /(\n[^\p{L}\d]*|[[【])$/u.test(before);
}

/** In "할 수는" the 수 follows a verb that ends in ㄹ, and means "can". */
function followsKoreanModifier({ start }: Item, { text }: Chart): boolean {
  return /\u11af $/.test(text.folded.slice(Math.max(0, start - 2), start).normalize('NFD'));
}

/** "木は", "土休み", "목으로", "화 말고" */
function hasTrailingWeekdayCue(item: Item, chart: Chart): boolean {
  const { wordAt } = chart.text;
  const word = wordAt[item.start];
  if (
    word?.start !== item.start ||
    (chart.hasItemBefore('number', item.start) && /\d/.test(chart.text.folded.charAt(item.start - 1)))
  )
    return false;
  if (item.text === '수' && followsKoreanModifier(item, chart)) return false;
  // "その日は" and "일은" are Sunday only at the start of a clause or in a list of weekdays.
  if (
    chart.findItem('frequentWord', item) &&
    !(chart.hasItemBefore('and', item.start) && hasOtherAbbreviation(item, chart))
  )
    return false;
  return chart
    .listItemsAt('trailingWeekdayCue', item.next)
    .some((cue) => word.script !== 'hangul' || cue.start > item.end || cue.end === word.end);
}

function hasOtherAbbreviation({ start }: Item, chart: Chart): boolean {
  return chart
    .listItems('weekday')
    .some(
      (other) => other.start !== start && other.text.length <= 3 && !chart.findItem('frequentWord', other),
    );
}

/** A lone "mi" or "jeu" is a weekday when the request abbreviates others too, or names no other day. */
function isLikelyAbbreviation(item: Item, chart: Chart): boolean {
  const script = chart.text.wordAt[item.start]?.script;
  if (
    !script ||
    !isSpacedScript(script) ||
    chart.findItem('frequentWord', item) ||
    chart.findItem('number', item)
  )
    return false;
  // "Fr. Abel" is Frau Abel.
  if (chart.text.folded[item.end] === '.' && chart.text.wordAt[item.next]?.isCapitalized) return false;
  return hasOtherAbbreviation(item, chart) || chart.listItems('day').every((day) => day.isWeak);
}

/** Judges a day whose words usually mean something else: "may", "so", "first", 月. */
export function judgeWeakDay(
  item: Item<DayExpression>,
  chart: Chart,
): 'accepted' | 'needsNeighbor' | 'rejected' {
  const { text } = chart;
  const isWeekday = item.value.kind === 'weekday';
  if (isWeekday && hasTrailingWeekdayCue(item, chart)) return 'accepted';
  if (!isWholeWord(item, chart)) return 'rejected';
  // The 日 of 春分の日 is no Sunday.
  const followsPossessive = chart
    .listItemsBefore('possessive', item.start)
    .some(({ end }) => end === item.start);
  if (followsPossessive && chart.findItem('dayUnit', item)) return 'rejected';
  // The Arabic لحد (until) ends in حد (Sunday).
  if (chart.listItems('through').some(({ start, end }) => start < item.start && end === item.end))
    return 'rejected';
  const articles = chart.listItemsBefore('article', item.start);
  if ([item, ...articles].some(({ start }) => chart.hasItemBefore('dayCue', start))) return 'accepted';
  if (item.value.kind === 'month') return 'rejected';
  if (item.value.kind === 'date') {
    // "the first", but not "first" or "the first aid course"
    if (articles.length === 0) return 'rejected';
    return text.wordAt[item.next] ? 'needsNeighbor' : 'accepted';
  }
  if (isWeekday && isLikelyAbbreviation(item, chart)) return 'accepted';
  const isProperNoun = text.wordAt[item.start]?.isCapitalized && !isSentenceStart(text, item.start);
  const isOnlyDay =
    chart.hasItemAt('absence', item.next) && chart.listItems('day').every((day) => day.isWeak);
  return isProperNoun || isOnlyDay || isLineStart(item, chart) ? 'accepted' : 'needsNeighbor';
}
