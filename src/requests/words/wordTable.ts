import type { Weekday } from '../../schedule/types';
import type { MovableHoliday } from '../days/movableHolidays';
import type { DayPart } from '../mentions';

/**
 * Comma-separated words and phrases. Case and accents are ignored, and a hyphen or an apostrophe also
 * matches a space or nothing.
 *
 * - `hour(s)`: the part in parentheses is optional.
 * - `mon.`: an abbreviation, with or without its dot.
 * - `пятниц*`: a stem that takes any of the language's `endings`.
 * - `may?`: usually means something else, so it needs support from its context.
 */
export type Phrases = string;

/** The categories whose phrases have a value, and the type of that value. */
export interface WordValues {
  number: number;
  /** Takes a following unit: "twenty" one, "十"二. */
  tens: number;
  /** Follows its unit: خمسة "وعشرين". */
  trailingTens: number;
  ordinal: number;
  /** An ordinal that is never a day of the month: the "last" (-1) Friday, "첫째" 주. */
  position: number;
  /** Takes a following `position`: "vigésimo" primero. */
  positionTens: number;
  trailingPosition: number;
  /** 1 or -1, said of several days: les trois "premiers" jours. */
  pluralPosition: number;
  /** Counts hours or days, but is no clock time: "an", "half an", "anderthalb". */
  quantity: number;
  /** Added to the following number: "साढ़े" (0.5). */
  leadingFraction: number;
  /** Added to the preceding number or hours: two "and a half" (0.5). */
  trailingFraction: number;
  weekday: Weekday;
  /** Names a weekday only in a range or before hours: "M-F". */
  weekdayInitial: Weekday;
  /** "Mondays", "montags" */
  pluralWeekday: Weekday;
  /** Names a weekday only after another one: 周一到"五". */
  weekdayNumeral: Weekday;
  month: number;
  /** `MM-DD` */
  holiday: string;
  movableHoliday: MovableHoliday;
  dayOffset: number;
  /** The offset of the first of two days in a row: 明后天. */
  dayPairOffset: number;
  /** Days added to the day that was mentioned last: "the day after", "la veille". */
  dependentDayOffset: number;
  /** 1 or 2: the "first half" of July. */
  monthHalf: number;
  /** 1 to 3: 7月"上旬". */
  monthThird: number;
  /** What dictation writes for an hour: "for to ten". */
  misheardHour: number;
  weekOffset: number;
  /** In weeks. */
  weekendOffset: number;
  monthOffset: number;
  yearOffset: number;
  /** The year before the first of an era: "令和"9年. */
  era: number;
  /** A week offset that is prefixed to a weekday: "下"周五. */
  weekPrefix: number;
  /** Days added to the following day: "the day after" Christmas. */
  leadingDayOffset: number;
  /** Days added to the preceding day: Tuesday "week", mardi "en huit". */
  trailingDayOffset: number;
  /** "tonight" */
  todayPart: DayPart;
  /** "明早" */
  tomorrowPart: DayPart;
  /** Stands alone, after a day or before a time. */
  dayPart: DayPart;
  /** A part of the day only directly after a day: Friday "PM". */
  dayPartAfterDay: DayPart;
  /** Follows a time. */
  trailingDayPart: DayPart;
  /** An hour that is not said as a number: "час" (1), "डेढ़" (1.5). */
  namedHour: number;
  /** The hour in progress: половина "девятого". */
  comingHour: number;
  /** Minutes added to the following hour: "half past" (30), "halb" (-30). */
  leadingMinutes: number;
  /** Minutes added to the preceding hour: "y media" (30), "menos cuarto" (-15). */
  trailingMinutes: number;
  /** Minutes: "полчаса" */
  length: number;
  /** Days: "fortnight" */
  dayCount: number;
  /** The unit of a delay that is no word elsewhere: in 3"d". */
  delayUnit: 'day' | 'week' | 'month';
  /** Months: "شهرين" */
  monthCount: number;
}

/** The categories whose phrases have only a grammatical role. */
export type Marker =
  // Units
  | 'secondUnit'
  | 'minuteUnit'
  | 'hourUnit'
  | 'dayUnit'
  | 'workdayUnit'
  | 'weekUnit'
  | 'monthUnit'
  | 'quarterUnit'
  | 'quarterPrefix' // "Q"1
  | 'yearUnit'
  | 'countedUnit' // the form of a unit that can precede its count: "минут" пятнадцать
  | 'hundred'
  | 'decimalPoint' // seven "point" five hours
  | 'numberSuffix' // 9-"ти"
  | 'extra' // two "more" hours
  | 'counter' // 四"个"周五
  | 'numeralCompound' // makes a word with a numeral: 一"起", 一"天"
  // Clock times
  | 'noon'
  | 'untilNoon' // von 8 "bis mittags"
  | 'midnight'
  | 'clockPrefix' // "las" 9
  | 'clockSuffix' // 9 "o'clock"
  | 'clockSuffix24' // 9"h"
  | 'clockMinuteSuffix' // 9時30"分"
  | 'dialClockSuffix' // 九"點"三
  | 'fiveMinuteUnit' // 九點三"個字"
  | 'fiveMinuteLink' // 九點"搭"三
  | 'minutesPast' // ten "past" nine
  | 'minutesTo' // zehn "vor" neun
  | 'minutesOf' // at ten "of" nine: needs a preposition of time
  | 'plusMinutes' // nueve "y" diez
  | 'minusMinutes' // nueve "menos" diez
  | 'leadingMinus' // "без" десяти девять
  | 'trailingMinus' // dokuza on "kala"
  | 'trailingPlus' // dokuzu on "geçe"
  | 'precision' // "roughly" 9
  | 'trailingPrecision' // 9 "sharp"
  | 'filler' // at "like" two
  | 'correction' // at two, "no", one
  | 'nextDay' // 22時から"次の日"の6時
  | 'endingAt' // six hours "ending at" 9
  | 'trailingEndingAt' // 21時"終わり"の6時間
  // Dates
  | 'ordinalPrefix' // "第"2
  | 'ordinalSuffix' // 14"th"
  | 'positionSuffix' // 2"番目"の火曜
  | 'nthWeekSuffix' // 2"週目"
  | 'nthDaySuffix' // 3"日目"
  | 'datePrefix' // "dia" 14
  | 'dateSuffix' // 14"日"
  | 'dayPrefix' // "يوم" الخميس
  | 'holidayMark' // 3月21日(日"・祝")
  | 'monthPrefix' // "شهر" 3
  | 'monthSuffix' // 3"月"
  | 'monthNumberLink' // dia 5 "do" 3
  | 'yearSuffix' // 2027"年"
  | 'centuryPrefix' // "two thousand" twenty-seven
  | 'lastOfMonth' // "Ultimo"
  // Nights
  | 'nightOf' // "the night of" Friday to Saturday
  | 'nightLink' // Friday "into" Saturday
  | 'trailingNightOf' // cumayı cumartesiye "bağlayan" gece
  | 'nightBefore' // "Nacht zum" Samstag
  // Sets of days
  | 'weekend'
  | 'weekends'
  | 'workdays'
  | 'everyDay'
  | 'every'
  | 'trailingEvery' // cuma "günleri"
  | 'everyOther'
  | 'trailingEveryOther' // un lundi "sur deux"
  | 'this'
  | 'trailingThis'
  | 'next'
  | 'trailingNext' // lundi "prochain"
  | 'nextAfterWeekday' // Wednesday "next": only where nothing but hours follows
  | 'following' // a `next` or `trailingNext` that counts from the day mentioned last
  | 'consecutive' // three Fridays "in a row"
  | 'times' // 火曜を4"回"
  | 'afterNext' // "übernächsten" Montag
  | 'trailingAfterNext' // the Monday "after next"
  | 'not' // "not" next Friday but the one after
  | 'notThis' // "not this" Friday but the next
  | 'butNext' // not this Friday "but the next"
  | 'previous'
  | 'trailingPrevious'
  | 'previousOrWork' // "上"周五: last Friday, or to work on Friday
  | 'workVerbCue' // makes a verb of a following `previousOrWork`: "改"上周五
  | 'coverVerb' // "替"他上周五
  | 'whole'
  | 'trailingWhole'
  | 'rest'
  | 'trailingRest'
  | 'weekOf' // "w/c" 15 March
  | 'weekendOf' // "Wochenende vom" 16.1.
  | 'weekNumberPrefix' // "KW" 3
  | 'trailingWeekOf'
  | 'startOf'
  | 'trailingStartOf'
  | 'middleOf'
  | 'trailingMiddleOf'
  | 'endOf'
  | 'trailingEndOf'
  | 'in' // "in" three days
  | 'within' // an `in` that names the last day of a period: "within" three days, "خلال" يومين
  | 'trailingWithin' // 3日"以内"
  | 'delayStart' // "あと"3日で: needs a `delayEnd`
  | 'delayEnd' // あと3日"で"
  | 'ago'
  | 'trailingAgo'
  | 'fromNow' // three days "from now"
  | 'after' // two days "after" Monday
  | 'before' // the day "before" Christmas
  | 'aheadBy' // "за" пять дней до 8 марта
  | 'by' // بعد الجمعة "ب"يومين
  | 'trailingAfter' // クリスマス"の次の"月曜
  | 'trailingBefore' // クリスマス"の前の"月曜
  | 'from' // a week "from" Friday
  | 'countedFrom' // en una semana "a partir de" hoy
  | 'trailingFrom' // 金曜"から"3日後
  | 'sameDay' // "the same day" next month
  | 'closest' // the Monday "closest" to the 10th
  | 'now' // "今"から3日後
  // Connectors
  | 'numberLink' // treinta "y" uno
  | 'lengthLink' // una hora "con" quince minutos
  | 'article'
  | 'of'
  | 'on' // next week "on" Friday
  | 'possessive' // 来週"の"月曜
  | 'and'
  | 'to' // joins two times; between two days it is a range or a move
  | 'through' // joins two times or two days, always as a range
  | 'timeTo' // joins only times: dalle 9 "alle" 5
  | 'dayTo' // joins only days: с 12 "по" 15
  | 'moveTo' // always a move: с 12 "на" 15
  | 'misheardTo' // nine "two" five
  | 'rangeEnd' // 月曜から木曜"まで"
  | 'between'
  | 'trailingBetween' // 9 ile 5 "arası"
  // Context that stays outside a mention
  | 'timeCue' // "at" 9
  | 'clockCue' // "um" 7.10: never precedes a date
  | 'dashedClockCue' // "в" 9-15: one time, and not hours
  | 'trailingTimeCue' // 9'"da"
  | 'weakTimeCue' // "from" 9: admits a bare number, but does not tell a time from a length
  | 'lengthCue' // "for" 8h
  | 'trailingLengthCue' // 2h "plus tôt"
  | 'dayCue' // "on" Sat
  | 'trailingDayCue' // 3日"に"
  | 'trailingWeekdayCue' // 木"以外"
  | 'except' // the 20th to the 26th "except" 23
  | 'dateCue' // "le" 14
  | 'dateListCue' // "les" 11 et 12
  | 'trailingDateCue' // 14 "को"
  | 'absence' // "off" 12-15
  | 'daysOff' // also names the weekend: "выходные" 6 и 12 октября
  | 'leave' // an absence of whole days: "vacation" 12-15
  | 'frequentWord' // needs a cue to be the weekday or the hour that it spells: "so", "ate"
  | 'label' // "table" 12
  | 'ignored'; // "good morning"

export interface WordTable {
  values: { [Category in keyof WordValues]?: Partial<Record<WordValues[Category], Phrases>> };
  markers: Partial<Record<Marker, Phrases>>;
  lists: Partial<Record<ListName, Phrases>>;
  /** Spellings that dictation confuses in names, and the one that stands for each. `$` is the end of the name. */
  phoneticRules?: Record<string, string>;
}

export const LIST_NAMES = [
  'endings', // inflections of a `*` stem; inside the mention
  'prefixes', // attached before a word, and read as a word of their own
  'suffixes', // attached after a word, and read as a word of their own
  'namePrefixes', // attached before a name; outside the mention
  'nameSuffixes', // attached after a name; outside the mention
  'nameParticles', // parts of a name that identify nobody alone: "van", "عبد"
  'titles', // honorifics before a name
  'trailingTitles', // honorifics after a name
  'surnames', // common surnames, for scripts without spaces or case
  'shiftWords', // the generic part of a preset's name
  'presetEndings', // inflections of a preset's name
] as const;

export type ListName = (typeof LIST_NAMES)[number];

/** Gives each `|`-separated group of `groups` a value, from `firstValue` in steps of `step`. */
export function numberGroups(firstValue: number, groups: string, step = 1): Record<number, Phrases> {
  return Object.fromEntries(groups.split('|').map((phrases, index) => [firstValue + index * step, phrases]));
}
