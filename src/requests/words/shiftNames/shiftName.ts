import type { Phrases } from '../wordTable';

/** A kind of shift that presets are often named after. */
export type ShiftName =
  | 'early'
  | 'morning'
  | 'day'
  | 'middle'
  | 'afternoon'
  | 'evening'
  | 'late'
  | 'night'
  | 'lateNight'
  | 'opening'
  | 'closing'
  | 'long'
  | 'short'
  | 'split'
  | 'fullDay'
  | 'regular'
  | 'onCall'
  | 'breakfast'
  | 'lunch'
  | 'dinner'
  | 'first'
  | 'second'
  | 'third'
  | 'letterA'
  | 'letterB'
  | 'letterC';

/**
 * One language's words for each kind of shift, so that "noite" finds a preset named "Noturno" or "Night".
 * A `stem*` takes any ending. A `word?` counts only directly beside another mention.
 */
export type ShiftNameTable = Partial<Record<ShiftName, Phrases>>;

/** What a word may stand for when no preset has its own kind, the likeliest first. */
export const RELATED_SHIFT_NAMES: Partial<Record<ShiftName, readonly ShiftName[]>> = {
  early: ['morning', 'opening'],
  morning: ['early', 'opening', 'day'],
  day: ['morning', 'regular'],
  afternoon: ['late', 'evening'],
  evening: ['late', 'afternoon', 'dinner', 'closing'],
  late: ['evening', 'afternoon', 'closing'],
  night: ['lateNight', 'evening'],
  lateNight: ['night'],
  opening: ['early', 'morning'],
  closing: ['late', 'evening'],
};

/** The usual rota codes, folded. */
export const SHIFT_NAMES_BY_CODE = new Map<string, readonly ShiftName[]>([
  ['1', ['first']],
  ['2', ['second']],
  ['3', ['third']],
  ['i', ['first']],
  ['ii', ['second']],
  ['iii', ['third']],
  ['a', ['letterA']],
  ['b', ['letterB']],
  ['c', ['letterC']],
  ['am', ['morning']],
  ['pm', ['afternoon']],
  ['d', ['day']],
  ['e', ['early', 'evening']],
  ['f', ['early']],
  ['fd', ['early']],
  ['j', ['day']],
  ['l', ['late']],
  ['ld', ['long']],
  ['m', ['morning', 'middle']],
  ['n', ['night']],
  ['nd', ['night']],
  ['p', ['afternoon']],
  ['s', ['late', 'evening']],
  ['sd', ['late']],
  ['t', ['afternoon']],
  ['zd', ['middle']],
  ['в', ['evening']],
  ['д', ['day']],
  ['н', ['night']],
  ['у', ['morning']],
]);
