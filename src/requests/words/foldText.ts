/** Text in the form in which it is compared, with each UTF-16 unit's offsets in the original. */
export interface FoldedText {
  folded: string;
  starts: number[];
  ends: number[];
}

/** Accents, Arabic vowel signs, hamza and tatweel, the Devanagari nukta, and invisible format characters. */
const DROPPED_CHARACTERS =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0621|\u0640|\u093c|\ufe0f|[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** Kana voicing marks and the Hangul jamo that continue a syllable. */
const COMPOSING_CHARACTER = /[\u3099-\u309a]|[\u1160-\u11ff]/;
const ARABIC_LAM_PREFIX = /(^|[^\u0621-\u06d3])[وف]?ل$/;
const ARABIC_ALA_STEM = /(^|[^\u0621-\u06d3])[وف]?عل$/;
const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966];

const VARIANTS_BY_REPLACEMENT = {
  ' ': '\t\r',
  '\n': '\u2028\u2029',
  '-': '‐‑‒–—―−~〜∼',
  "'": '‘’`ʼ',
  ',': '،、',
  '.': '。।॰٫',
  '/': '\\',
  ';': '؛',
  '?': '؟',
  ae: 'æ',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  ج: 'چ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
  '\u0902': '\u0901',
};

/** Starts with the explicit replacements, and then caches every character that it meets. */
const foldedCharacters = new Map<string, string>([
  ['´', "'"],
  ['ª', 'ª'],
  // Without the space, "1½" would start with 11.
  ['½', ' 1⁄2'],
  ['¼', ' 1⁄4'],
  ['¾', ' 3⁄4'],
]);
for (const [replacement, variants] of Object.entries(VARIANTS_BY_REPLACEMENT)) {
  for (const variant of variants) foldedCharacters.set(variant, replacement);
}
for (const zero of DIGIT_ZEROS) {
  for (let digit = 0; digit <= 9; digit++) {
    foldedCharacters.set(String.fromCharCode(zero + digit), String(digit));
  }
}

function foldCharacter(character: string): string {
  const cached = foldedCharacters.get(character);
  if (cached !== undefined) return cached;
  const base = character.normalize('NFKD').toLowerCase().replace(DROPPED_CHARACTERS, '').normalize('NFC');
  const folded = foldedCharacters.get(base) ?? base;
  foldedCharacters.set(character, folded);
  return folded;
}

/** Removes differences of case, accent, width, digit script and spacing. */
export function foldText(text: string): FoldedText {
  const units: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  let end = 0;
  for (const character of text) {
    const start = end;
    end += character.length;
    const lastIndex = units.length - 1;
    const previous = units[lastIndex];
    let folded = foldCharacter(character);
    // Outside a word the tatweel is a dash: "9 ـ 5".
    if (character === 'ـ' && /[\d ]/.test(previous ?? '')) folded = '-';
    if (folded === ' ' && previous === ' ') continue;
    if (previous === ' ' && folded.startsWith(' ')) folded = folded.slice(1);
    if (previous !== undefined && (folded === '' || COMPOSING_CHARACTER.test(folded))) {
      units[lastIndex] = (previous + folded).normalize('NFC').charAt(0);
      ends[lastIndex] = end;
      continue;
    }
    // Arabic writes the prefix ل and the article ال together as لل. Restoring the alef separates them.
    if (folded === 'ل' && ARABIC_LAM_PREFIX.test(units.slice(-3).join(''))) folded = 'ال';
    // ى and ي are used for each other, but على ("on") must stay apart from the name علي.
    if (character === 'ى' && ARABIC_ALA_STEM.test(units.slice(-4).join(''))) folded = character;
    for (let index = 0; index < folded.length; index++) {
      units.push(folded.charAt(index));
      starts.push(start);
      ends.push(end);
    }
  }
  return { folded: units.join(''), starts, ends };
}
