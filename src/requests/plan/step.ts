import { getLabelType, isLabel, type Action, type Label, type LabelType } from './vocabulary';

/** `D1`, `D1 until D2`, `before D1` or `D1 for N1`. */
export interface DayRun {
  first?: Label;
  bound?: { keyword: 'until' | 'before' | 'for'; label: Label };
}

/** One step of a plan. Lists are empty for what was not said. */
export interface Step {
  action: Action;
  /** When true, `people` are those who are left out. */
  isEveryone: boolean;
  people: Label[];
  /** In a `move`: the source, then the destination, or one range that has both. */
  days: DayRun[];
  within: DayRun[];
  except: DayRun[];
  direction: 'earlier' | 'later' | null;
  /** Each entry is `H`, `T T`, `T L`, or a lone `T` or `L`. */
  hours: Label[][];
  /** The person and the day whose hours are copied. */
  like: { person?: Label; day?: Label } | null;
  isAdditional: boolean;
  isTentative: boolean;
}

const RUNS = '(?: D| until D| before D| for N)+';
const WHO = '(?: all(?: P)*|(?: P)+)';
const DAYS = `(?:${RUNS}(?: within${RUNS})?(?: except${RUNS})?)?`;
const HOURS = '(?:(?: H| T T| T L)+| T| L| like P(?: D)?| like D)?';
const OFFSET = ' (?:earlier|later)(?: L)?';
const BODIES = [
  `(?:shift|break)${WHO}${DAYS}${HOURS}`,
  `(?:off|delete|confirm)${WHO}${DAYS}`,
  `(?:swap|cover) P P${DAYS}`,
  `(?:start|end)${WHO}${DAYS}(?: T| H|${OFFSET})?`,
  `slide${WHO}${DAYS}${OFFSET}`,
  `move${WHO} D(?: D)?(?: within${RUNS})?${HOURS}`,
];
const STEP_SYNTAX = new RegExp(`^(?:${BODIES.join('|')})(?: also)?(?: maybe)?$`);

export function isValidStep(words: readonly string[]): boolean {
  const [action, firstPerson, secondPerson] = words;
  if ((action === 'swap' || action === 'cover') && firstPerson === secondPerson) return false;
  return STEP_SYNTAX.test(words.map((word) => (isLabel(word) ? getLabelType(word) : word)).join(' '));
}

class WordReader {
  private index = 0;

  constructor(private readonly words: readonly string[]) {}

  takeKeyword<Keyword extends string>(...keywords: Keyword[]): Keyword | undefined {
    const keyword = keywords.find((candidate) => candidate === this.words[this.index]);
    if (keyword) this.index += 1;
    return keyword;
  }

  takeLabel(...types: LabelType[]): Label | undefined {
    const word = this.words[this.index] ?? '';
    if (!types.includes(getLabelType(word))) return undefined;
    this.index += 1;
    return word;
  }
}

function takeAll<Item>(takeItem: () => Item | undefined): Item[] {
  const items: Item[] = [];
  for (let item = takeItem(); item !== undefined; item = takeItem()) items.push(item);
  return items;
}

function takeDayRun(reader: WordReader): DayRun | undefined {
  const first = reader.takeLabel('D');
  const keyword = reader.takeKeyword('until', 'before', 'for');
  const label = keyword && reader.takeLabel('D', 'N');
  if (keyword && label) return { first, bound: { keyword, label } };
  return first ? { first } : undefined;
}

function takeHours(reader: WordReader): Label[] | undefined {
  const first = reader.takeLabel('H', 'T', 'L');
  if (!first) return undefined;
  const second = getLabelType(first) === 'T' && reader.takeLabel('T', 'L');
  return second ? [first, second] : [first];
}

/** `words` must pass `isValidStep`. The fields are read in the order in which a step lists them. */
export function parseStep([action, ...words]: readonly string[]): Step {
  const reader = new WordReader(words);
  const takeDayRuns = (): DayRun[] => takeAll(() => takeDayRun(reader));
  return {
    action: action as Action,
    isEveryone: Boolean(reader.takeKeyword('all')),
    people: takeAll(() => reader.takeLabel('P')),
    days: takeDayRuns(),
    within: reader.takeKeyword('within') ? takeDayRuns() : [],
    except: reader.takeKeyword('except') ? takeDayRuns() : [],
    direction: reader.takeKeyword('earlier', 'later') ?? null,
    hours: takeAll(() => takeHours(reader)),
    like: reader.takeKeyword('like') ? { person: reader.takeLabel('P'), day: reader.takeLabel('D') } : null,
    isAdditional: Boolean(reader.takeKeyword('also')),
    isTentative: Boolean(reader.takeKeyword('maybe')),
  };
}

export function listRunLabels(runs: readonly DayRun[]): Label[] {
  return runs.flatMap((run) => [run.first, run.bound?.label]).filter((label) => label !== undefined);
}
