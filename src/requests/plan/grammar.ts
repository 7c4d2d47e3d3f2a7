import type { LabelledMention } from '../pattern';
import { ACTIONS, getLabelType, KEYWORDS, LABEL_TYPES, type Label } from './vocabulary';

/** A GBNF literal that matches `text`. JSON and GBNF escape quotes alike. */
function toLiteral(text: string): string {
  return JSON.stringify(text);
}

function matchAction(...actions: readonly string[]): string {
  return `(${actions.map((action) => toLiteral(`"${action}"`)).join(' | ')})`;
}

function matchWord(...words: readonly string[]): string {
  return `(${words.map((word) => toLiteral(`,"${word}"`)).join(' | ')})`;
}

/** Empty when fewer than two different people are named. */
function matchDistinctPeople(people: readonly LabelledMention[]): string {
  return people
    .flatMap(({ label, firstLabel }) => {
      const others = people.filter((other) => other.firstLabel !== firstLabel).map((other) => other.label);
      return others.length > 0 ? `${matchWord(label)} ${matchWord(...others)}` : [];
    })
    .join(' | ');
}

const DIRECTION = matchWord('earlier', 'later');

/** The alternatives of each rule. `<name>` refers to a label type, to `pair` or to an earlier rule. */
const RULES: Record<string, string[]> = {
  who: ['<P>+', `${matchWord('all')} <P>*`],
  run: ['<D>', `${matchWord('until', 'before')} <D>`, `${matchWord('for')} <N>`],
  within: [`${matchWord('within')} <run>+`],
  except: [`${matchWord('except')} <run>+`],
  days: ['<run>+ <within>? <except>?'],
  range: ['<H>', '<T> <T>', '<T> <L>'],
  hours: ['<range>+', '<T>', '<L>', `${matchWord('like')} <P> <D>?`, `${matchWord('like')} <D>`],
  change: ['<T>', '<H>', `${DIRECTION} <L>?`],
  body: [
    `${matchAction('shift', 'break')} <who> <days>? <hours>?`,
    `${matchAction('off', 'delete', 'confirm')} <who> <days>?`,
    `${matchAction('swap', 'cover')} <pair> <days>?`,
    `${matchAction('start', 'end')} <who> <days>? <change>?`,
    `${matchAction('slide')} <who> <days>? ${DIRECTION} <L>?`,
    `${matchAction('move')} <who> <D> <D>? <within>? <hours>?`,
  ],
  step: [`"[" <body> ${matchWord('also')}? ${matchWord('maybe')}? "]"`],
  root: ['"[]"', '"[" <step> ("," <step>)* "]"'],
};

const REFERENCE = /<(\w+)>([?*+]?)/g;

/** A GBNF grammar of every plan over `mentions`, so that the model cannot refer to anything else. */
export function buildPlanGrammar(mentions: readonly LabelledMention[]): string {
  const labels = mentions.map((mention) => mention.label);
  const definitions = new Map<string, string>();
  for (const type of LABEL_TYPES) {
    const labelsOfType = labels.filter((label) => getLabelType(label) === type);
    if (labelsOfType.length > 0) definitions.set(type, matchWord(...labelsOfType));
  }

  const pairs = matchDistinctPeople(mentions.filter(({ label }) => getLabelType(label) === 'P'));
  if (pairs !== '') definitions.set('pair', pairs);

  const isSatisfiable = (alternative: string): boolean =>
    [...alternative.matchAll(REFERENCE)].every(
      ([, name = '', quantifier]) => definitions.has(name) || quantifier === '?' || quantifier === '*',
    );
  const formatReference = (_match: string, name: string, quantifier: string): string =>
    definitions.has(name) ? name + quantifier : '';

  for (const [name, alternatives] of Object.entries(RULES)) {
    const definition = alternatives.filter(isSatisfiable).join(' | ').replace(REFERENCE, formatReference);
    if (definition !== '') definitions.set(name, definition);
  }
  return [...definitions].map(([name, definition]) => `${name} ::= ${definition}`).join('\n');
}

/** A grammar for the rest of a plan that has been started. It leaves word order to `parsePlan`. */
export function buildContinuationGrammar(labels: readonly Label[]): string {
  return `root ::= (${matchWord(...KEYWORDS, ...labels)} | "],[" ${matchAction(...ACTIONS)})* "]]"`;
}
