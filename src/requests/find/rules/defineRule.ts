import { countCoveredCharacters } from '../candidates';
import type { Category, Chart, Item, Values } from '../chart';

/** A category; with `?` it may be absent. */
type Input = Category | `${Category}?`;

type MatchedItems<Inputs extends readonly Input[]> = {
  [Index in keyof Inputs]: Inputs[Index] extends `${infer Name extends Category}?`
    ? Item<Values[Name]> | undefined
    : Item<Values[Inputs[Index] & Category]>;
};

interface RuleOptions<Items> {
  /** Added to the scores of the inputs. */
  score?: number | ((items: Items, chart: Chart) => number);
  /** By default the result is weak only when all its inputs are. */
  isWeak?: boolean;
  precededBy?: Category;
  followedBy?: Category;
}

/** Adds the readings that it can build from the items already in the chart. */
export type Rule = (chart: Chart) => void;

interface Step {
  category: Category;
  isOptional: boolean;
}

interface Match {
  first: Item;
  last: Item;
  items: (Item | undefined)[];
}

function extendMatches(chart: Chart, matches: readonly Match[], { category, isOptional }: Step): Match[] {
  const extended: Match[] = [];
  for (const { first, last, items } of matches) {
    if (isOptional) extended.push({ first, last, items: [...items, undefined] });
    for (const item of chart.listItemsAt(category, last.next)) {
      extended.push({ first, last: item, items: [...items, item] });
    }
  }
  return extended;
}

/** A rule that reads each sequence of `inputs` as an `output`, unless `build` returns null for it. */
export function defineRule<Output extends Category, const Inputs extends readonly [Category, ...Input[]]>(
  output: Output,
  inputs: Inputs,
  build: (items: MatchedItems<Inputs>, chart: Chart) => NoInfer<Values[Output]> | null,
  { score = 0, isWeak, precededBy, followedBy }: RuleOptions<MatchedItems<Inputs>> = {},
): Rule {
  const steps = inputs.slice(1).map((input): Step => ({
    category: input.replace('?', '') as Category,
    isOptional: input.endsWith('?'),
  }));

  return (chart) => {
    const firstItems = chart.listItems(inputs[0]);
    if (firstItems.length === 0 || (followedBy && chart.listItems(followedBy).length === 0)) return;
    if (steps.some((step) => !step.isOptional && chart.listItems(step.category).length === 0)) return;

    const startItems = precededBy
      ? firstItems.filter(({ start }) => chart.hasItemBefore(precededBy, start))
      : firstItems;
    let matches = startItems.map((first): Match => ({ first, last: first, items: [first] }));
    for (const step of steps) matches = extendMatches(chart, matches, step);

    for (const { first, last, items } of matches) {
      if (followedBy && !chart.hasItemAt(followedBy, last.next)) continue;
      const matchedItems = items as MatchedItems<Inputs>;
      const value = build(matchedItems, chart);
      if (value === null) continue;
      const ruleScore = typeof score === 'number' ? score : score(matchedItems, chart);
      chart.addItem(output, {
        start: first.start,
        end: last.end,
        next: last.next,
        value,
        score: items.reduce((sum, item) => sum + (item?.score ?? 0), ruleScore),
        isWeak: isWeak ?? items.every((item) => item?.isWeak ?? true),
      });
    }
  };
}

/** A rule that reads every item of the `inputs` categories as an `output` too. */
export function defineUnion(output: Category, inputs: readonly Category[]): Rule {
  return (chart) => {
    for (const input of inputs) {
      for (const item of chart.listItems(input)) chart.addItem(output, item);
    }
  };
}

/** The score that cancels the coverage of `item`. */
export function cancelCoverage(item: Item | undefined): number {
  return -countCoveredCharacters(item?.text ?? '');
}

/** A union of connectors. Each scores as one character, so that a long one does not draw a number from other mentions. */
export function defineLink(output: Category, inputs: readonly Category[]): Rule {
  return (chart) => {
    for (const input of inputs) {
      for (const item of chart.listItems(input)) {
        chart.addItem(output, { ...item, score: 1 + cancelCoverage(item) });
      }
    }
  };
}
