import type { Span } from '../../mentions';
import { RELATED_SHIFT_NAMES, SHIFT_NAMES_BY_CODE } from '../../words/shiftNames/shiftName';
import { sliceOriginal } from '../splitText';
import { findDerivedForms, findInflectedForms, findShortenedForms, type Keyword } from './keywordForms';
import type { PresetName } from './presetName';
import { findPhrase, type PresetScanner } from './presetScanner';
import type { ShiftNameMatch } from './scanShiftNames';

/** Lower is better. Of the presets that one span fits, only the best-ranked count. */
export const RANKS = {
  wholeName: 0,
  inflected: 1,
  synonym: 2,
  /** One word of a longer name, or a synonym of that word. */
  part: 3,
  shortened: 4,
  derived: 5,
  initials: 6,
  /** Each further related kind ranks one lower. */
  related: 7,
};

export interface PresetMatch extends Span {
  presetId: string;
  rank: number;
  /** True when the words usually mean something else. */
  isWeak: boolean;
}

/** False for the "of" and "à" of a longer name. */
function isDistinctive({ text, script }: Keyword): boolean {
  return text.length > 2 || (script !== 'latin' && script !== 'cyrillic');
}

/** "LD" for "Long Day", and "N" for "나이트". */
function findInitials({ text }: PresetScanner, { initials, shiftNames }: PresetName): Span[] {
  return text.words.filter((word) => {
    const isCode =
      initials.length > 0
        ? initials.includes(word.text)
        : SHIFT_NAMES_BY_CODE.get(word.text)?.some((shiftName) => shiftNames.includes(shiftName));
    return isCode && (word.text.length === 1 || sliceOriginal(text, word) === word.text.toUpperCase());
  });
}

/** Every span of the request that may stand for the preset. `spokenNames` are the request's words for kinds of shift. */
export function matchPresetName(
  scanner: PresetScanner,
  name: PresetName,
  spokenNames: readonly ShiftNameMatch[],
): PresetMatch[] {
  const { presetId, isSimple, shiftNames } = name;
  function createMatches(spans: readonly (Span & { isWeak?: boolean })[], rank: number): PresetMatch[] {
    return spans.map(({ start, end, isWeak = false }) => ({ start, end, presetId, rank, isWeak }));
  }
  const hasOneKeyword = isSimple && name.keywords.length === 1;
  const keywords = hasOneKeyword ? name.keywords : name.keywords.filter(isDistinctive);
  const synonyms = spokenNames.filter(({ shiftName }) => shiftNames.includes(shiftName));
  // "Abend" for "Abendtour", 朝 for 朝送迎
  const compoundHeads = spokenNames
    .filter(({ start, end }) => name.folded.startsWith(scanner.text.folded.slice(start, end)))
    .filter(({ shiftName }) => shiftNames.every((other) => other === shiftName))
    .map(({ start, end }) => ({ start, end }));
  return [
    ...createMatches(findPhrase(scanner.text, name.folded), RANKS.wholeName),
    ...keywords.flatMap((keyword) => [
      ...createMatches(findInflectedForms(scanner, keyword), hasOneKeyword ? RANKS.inflected : RANKS.part),
      ...createMatches(findShortenedForms(scanner, keyword), RANKS.shortened),
      ...createMatches(findDerivedForms(scanner, keyword), RANKS.derived),
    ]),
    ...createMatches(compoundHeads, RANKS.part),
    ...createMatches(synonyms, isSimple ? RANKS.synonym : RANKS.part),
    ...createMatches(findInitials(scanner, name), RANKS.initials),
    ...spokenNames.flatMap((spoken) => {
      const index =
        RELATED_SHIFT_NAMES[spoken.shiftName]?.findIndex((other) => shiftNames.includes(other)) ?? -1;
      return index < 0 || spoken.isWeak ? [] : createMatches([spoken], RANKS.related + index);
    }),
  ];
}
