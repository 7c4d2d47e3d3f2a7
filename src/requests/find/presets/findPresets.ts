import type { Language } from '../../../schedule/languages';
import type { Preset } from '../../../schedule/types';
import type { Span } from '../../mentions';
import { appendToGroup } from '../../words/appendToGroup';
import { listNonShiftPhrases } from '../../words/shiftNames/nonShiftPhrases';
import { type Candidate, scoreCoverage, spansOverlap } from '../candidates';
import type { SplitText } from '../splitText';
import { isPlausibleMatch } from './isPlausibleMatch';
import { matchPresetName, type PresetMatch, RANKS } from './matchPresetName';
import { parsePresetName } from './presetName';
import {
  createPresetScanner,
  findPhrase,
  includeShiftNoun,
  isShiftNoun,
  type PresetScanner,
} from './presetScanner';
import { scanShiftNames } from './scanShiftNames';

/** Up to two short words: "early on the bar", "送迎は朝". */
const PART_SEPARATOR = /^[ (-]?(\p{L}{1,3}[ ']?){0,2}$/u;

export interface PresetCandidate extends Candidate {
  /** True when only the sentence around the words can show that they mean the preset. */
  isLoose: boolean;
}

/** Two words of one name, in any order and form, are one mention: "waking nights", "bar early". */
function joinParts(
  { text }: PresetScanner,
  matches: readonly PresetMatch[],
  others: readonly Candidate[],
): PresetMatch[] {
  const sliceText = ({ start, end }: Span): string => text.folded.slice(start, end);
  const parts = matches.filter(({ rank }) => rank >= RANKS.synonym && rank <= RANKS.derived);
  return parts.flatMap((first) =>
    parts
      .filter((second) => {
        const gap = { start: first.end, end: second.start };
        return (
          gap.start <= gap.end &&
          PART_SEPARATOR.test(sliceText(gap)) &&
          sliceText(first).slice(0, 3) !== sliceText(second).slice(0, 3) &&
          !others.some((other) => spansOverlap(other, gap))
        );
      })
      .map((second) => ({ ...first, end: second.end, rank: RANKS.inflected, isWeak: false })),
  );
}

/** True for the "day" of "that day", but not of "that day shift". */
function isInOtherPhrase(scanner: PresetScanner, match: Span, phrases: readonly Span[]): boolean {
  return (
    phrases.some(({ start, end }) => start <= match.start && match.end <= end) &&
    !includeShiftNoun(scanner, match)
  );
}

/** The candidate for `matches`, which all have the same span. */
function createCandidates(scanner: PresetScanner, matches: readonly PresetMatch[]): PresetCandidate[] {
  const { start, end, rank, isWeak } = matches.reduce((best, match) =>
    match.rank < best.rank ? match : best,
  );
  const presetIds = [
    ...new Set(matches.filter((match) => match.rank === rank).map((match) => match.presetId)),
  ];
  const word = scanner.text.wordAt[start];
  // "Plantão" names neither "Plantão diurno" nor "Plantão noturno".
  if ((presetIds.length > 1 || rank > RANKS.part) && word?.end === end && isShiftNoun(scanner, word))
    return [];
  return [
    {
      start,
      end,
      mention: { type: 'preset', presetIds },
      score: scoreCoverage(scanner.text.folded.slice(start, end)),
      needsNeighbor: isWeak || rank === RANKS.initials,
      isLoose: isWeak || rank >= RANKS.derived,
    },
  ];
}

/**
 * The presets that `text` names: whole, in part, inflected, by initials or by a synonym.
 * `others` are the people, days and times that the text has when it is read without presets.
 */
export function findPresets(
  text: SplitText,
  presets: readonly Preset[],
  languages: readonly Language[],
  others: readonly Candidate[],
): PresetCandidate[] {
  if (presets.length === 0) return [];
  const scanner = createPresetScanner(text, languages);
  const spokenNames = scanShiftNames(scanner);
  const otherPhrases = languages.flatMap(listNonShiftPhrases).flatMap((phrase) => findPhrase(text, phrase));
  const matchesBySpan = new Map<string, PresetMatch[]>();
  for (const preset of presets) {
    const matches = matchPresetName(scanner, parsePresetName(preset, languages), spokenNames).filter(
      (match) => isPlausibleMatch(scanner, match, others) && !isInOtherPhrase(scanner, match, otherPhrases),
    );
    for (const match of [...matches, ...joinParts(scanner, matches, others)]) {
      appendToGroup(matchesBySpan, `${match.start}-${match.end}`, match);
    }
  }
  return [...matchesBySpan.values()].flatMap((matches) => createCandidates(scanner, matches));
}
