import { isBareWeekday, isWeekFrame } from '../../src/requests/days/expressions';
import { findMentions } from '../../src/requests/find/findMentions';
import { isPeriod, isSingleDay } from '../../src/requests/pattern';
import { parseStep, type DayRun } from '../../src/requests/plan/step';
import { getLabelType, type Label, type Plan } from '../../src/requests/plan/vocabulary';
import { appendToGroup } from '../../src/requests/words/appendToGroup';
import type { Language } from '../../src/schedule/languages';
import { createExampleContext } from './alignExample';
import { isSlot, type Example, type Slot } from './examples';
import type { Random } from './random';

type DayPool = 'weekday' | 'singleDay' | 'severalDays' | 'repeat' | 'week' | 'period';

/** The marked phrases of one language's sentences, by label type or kind of day. */
export type PhrasePools = Map<string, Slot[]>;

function listDayPools(text: string, language: Language): DayPool[] {
  const [first, second] = findMentions(text, createExampleContext(language, [], [])).mentions;
  if (first?.type !== 'day') return [];
  const { expression } = first;
  if (second) return second.type === 'day' ? ['severalDays'] : [];
  if (isBareWeekday(expression)) return ['weekday', 'singleDay'];
  if (isSingleDay(expression)) return ['singleDay'];
  if (isWeekFrame(expression)) return ['week', 'period', 'severalDays'];
  if (isPeriod(expression)) return ['period'];
  return expression.kind === 'repeat' && !expression.count ? ['repeat'] : ['severalDays'];
}

function listPools({ label, text = '', isPreset, isInflected }: Slot, language: Language): string[] {
  if (isInflected) return ['inflectedName'];
  if (isPreset) return ['H', 'preset'];
  return getLabelType(label) === 'D' ? listDayPools(text, language) : [getLabelType(label)];
}

export function collectPhrases(examples: readonly Example[], language: Language): PhrasePools {
  const pools: PhrasePools = new Map();
  const poolNamesByPhrase = new Map<string, string[]>();
  for (const slot of examples.flatMap(({ parts }) => parts.filter(isSlot)).filter(({ text }) => text)) {
    const phrase = JSON.stringify({ ...slot, label: getLabelType(slot.label) });
    const poolNames = poolNamesByPhrase.get(phrase) ?? listPools(slot, language);
    poolNamesByPhrase.set(phrase, poolNames);
    for (const poolName of poolNames) appendToGroup(pools, poolName, slot);
  }
  return pools;
}

/** The kind of phrase that suits each day label's role in the plan. */
function chooseDayPools(plan: Plan, random: Random): Map<Label | undefined, DayPool> {
  const pools = new Map<Label | undefined, DayPool>();
  const assignPool = (runs: readonly DayRun[], pool: DayPool): void => {
    for (const { first, bound } of runs) {
      if (!bound || pool === 'weekday') pools.set(first, pool).set(bound?.label, pool);
    }
  };
  const isWeekly = plan.length > 1 || random.drawBoolean(0.5);
  for (const { action, days, within, except } of plan.map(parseStep)) {
    assignPool(except, random.drawBoolean(0.7) ? 'weekday' : 'singleDay');
    if (within.length > 0) {
      const isOneWeek = isWeekly && !within[0]?.bound;
      assignPool(within, isOneWeek ? 'week' : 'period');
      assignPool(days, isOneWeek && except.length === 0 ? 'weekday' : 'repeat');
    } else if (days.length === 1 && action !== 'move' && (except.length > 0 || random.drawBoolean(0.15))) {
      assignPool(days, 'severalDays');
    }
  }
  return pools;
}

/** Gives each slot without text a phrase from the sentences, so that the finder can read the example. */
export function fillSlots(example: Example, pools: PhrasePools, random: Random): Example {
  const slots = example.parts.filter(isSlot);
  const dayPools = chooseDayPools(example.plan, random);
  const phraseByLabel = new Map<Label, Slot>();

  function drawPhrase({ label, isPreset }: Slot): Slot {
    const isInflected = slots.some((slot) => slot.label === label && slot.isInflected);
    const poolName = getLabelType(label) === 'D' ? (dayPools.get(label) ?? 'singleDay') : getLabelType(label);
    const inflectedNames = isInflected ? pools.get('inflectedName') : undefined;
    const presets = isPreset ? pools.get('preset') : undefined;
    return random.drawItem(inflectedNames ?? presets ?? pools.get(poolName) ?? [{ label, text: '' }]);
  }

  const parts = example.parts.map((part) => {
    if (!isSlot(part) || part.text) return part;
    const phrase = phraseByLabel.get(part.sameAs ?? part.label) ?? drawPhrase(part);
    phraseByLabel.set(part.sameAs ?? part.label, phrase);
    return {
      ...phrase,
      label: part.label,
      text: part.isInflected ? phrase.text : (phrase.baseName ?? phrase.text),
    };
  });
  return { parts, plan: example.plan };
}
