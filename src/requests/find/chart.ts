import type { Language } from '../../schedule/languages';
import type { IsoDate, Weekday, WeekStart } from '../../schedule/types';
import type { CalendarContext } from '../days/calendar';
import type {
  CountableUnit,
  DayDuration,
  DayExpression,
  DayPart,
  Span,
  SpokenDate,
  SpokenTime,
} from '../mentions';
import { skipSeparators, type SplitText } from './splitText';
import { appendToGroup } from '../words/appendToGroup';
import type { Marker, WordValues } from '../words/wordTable';

/** The categories that scanners and rules produce, besides those of the word tables. */
interface PhraseValues {
  dash: true;
  comma: true;
  dot: true;
  colon: true;
  slash: true;
  openBracket: true;
  closeBracket: true;
  /** An attached particle or case ending. */
  suffix: true;
  /** A connector that always makes a range of days. */
  dayRangeLink: true;
  /** Any connector that can join two days. */
  dayLink: true;
  timeLink: true;
  year: number;
  /** "0900", "930" */
  compactClock: SpokenTime;
  /** "1523", whose minutes are no multiple of 5. */
  exactCompactClock: SpokenTime;
  /** A whole hour, which minutes may still follow. */
  hour: SpokenTime;
  minuteCount: number;
  /** A number below 30 that is no multiple of 5. */
  exactMinuteCount: number;
  /** A time without its part of the day. */
  clock: SpokenTime;
  /** Noon or midnight together with its number: "12 Uhr Mittag", "正午12点". */
  twelveOClock: SpokenTime;
  time: SpokenTime;
  hours: { from: SpokenTime; to: SpokenTime };
  duration: DayDuration;
  /** 1 to 31 in any form, which is a date only beside a month. */
  dayNumber: number;
  /** "14." */
  dottedNumber: number;
  dateSeparator: true;
  /** "3-20", which is nearly always hours. */
  dashedDate: SpokenDate;
  date: SpokenDate;
  periodUnit: 'week' | 'month' | 'year';
  /** A week, month or year that other days can lie in. */
  frame: DayExpression;
  /** A frame, or a bare unit that stands for the current one: the end of "the month". */
  scope: DayExpression;
  /** "first and third" */
  positionList: number[];
  /** "first Monday", "last two days" */
  nthUnit: { ordinals: number[]; unit: CountableUnit };
  countableUnit: CountableUnit;
  pastFrame: true;
  weeklyDay: Extract<DayExpression, { kind: 'weekday' | 'weekend' }>;
  /** "in three days" */
  delay: DayDuration;
  /** The day from which a following duration counts: "金曜から"3日後. */
  offsetBase: DayExpression;
  /** "Monday and Thursday", "月水金" */
  weekdayList: Weekday[];
  /** A weekday in the singular or the plural. */
  anyWeekday: Weekday;
  listedWeekday: Weekday;
  /** "next four" */
  repeatCount: number;
  day: DayExpression;
  /** A `dependentDayOffset` that has a day to count from. */
  dependentDay: number;
  /** Any connector of the two days that a night lies between. */
  overnightLink: true;
  dayWithPart: { expression: DayExpression; dayPart: DayPart };
  /** A `day` or a `dayWithPart`. */
  dayOfTime: { expression: DayExpression; dayPart?: DayPart };
}

export type Values = WordValues & Record<Marker, true> & PhraseValues;
export type Category = keyof Values;

/** One reading of a span of the folded text. */
export interface Item<Value = unknown> extends Span {
  value: Value;
  text: string;
  /** The offset at which a following item starts. */
  next: number;
  /** Preference among readings, in characters of covered text. */
  score: number;
  /** True when the reading is too doubtful to be a mention without support from its context. */
  isWeak: boolean;
}

type ItemFields<Value> = Span & { value: Value } & Partial<Pick<Item, 'next' | 'score' | 'isWeak'>>;

interface CategoryIndex {
  items: Item[];
  byStart: Map<number, Item[]>;
  byNext: Map<number, Item[]>;
}

const NO_ITEMS: readonly Item[] = [];

/** Every reading of every part of a text, overlapping ones included. */
export class Chart implements CalendarContext {
  readonly text: SplitText;
  readonly today: IsoDate;
  readonly weekStart: WeekStart;
  readonly language: Language;
  readonly region: string | null;
  private readonly indexes = new Map<Category, CategoryIndex>();
  private readonly boundaries = new Set<number>();

  constructor(text: SplitText, { today, weekStart, language, region }: CalendarContext) {
    this.text = text;
    this.today = today;
    this.weekStart = weekStart;
    this.language = language;
    this.region = region;
  }

  addItem<Name extends Category>(category: Name, fields: ItemFields<Values[Name]>): void {
    const { start, end, value, score = 0, isWeak = false, next = skipSeparators(this.text, end) } = fields;
    const item = { start, end, value, score, isWeak, next, text: this.text.folded.slice(start, end) };
    const index: CategoryIndex = this.indexes.get(category) ?? {
      items: [],
      byStart: new Map(),
      byNext: new Map(),
    };
    this.indexes.set(category, index);
    index.items.push(item);
    appendToGroup(index.byStart, start, item);
    appendToGroup(index.byNext, next, item);
    this.boundaries.add(start).add(end);
  }

  listItems<Name extends Category>(category: Name): readonly Item<Values[Name]>[] {
    return (this.indexes.get(category)?.items ?? NO_ITEMS) as readonly Item<Values[Name]>[];
  }

  listItemsAt<Name extends Category>(category: Name, offset: number): readonly Item<Values[Name]>[] {
    return (this.indexes.get(category)?.byStart.get(offset) ?? NO_ITEMS) as readonly Item<Values[Name]>[];
  }

  /** The items that directly precede `offset`. */
  listItemsBefore<Name extends Category>(category: Name, offset: number): readonly Item<Values[Name]>[] {
    return (this.indexes.get(category)?.byNext.get(offset) ?? NO_ITEMS) as readonly Item<Values[Name]>[];
  }

  /** The item of `category` that covers exactly `span`. */
  findItem<Name extends Category>(category: Name, span: Span): Item<Values[Name]> | undefined {
    return this.listItemsAt(category, span.start).find((item) => item.end === span.end);
  }

  hasItemAt(category: Category, offset: number): boolean {
    return this.listItemsAt(category, offset).length > 0;
  }

  hasItemBefore(category: Category, offset: number): boolean {
    return this.listItemsBefore(category, offset).length > 0;
  }

  /** `offset`, and the start of each item of `categories` that directly precedes it. */
  listOffsetsBefore(categories: readonly Category[], offset: number): number[] {
    const items = categories.flatMap((category) => this.listItemsBefore(category, offset));
    return [offset, ...items.map((item) => item.start)];
  }

  /** `offset`, and the offset after each item of `categories` that starts there. */
  listOffsetsAfter(categories: readonly Category[], offset: number): number[] {
    const items = categories.flatMap((category) => this.listItemsAt(category, offset));
    return [offset, ...items.map((item) => item.next)];
  }

  /** True when some item starts or ends at `offset`. */
  isItemBoundary(offset: number): boolean {
    return this.boundaries.has(offset);
  }
}

export function startsWithDigit({ text }: Item): boolean {
  return /^\d/.test(text);
}
