import {
  getLabelType,
  isLabel,
  type Label,
  type LabelType,
  type Plan,
} from '../../src/requests/plan/vocabulary';
import type { Language } from '../../src/schedule/languages';
import { listConnectors } from './connectors';
import { isSlot, type Example, type Part, type Slot } from './examples';

export function listSlots({ parts }: Example, type: LabelType): Slot[] {
  return parts.filter(isSlot).filter((slot) => getLabelType(slot.label) === type);
}

/** The length of the text between the slots. */
export function measureWording({ parts }: Example): number {
  const wording = parts.filter((part) => !isSlot(part)).join('');
  // A Chinese, Japanese or Korean character says about as much as three letters.
  return wording.length + 2 * (wording.match(/[\u3040-\ud7af]/g)?.length ?? 0);
}

export function replaceInPlan(plan: Plan, label: Label, words: readonly string[]): Plan {
  return plan.map((step) => step.flatMap((word) => (word === label ? words : word)));
}

export function replaceSlot({ parts }: Example, slot: Slot, replacement: readonly Part[]): Part[] {
  return parts.flatMap((part) => (part === slot ? replacement : part));
}

export function renameLabels({ parts, plan }: Example, rename: (label: Label) => Label): Example {
  return {
    parts: parts.map((part) => (isSlot(part) ? { ...part, label: rename(part.label) } : part)),
    plan: plan.map((step) => step.map((word) => (isLabel(word) ? rename(word) : word))),
  };
}

export function concatenateExamples(examples: readonly Example[], getSeparator: () => string): Example {
  return {
    parts: examples.flatMap(({ parts }, index) => (index === 0 ? parts : [getSeparator(), ...parts])),
    plan: examples.flatMap(({ plan }) => plan),
  };
}

/** Removes the only slot of `type` with its preposition or particle. The plan gets `words` instead. */
export function removeSlot(
  example: Example,
  type: 'P' | 'D',
  language: Language,
  words: readonly string[],
): Example {
  const [slot] = listSlots(example, type);
  if (!slot) throw new RangeError(`example has no slot of type ${type}`);
  const slotIndex = example.parts.indexOf(slot);
  const parts = example.parts.flatMap((part, index): Part[] => {
    if (isSlot(part)) return part === slot ? [] : [part];
    if (index === slotIndex - 1 && type === 'D') {
      const preposition = listConnectors(language, 'beforeDay').find((word) =>
        ` ${part.toLowerCase()}`.endsWith(` ${word} `),
      );
      return [preposition ? part.slice(0, -preposition.length - 1) : part];
    }
    const particle =
      index === slotIndex + 1 && listConnectors(language, 'particles').find((word) => part.startsWith(word));
    return [particle ? part.slice(particle.length) : part];
  });
  return { parts, plan: replaceInPlan(example.plan, slot.label, words) };
}
