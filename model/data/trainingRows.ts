import { findMentions } from '../../src/requests/find/findMentions';
import type { RequestContext } from '../../src/requests/mentions';
import { buildPattern, buildPrompt, labelMentions } from '../../src/requests/pattern';
import { listRunLabels, parseStep } from '../../src/requests/plan/step';
import {
  getLabelType,
  isLabel,
  MAX_MENTION_COUNT,
  type Label,
  type Plan,
} from '../../src/requests/plan/vocabulary';
import { findInheritedFrame } from '../../src/requests/resolve/inheritedFrames';
import type { Language } from '../../src/schedule/languages';
import { countCharacters, MAX_REQUEST_LENGTH } from '../../src/schedule/limits';
import type { IsoDate } from '../../src/schedule/types';
import { alignExample, createExampleContext, type AlignedExample } from './alignExample';
import { listSlots } from './editExample';
import { isSlot, type Example } from './examples';
import { fillSlots, type PhrasePools } from './fillSlots';
import type { Random } from './random';

const STRANGER_PROBABILITY = 0.06;
const OTHER_PRESETS_PROBABILITY = 0.25;
const LOWER_CASE_PROBABILITY = 0.1;
const FIRSTS_OF_MONTH_BY_WEEKDAY = ['03', '06', '09', '07', '01', '05', '08'].map(
  (month) => `2027-${month}-01`,
);

export interface TrainingRow {
  prompt: string;
  plan: Plan;
  /** What each label is used for. The trainer also learns to predict these from the prompt alone. */
  roles: Record<Label, string[]>;
}

export interface RowSource {
  language: Language;
  pools: PhrasePools;
  random: Random;
}

function toLowerCase({ parts, plan }: Example): Example {
  return {
    plan,
    parts: parts.map((part) =>
      isSlot(part) ? { ...part, text: part.text?.toLowerCase() } : part.toLowerCase(),
    ),
  };
}

/** "Saturday 18" is one day only in a month whose 18th is a Saturday. */
function chooseToday(example: Example, context: RequestContext): IsoDate {
  const phrase = listSlots(example, 'D').find(({ text = '' }) => /^\D+ \d\d?$/.test(text))?.text;
  if (!phrase) return context.today;
  // Alone on its line the phrase would be a heading, which is always a date.
  const isOneDay = (today: IsoDate): boolean =>
    findMentions(`${phrase} ok`, { ...context, today }).mentions[0]?.end === phrase.length;
  return FIRSTS_OF_MONTH_BY_WEEKDAY.find(isOneDay) ?? context.today;
}

/** Runs the finder on an example, with a team of its names that sometimes lacks one of them. */
export function readExample(example: Example, { language, pools, random }: RowSource): AlignedExample {
  const filled = fillSlots(example, pools, random);
  const people = listSlots(filled, 'P').filter((slot) => !slot.sameAs);
  const team = [...new Set(people.map((slot) => slot.label))]
    .filter(() => !random.drawBoolean(STRANGER_PROBABILITY))
    .map((label) => [
      ...new Set(
        people.filter((slot) => slot.label === label).map((slot) => slot.baseName ?? slot.text ?? ''),
      ),
    ]);

  const knownPresets = pools.get('preset');
  const otherPresets =
    knownPresets && random.drawBoolean(OTHER_PRESETS_PROBABILITY)
      ? Array.from({ length: 3 }, () => random.drawItem(knownPresets))
      : [];
  const presetNames = [...listSlots(filled, 'H'), ...otherPresets]
    .filter((slot) => slot.isPreset)
    .map((slot) => slot.text ?? '');
  const context = createExampleContext(language, team, [...new Set(presetNames)]);
  return alignExample(random.drawBoolean(LOWER_CASE_PROBABILITY) ? toLowerCase(filled) : filled, {
    ...context,
    today: chooseToday(filled, context),
  });
}

/** Starts the count above 1, so that short rows also train the labels that only long texts reach. */
export function offsetLabels({ text, mentions, plan }: AlignedExample, random: Random): AlignedExample {
  const offset = random.drawInteger(0, Math.max(0, MAX_MENTION_COUNT - mentions.length));
  const offsetWord = (word: string): string =>
    isLabel(word) ? `${getLabelType(word)}${Number(word.slice(1)) + offset}` : word;
  return {
    text,
    mentions: labelMentions(mentions, 1 + offset),
    plan: plan && plan.map((step) => step.map(offsetWord)),
  };
}

function listRoles(plan: Plan): Record<Label, string[]> {
  const roles: Record<Label, string[]> = {};
  const addRole = (role: string, labels: readonly (Label | undefined)[]): void => {
    for (const label of labels) if (label) roles[label] = [...new Set([...(roles[label] ?? []), role])];
  };
  for (const words of plan) {
    const step = parseStep(words);
    const labels = words.filter(isLabel);
    addRole(step.action, labels);
    addRole('within', listRunLabels(step.within));
    addRole('except', [...listRunLabels(step.except), ...(step.isEveryone ? step.people : [])]);
    addRole('like', [step.like?.person, step.like?.day]);
    for (const { bound } of [...step.days, ...step.within]) if (bound) addRole(bound.keyword, [bound.label]);
    for (const keyword of ['all', 'earlier', 'later', 'also', 'maybe'])
      if (words.includes(keyword)) addRole(keyword, labels);
    if (step.action === 'cover') addRole('covered', [step.people[0]]);
    if (step.action === 'move') addRole('source', [step.days[0]?.first]);
  }
  return roles;
}

/** The resolver frames the lines under a title by itself, so the model need not repeat the frame in every step. */
function removeTitleFrames({ text, mentions }: AlignedExample, plan: Plan): Plan {
  return plan.map((words) => {
    const { within, ...step } = parseStep(words);
    const [frame, secondFrame] = listRunLabels(within);
    const isInherited =
      frame && !secondFrame && frame === findInheritedFrame({ text, mentions }, { ...step, within: [] }, []);
    return isInherited ? words.filter((word) => word !== 'within' && word !== frame) : words;
  });
}

/** Null for an example that the finder cannot support or that the app would refuse. */
export function toTrainingRow(example: AlignedExample): TrainingRow | null {
  const { text, mentions } = example;
  if (!example.plan || countCharacters(text) > MAX_REQUEST_LENGTH || mentions.length > MAX_MENTION_COUNT)
    return null;
  const plan = removeTitleFrames(example, example.plan);
  return { prompt: buildPrompt(buildPattern(text, mentions)), plan, roles: listRoles(plan) };
}
