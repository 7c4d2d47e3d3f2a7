const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', 'ицукенгшщзх', 'фывапролджэ', 'ячсмитьбю'];
const VOWELS = 'aeiouyаеиоуыэюя';
/** One wrong letter in a shorter name usually makes another name: Dan and Don. */
const MIN_SLIP_LENGTH = 5;
const MIN_TRANSPOSITION_LENGTH = 4;

interface Difference {
  offset: number;
  /** The parts that are left of each word without their common beginning and end. */
  typed: string;
  expected: string;
  isAtEnd: boolean;
}

function findDifference(word: string, name: string): Difference {
  const sharedLength = Math.min(word.length, name.length);
  let offset = 0;
  while (offset < sharedLength && word[offset] === name[offset]) offset++;
  let endLength = 0;
  while (
    offset + endLength < sharedLength &&
    word[word.length - 1 - endLength] === name[name.length - 1 - endLength]
  ) {
    endLength++;
  }
  return {
    offset,
    typed: word.slice(offset, word.length - endLength),
    expected: name.slice(offset, name.length - endLength),
    isAtEnd: endLength === 0,
  };
}

function isTransposition({ typed, expected }: Difference): boolean {
  return typed.length === 2 && typed.charAt(1) + typed.charAt(0) === expected;
}

function areAdjacentKeys(first: string, second: string): boolean {
  return KEYBOARD_ROWS.some((row) => row.includes(first + second) || row.includes(second + first));
}

/** One plain slip of the keyboard. A changed first letter or final vowel makes another name: Mason, Carl, Mario. */
export function isSlipOf(word: string, name: string): boolean {
  if (Math.abs(word.length - name.length) > 1 || name.length < MIN_TRANSPOSITION_LENGTH) return false;
  const difference = findDifference(word, name);
  const { offset, typed, expected, isAtEnd } = difference;
  if (isTransposition(difference)) return true;
  if (
    Math.max(word.length, name.length) < MIN_SLIP_LENGTH ||
    typed.length > 1 ||
    expected.length > 1 ||
    offset === 0
  ) {
    return false;
  }
  const vowelCount = [...typed, ...expected].filter((letter) => VOWELS.includes(letter)).length;
  if (isAtEnd && (vowelCount > 0 || name.length < 7)) return false;
  return (
    typed === '' ||
    expected === '' ||
    vowelCount === 2 ||
    areAdjacentKeys(typed, expected) ||
    name.length >= 7
  );
}

/** From 0 to 1: the share of the longer word that the two have in common at their ends. */
export function measureSimilarity(word: string, name: string): number {
  const { offset, typed, expected, isAtEnd } = findDifference(word, name);
  const share = 1 - Math.max(typed.length, expected.length) / Math.max(word.length, name.length);
  const isShortForm = offset >= 3 && isAtEnd && Math.min(typed.length, expected.length) <= 1;
  return isShortForm ? Math.max(share, 0.7) : share;
}
