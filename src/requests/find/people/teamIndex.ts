import type { TeamMember } from '../../mentions';
import { appendToGroup } from '../../words/appendToGroup';
import type { Lexicon } from '../../words/lexicon';
import { type Script, splitText, type Word } from '../splitText';
import { getHomophoneKey } from './homophones';
import { getLooseSoundKey, getSoundKey, reduceSoundKey } from './soundKey';

/** One word of a member's name or alias. */
export interface NamePart {
  member: TeamMember;
  /** Folded. */
  text: string;
  script: Script;
  isFirst: boolean;
  /** True for a surname or given name that was cut from a name without spaces. */
  isFragment: boolean;
}

export interface TeamIndex {
  parts: NamePart[];
  partsByText: Map<string, NamePart[]>;
  partsByInitial: Map<string, NamePart[]>;
  /** Each member's folded name, without spaces or punctuation. */
  fullNames: Map<TeamMember, string>;
  /** By kind of sound key. Each is built when a word is first looked up in it. */
  partsBySound: Map<string, Map<string, NamePart[]>>;
  scripts: Set<Script>;
}

/** 王小明 → 王, 小明; 김민수 → 김, 민수; 田中太郎 → 田中, 太郎. Where the surname ends is unknown, so every cut counts. */
function listFragments({ text, script }: Word): string[] {
  if (script !== 'han' && script !== 'hangul') return [];
  const cutsByLength: Record<number, number[]> =
    script === 'hangul' ? { 2: [1], 3: [1], 4: [2] } : { 2: [1], 3: [1, 2], 4: [2, 3], 5: [2, 3], 6: [3] };
  const fragments = (cutsByLength[text.length] ?? []).flatMap((cut) => [text.slice(0, cut), text.slice(cut)]);
  // 乔楠 is also called 楠楠.
  const petName = text.slice(-1).repeat(2);
  return script === 'han' && !text.endsWith(petName) ? [...fragments, petName] : fragments;
}

function joinWords(words: readonly Word[]): string {
  return words.map((word) => word.text).join('');
}

/** "Lia D'Amico" is also "Damico", and العتيبي is also عتيبي. */
function listSurnameVariants(words: readonly Word[]): string[] {
  const [, withoutArticle] = /^ال(.{3,}ي)$/.exec(words.at(-1)?.text ?? '') ?? [];
  if (withoutArticle) return [withoutArticle];
  return words.length > 2 ? [joinWords(words.slice(-2))] : [];
}

function listNameParts(member: TeamMember, words: readonly Word[]): NamePart[] {
  const parts = words.map(({ text, script, index }) => ({
    member,
    text,
    script,
    isFirst: index === 0,
    isFragment: false,
  }));
  const [first] = parts;
  const [firstWord] = words;
  if (!first || !firstWord) return [];
  // "Mary Ann Lee" is also "Maryann", and "田中 太郎" is also "田中太郎".
  const joinedTexts = new Set([joinWords(words.slice(0, 2)), joinWords(words)]);
  if (words.length > 1) {
    return [
      ...parts,
      ...[...joinedTexts].map((text) => ({ ...first, text })),
      ...listSurnameVariants(words).map((text) => ({ ...first, text, isFirst: false })),
    ];
  }
  return [
    first,
    ...listFragments(firstWord).map((text) => ({
      ...first,
      text,
      isFirst: first.text.startsWith(text),
      isFragment: true,
    })),
  ];
}

function buildTeamIndex(team: readonly TeamMember[]): TeamIndex {
  const fullNames = new Map<TeamMember, string>();
  const parts = team.flatMap((member) => {
    const names = [member.name, ...member.aliases].map((name) => splitText(name).words);
    fullNames.set(member, joinWords(names[0] ?? []));
    return names.flatMap((words) => listNameParts(member, words));
  });
  const partsByText = new Map<string, NamePart[]>();
  const partsByInitial = new Map<string, NamePart[]>();
  for (const part of parts) {
    appendToGroup(partsByText, part.text, part);
    appendToGroup(partsByInitial, part.text.charAt(0), part);
  }
  return {
    parts,
    partsByText,
    partsByInitial,
    fullNames,
    partsBySound: new Map(),
    scripts: new Set(parts.map((part) => part.script)),
  };
}

const indexes = new WeakMap<readonly TeamMember[], TeamIndex>();

/** Cached by the identity of `team`, so pass the same array while the team is unchanged. */
export function getTeamIndex(team: readonly TeamMember[]): TeamIndex {
  const index = indexes.get(team) ?? buildTeamIndex(team);
  indexes.set(team, index);
  return index;
}

/** The parts by their key of one kind. `getKey` must be the same for each call with that `keyKind`. */
export function getPartsBySound(
  index: TeamIndex,
  keyKind: string,
  getKey: (part: NamePart) => string,
): Map<string, NamePart[]> {
  const cached = index.partsBySound.get(keyKind);
  if (cached) return cached;
  const partsBySound = new Map<string, NamePart[]>();
  for (const part of index.parts) appendToGroup(partsBySound, getKey(part), part);
  index.partsBySound.set(keyKind, partsBySound);
  return partsBySound;
}

function findPartsByKey(index: TeamIndex, soundKey: string, script: Script): NamePart[] {
  const parts = getPartsBySound(index, script, (part) =>
    reduceSoundKey(getSoundKey(part.text, part.script), script),
  );
  return parts.get(reduceSoundKey(soundKey, script)) ?? [];
}

/** The parts that sound like `text`, in its own script or, failing that, in another. */
export function findPartsBySound(index: TeamIndex, text: string, script: Script): NamePart[] {
  const soundKey = getSoundKey(text, script);
  // Arabic or Korean names that are spelled alike in Latin letters are still different names.
  const isDistinct = script === 'arabic' || script === 'hangul';
  const equalParts = findPartsByKey(index, soundKey, 'latin').filter(
    (part) => !isDistinct || part.script !== script,
  );
  if (equalParts.length > 0) return equalParts;
  return [...index.scripts].flatMap((partScript) => {
    if (partScript === script || (partScript !== 'latin' && script !== 'latin')) return [];
    return findPartsByKey(index, soundKey, script === 'latin' ? partScript : script).filter(
      (part) => part.script === partScript,
    );
  });
}

export function findPartsByLooseSound(index: TeamIndex, text: string, lexicon: Lexicon): NamePart[] {
  const parts = getPartsBySound(index, lexicon.language, (part) => getLooseSoundKey(part.text, lexicon));
  return parts.get(getLooseSoundKey(text, lexicon)) ?? [];
}

export function findPartsByHomophone(index: TeamIndex, text: string): NamePart[] {
  return (
    getPartsBySound(index, 'homophone', (part) => getHomophoneKey(part.text)).get(getHomophoneKey(text)) ?? []
  );
}
