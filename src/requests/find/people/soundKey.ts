import type { Lexicon } from '../../words/lexicon';
import type { Script } from '../splitText';

/** Pairs of a folded letter and its Latin spelling. */
const LETTERS = `
  аa бb вv гg дd еe жj зz иi кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsh ъ ыi ь эe юiu яia
  अa आa इi ईi उu ऊu ऋri एe ऐai ओo ऑo औau ाa िi ीi ुu ूu ृri ेe ैai ोo ॉo ौau ंn ्
  कk खk गg घg चch छch जj झj ञn टt ठt डd ढd णn तt थt दd धd नn पp फf बb भb मm यy रr लl वv शsh षsh सs हh
  اa بb تt ثt جj حh خk دd ذz رr زz سs شsh صs ضd طt ظz عa غg فf قk كk لl مm نn هh وu يi پp
  アa イi ウu エe オo カka キki クku ケke コko サsa シshi スsu セse ソso タta チchi ツtsu テte トto
  ナna ニni ヌnu ネne ノno ハha ヒhi フfu ヘhe ホho マma ミmi ムmu メme モmo ヤya ユyu ヨyo
  ラra リri ルru レre ロro ワwa ヲo ンn ガga ギgi グgu ゲge ゴgo ザza ジji ズzu ゼze ゾzo ダda ヂji ヅzu デde ドdo
  バba ビbi ブbu ベbe ボbo パpa ピpi プpu ペpe ポpo ヴvu ッ ー ャ<ya ュ<yu ョ<yo ァ<a ィ<i ゥ<u ェ<e ォ<o`;
const LATIN_BY_LETTER = new Map(
  LETTERS.trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.slice(1)]),
);

const FIRST_HANGUL_SYLLABLE = 0xac00;
const HANGUL_INITIALS = 'g,k,n,d,t,r,m,b,p,s,s,,j,j,ch,k,t,p,h'.split(',');
const HANGUL_VOWELS = 'a,e,ya,ye,u,e,yu,ye,o,wa,we,oi,yo,u,wo,we,wi,yu,eu,i,i'.split(',');
const HANGUL_FINALS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,ng,t,t,k,t,p,t'.split(',');
const KATAKANA_OFFSET = 0x60;

/** Spellings of one sound. */
const SOUND_REPLACEMENTS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/ch(?=[lr])|ck|c(?![ehiy])|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 's'],
  [/w/g, 'v'],
  [/(...)ei$/, '$1i'],
  [/ee|ie$|ey$|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/([^cs])h/g, '$1'],
  [/(.)\1+/g, '$1'],
];

/** Distinctions that are lost between a script and its Latin spellings. */
const LOSSES_BY_SCRIPT: Partial<Record<Script, [RegExp, string][]>> = {
  cyrillic: [
    [/^i(?=e)/, ''],
    [/^j(?=u)/g, 'i'],
    [/dj/g, 'j'],
    [/j/g, 'sh'],
    [/c(?!h)/g, 's'],
    [/(nd)er$/, '$1r'],
  ],
  devanagari: [
    [/ai/g, 'e'],
    [/au/g, 'o'],
    [/(.)a/g, '$1'],
    [/m(?=[bp])/g, 'n'],
    [/j|c(?!h)/g, 's'],
    [/ksh/g, 'ks'],
    [/ng$/, 'n'],
    [/(.)\1/g, '$1'],
  ],
  arabic: [
    [/^u/, 'v'],
    [/^[aeiou]+/, '_'],
    [/(.)[aeiouv]+/g, '$1'],

    [/g/g, 'j'],
    [/p/g, 'b'],
    [/c/g, 's'],
  ],
  katakana: [
    [/l/g, 'r'],
    [/v/g, 'b'],
    [/c(?!h)|sh(?=i)/g, 's'],
    [/([^aeiou])u/g, '$1'],
    [/([ao])r(?=[^aeiou])/g, '$1'],
    [/([td])o$/, '$1'],
  ],
  hangul: [
    [/eo/g, 'u'],
    [/ae/g, 'e'],
    [/vu/g, 'u'],
    [/k/g, 'g'],
    [/p/g, 'b'],
    [/t/g, 'd'],
    [/l/g, 'r'],
  ],
};

function romanizeLetter(letter: string, script: Script): string {
  const code = letter.charCodeAt(0);
  if (script === 'hangul') {
    const index = code - FIRST_HANGUL_SYLLABLE;
    const vowelIndex = Math.floor(index / HANGUL_FINALS.length);
    const initial = HANGUL_INITIALS[Math.floor(vowelIndex / HANGUL_VOWELS.length)];
    return `${initial}${HANGUL_VOWELS[vowelIndex % HANGUL_VOWELS.length]}${HANGUL_FINALS[index % HANGUL_FINALS.length]}`;
  }
  return (
    LATIN_BY_LETTER.get(script === 'hiragana' ? String.fromCharCode(code + KATAKANA_OFFSET) : letter) ??
    letter
  );
}

function applyReplacements(text: string, replacements: readonly [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function romanize(word: string, script: Script): string {
  if (script === 'latin') return word;
  // The unwritten vowel of संजय makes a diphthong with its य.
  const letters = script === 'devanagari' ? word.replace(/([क-ह])य$/, '$1ै') : word;
  const latin = Array.from(letters, (letter) => romanizeLetter(letter, script)).join('');
  // A small kana replaces the vowel before it.
  const isKana = script === 'hiragana' || script === 'katakana';
  return isKana ? latin.replace(/.</g, '').replace(/(sh|ch|j)y/g, '$1') : latin;
}

/** Equal for spellings that sound the same: Anna and Ana, Sophia and София. */
export function getSoundKey(word: string, script: Script): string {
  return applyReplacements(romanize(word, script), SOUND_REPLACEMENTS);
}

/** What is left of `soundKey` when it is written in `script`. */
export function reduceSoundKey(soundKey: string, script: Script): string {
  return applyReplacements(soundKey, LOSSES_BY_SCRIPT[script === 'hiragana' ? 'katakana' : script] ?? []);
}

/** A looser key, equal for the spellings that one language pronounces alike: Javier and Havier. */
export function getLooseSoundKey(word: string, { phoneticRules }: Lexicon): string {
  const respelled = phoneticRules.reduce(
    (result, [spelling, replacement]) => result.replaceAll(spelling, replacement),
    `${word}$`,
  );
  return applyReplacements(respelled.replace('$', ''), SOUND_REPLACEMENTS);
}
