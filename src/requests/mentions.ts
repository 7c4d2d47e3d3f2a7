import type { Language } from '../schedule/languages';
import type { Employee, IsoDate, Preset, Weekday, WeekStart } from '../schedule/types';

export type TeamMember = Pick<Employee, 'id' | 'name' | 'aliases' | 'archived'>;

/** What the code around the model needs in order to read a request. */
export interface RequestContext {
  today: IsoDate;
  weekStart: WeekStart;
  /** The AI input language, or the interface language when `detectLanguage` is true. */
  language: Language;
  detectLanguage: boolean;
  /** The device's ISO 3166 region, or null to use the language's default. It fixes day/month order and the weekend. */
  region: string | null;
  team: readonly TeamMember[];
  presets: readonly Preset[];
}

/** Half-open UTF-16 offsets into the text as the user entered it. */
export interface Span {
  start: number;
  end: number;
}

/** `am` and `pm` are exact. The others are loose: 1 at `night` is 01:00 and 11 at `night` is 23:00. */
export type DayPart = 'am' | 'pm' | 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

/** A clock time as it was said, before any choice between am and pm. */
export interface SpokenTime {
  /** 0 to 30: Japanese counts on past midnight (26時). */
  hour: number;
  /** Negative when counted back from `hour`: "a quarter to five" is hour 5, minute -15. */
  minute: number;
  dayPart?: DayPart;
  /** True for notation that only the 24-hour clock uses: "05:00", "0500", "5h". */
  is24Hour?: boolean;
}

/** The parts of a calendar date that were said. `month` is 1 to 12. */
export interface SpokenDate {
  day: number;
  month?: number;
  year?: number;
  weekday?: Weekday;
}

export type CountableUnit = Weekday | 'day' | 'workday' | 'week' | 'weekend';

/** One day or a set of days as it was said. Nothing in it depends on today's date. */
export type DayExpression =
  /** "today", "tomorrow", "in three days" */
  | { kind: 'relative'; dayOffset: number }
  /** "Friday", "next Friday" */
  | { kind: 'weekday'; weekday: Weekday; modifier?: 'this' | 'next' }
  /** "the 14th", "Mon 3/1", "New Year's Eve" */
  | ({ kind: 'date' } & SpokenDate)
  /** "March", "März 2027" */
  | { kind: 'month'; month: number; year?: number }
  /** "this week", "next month". In "all week" the offset is implied, and a frame may replace it. */
  | { kind: 'period'; unit: 'week' | 'month' | 'year'; offset: number; isImplied?: boolean }
  /** "the week of 15 March" */
  | { kind: 'weekOf'; day: DayExpression }
  /** "KW 3" */
  | { kind: 'isoWeek'; week: number }
  /** "the weekend", "next weekend" */
  | { kind: 'weekend'; modifier?: 'this' | 'next' }
  /** "every Monday", "weekdays", "every other Friday" (`interval` 2), "the next four Fridays" (`count` 4) */
  | { kind: 'repeat'; days: Weekday[] | 'all' | 'workdays' | 'weekends'; interval?: number; count?: number }
  /** "Friday next week", "the 3rd of next month" */
  | { kind: 'within'; days: DayExpression; frame: DayExpression }
  /** "the first Monday of March"; `ordinal` -1 is the last. */
  | { kind: 'nth'; ordinal: number; unit: CountableUnit; frame: DayExpression }
  /** "the first and third Saturday of March", "the last two days of the month" */
  | { kind: 'nthList'; ordinals: number[]; unit: CountableUnit; frame: DayExpression }
  /** "a week from Friday", "two days after tomorrow" */
  | { kind: 'offset'; base: DayExpression; duration: DayDuration }
  /** "the Monday after Christmas": the first `day` on or after `earliest`. */
  | { kind: 'following'; day: DayExpression; earliest: DayExpression }
  /** "Mon-Thu", "12 to 15 March" */
  | { kind: 'range'; from: DayExpression; to: DayExpression }
  /** "the rest of the week" */
  | { kind: 'rest'; frame: DayExpression }
  /** "土日", "周一三五" */
  | { kind: 'list'; items: DayExpression[] };

/** Weeks are counted as seven days. */
export interface DayDuration {
  count: number;
  unit: 'day' | 'workday' | 'month';
}

export interface PersonMention extends Span {
  type: 'person';
  /** The name as said, without honorific or particle. */
  name: string;
  /** More than one when the name fits several members: "which Sam?". */
  employeeIds: string[];
  /** True when the spelling differs from the team list by a slip or a transliteration. */
  isApproximate: boolean;
  /** True for a Russian name outside the nominative. */
  isInflected: boolean;
}

/** A word that may be the name of someone who is not on the team. */
export interface StrangerMention extends Span {
  type: 'stranger';
  /** The name as said, without honorific or particle. */
  name: string;
  /** Members with a similar name, the most similar first. */
  similarEmployeeIds: string[];
}

export interface DayMention extends Span {
  type: 'day';
  expression: DayExpression;
  /** "tonight", "Friday morning" */
  dayPart?: DayPart;
}

/** Both ends of a shift or break, said together. */
export interface HoursMention extends Span {
  type: 'hours';
  from: SpokenTime;
  to: SpokenTime;
  /** A part of the day in the same clause that belongs to no mention. */
  nearbyDayPart?: DayPart;
}

export interface PresetMention extends Span {
  type: 'preset';
  /** More than one when the word fits several presets. */
  presetIds: string[];
}

export interface TimeMention extends Span {
  type: 'time';
  time: SpokenTime;
  /** True after words such as "finishing at". */
  isEnd?: boolean;
  /** A part of the day in the same clause that belongs to no mention. */
  nearbyDayPart?: DayPart;
}

export interface LengthMention extends Span {
  type: 'length';
  minutes: number;
}

export interface DayCountMention extends Span {
  type: 'dayCount';
  duration: DayDuration;
}

export type Mention =
  | PersonMention
  | StrangerMention
  | DayMention
  | HoursMention
  | PresetMention
  | TimeMention
  | LengthMention
  | DayCountMention;

export interface FoundMentions {
  /** In order of appearance, without overlap. */
  mentions: Mention[];
  /** The language that most of the text is in. */
  language: Language;
}
