import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { CHINESE_READINGS } from '../../words/names/chineseReadings';
import { isInVocabulary } from '../../words/vocabulary';
import type { Word } from '../splitText';
import { createMatches, type NameMatch } from './nameMatch';
import { includeTitles, isOrdinaryWord, type NameScanner, sliceFolded } from './nameScanner';
import { getPartsBySound, type NamePart } from './teamIndex';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 4;

let syllableByCharacter: Map<string, string> | undefined;

/** Merges the sounds that southern accents and dictation confuse: zh and z, -ing and -in. */
function simplifyPinyin(pinyin: string): string {
  return pinyin.replace(/([zcs])h/g, '$1').replace(/([ie]n)g/g, '$1');
}

function indexSyllables(): Map<string, string> {
  const syllables = new Map<string, string>();
  for (const [, pinyin = '', characters = ''] of CHINESE_READINGS.matchAll(/([a-z]+)(\S+)/g)) {
    const syllable = simplifyPinyin(pinyin);
    for (const character of characters) syllables.set(character, syllable);
  }
  return syllables;
}

function listSyllables(text: string): string[] {
  const syllables = (syllableByCharacter ??= indexSyllables());
  return Array.from(text, (character) => syllables.get(character) ?? character);
}

function getPinyinKey({ text, script, isFirst, isFragment }: NamePart): string {
  if (script === 'latin') return simplifyPinyin(text);
  // Nobody calls 王小明 "王小".
  return script === 'han' && !(isFirst && isFragment && text.length > 1) ? listSyllables(text).join('') : '';
}

/** Two syllables sound like many words, so their spelling or their position must suggest the name as well. */
function isLikelyName(scanner: NameScanner, word: Word, span: Span, part: NamePart): boolean {
  const { text, chart, languages, lexicons } = scanner;
  const spelling = sliceFolded(scanner, span);
  if (spelling.length > MIN_NAME_LENGTH) return true;
  const cutsWord = [span.start, span.end].some((offset) =>
    isOrdinaryWord(scanner, text.folded.slice(offset - 1, offset + 1).padEnd(2)),
  );
  // 李晓明 is not 王小明.
  const followsSurname = isInList('surnames', text.folded.charAt(span.start - 1), lexicons);
  if (cutsWord || followsSurname || isOrdinaryWord(scanner, spelling)) return false;

  const titled = includeTitles(scanner, span);
  const signs = [
    span.start === word.start || chart.isItemBoundary(span.start),
    span.end === word.end || chart.isItemBoundary(span.end) || titled.end > span.end,
    ...Array.from(
      spelling,
      (character, index) =>
        character === part.text[index] || isInVocabulary('nameLetters', character, languages),
    ),
  ];
  return signs.filter(Boolean).length >= 2;
}

/** The names that `word` has in other characters of the same sound, in the other script or in pinyin. */
export function listChineseHomophones(scanner: NameScanner, word: Word): NameMatch[] {
  const { team, isChinese } = scanner;
  const isPinyin = word.script === 'latin' && team.scripts.has('han') && !isOrdinaryWord(scanner, word.text);
  if (!isChinese || (word.script !== 'han' && !isPinyin)) return [];
  const partsByPinyin = getPartsBySound(team, 'pinyin', getPinyinKey);
  if (isPinyin) {
    const parts = team.partsByText.has(word.text) ? [] : partsByPinyin.get(simplifyPinyin(word.text));
    return createMatches(
      word,
      parts?.filter(({ script }) => script === 'han'),
      { isApproximate: true },
    );
  }

  const syllables = listSyllables(word.text);
  const matches: NameMatch[] = [];
  for (let index = 0; index < syllables.length; index++) {
    const maxLength = Math.min(MAX_NAME_LENGTH, syllables.length - index);
    for (let length = MIN_NAME_LENGTH; length <= maxLength; length++) {
      const parts = partsByPinyin.get(syllables.slice(index, index + length).join(''));
      const span = { start: word.start + index, end: word.start + index + length };
      if (!parts || team.partsByText.has(sliceFolded(scanner, span))) continue;
      const likelyParts = parts.filter((part) => isLikelyName(scanner, word, span, part));
      matches.push(...createMatches(span, likelyParts, { isApproximate: true }));
    }
  }
  return matches;
}
