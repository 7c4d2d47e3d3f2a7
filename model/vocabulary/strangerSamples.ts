import { spansOverlap } from '../../src/requests/find/candidates';
import { selectKnownCandidates } from '../../src/requests/find/findMentions';
import { includeTitles } from '../../src/requests/find/people/nameScanner';
import { describeUnknownNames } from '../../src/requests/find/people/strangerFeatures';
import { toOriginalSpan } from '../../src/requests/find/splitText';
import type { Span } from '../../src/requests/mentions';
import { getLabelType } from '../../src/requests/plan/vocabulary';
import type { Language } from '../../src/schedule/languages';
import { createExampleContext, renderText } from '../data/alignExample';
import type { Example } from '../data/examples';
import type { Random } from '../data/random';
import type { Sample } from './logisticRegression';

const LOWER_CASE_PROBABILITY = 0.2;

/** One sample for each possible name in `example`, when one of its people is left off the team. */
export function listStrangerSamples(example: Example, language: Language, random: Random): Sample[] {
  const { text, marks } = renderText(example);
  const people = marks.filter(({ label }) => getLabelType(label) === 'P');
  const strangerLabel = people.length > 0 ? random.drawItem(people).label : undefined;
  const team = people
    .filter(({ label }) => label !== strangerLabel)
    .map((mark) => [mark.baseName ?? mark.text ?? '']);
  // The lower case of the Turkish İ has two characters, which would move the marks.
  const request = random.drawBoolean(LOWER_CASE_PROBABILITY) ? text.replaceAll('İ', 'i').toLowerCase() : text;

  const { known, scanner } = selectKnownCandidates(request, createExampleContext(language, team, []));
  const names = describeUnknownNames(scanner, known)
    .filter((name) => name.language === language)
    .map((name) => ({ ...name, ...toOriginalSpan(scanner.text, includeTitles(scanner, name)) }));
  const isSameSpan = (first: Span, second: Span): boolean =>
    first.start === second.start && first.end === second.end;
  return names.flatMap((name) => {
    const mark = marks.find((other) => spansOverlap(other, name));
    if (!mark) return [{ features: name.features, isPositive: false }];
    if (mark.label !== strangerLabel) return [];
    const isBestFit = isSameSpan(name, mark) || !names.some((other) => isSameSpan(other, mark));
    // The given name inside a full name is neither right nor wrong, as the finder prefers the longer span.
    const isPartOfName = name.start >= mark.start && name.end <= mark.end;
    return isBestFit || !isPartOfName ? [{ features: name.features, isPositive: isBestFit }] : [];
  });
}
