import { parseStep } from '../../src/requests/plan/step';
import { getLabelType } from '../../src/requests/plan/vocabulary';
import type { Composer } from './composer';
import {
  concatenateExamples,
  listSlots,
  removeSlot,
  renameLabels,
  replaceInPlan,
  replaceSlot,
} from './editExample';
import { isSlot, type Example, type Part, type Slot } from './examples';

const PUNCTUATION = [', ', ', ', '. ', '; ', ' ', '\n'];

function joinRequests(composer: Composer, examples: readonly Example[]): Example {
  const { random } = composer;
  return concatenateExamples(examples, () =>
    random.drawBoolean(0.35) ? composer.drawConnector('then') : random.drawItem(PUNCTUATION),
  );
}

/** "A, B and C" */
export function listItems(composer: Composer, slots: readonly Slot[]): Part[] {
  const comma = composer.random.drawItem([', ', ', ', ', ', ' ', ' ', '/', ' + ']);
  const conjunction = composer.random.drawBoolean(0.7) ? composer.drawConnector('and') : comma;
  return slots.flatMap((slot, index) =>
    index === 0 ? [slot] : [index === slots.length - 1 ? conjunction : comma, slot],
  );
}

/** The slots that the plan uses and whose label appears once in the text. */
function listUniqueSlots({ parts, plan }: Example): Slot[] {
  const slots = parts.filter(isSlot);
  return slots.filter(
    ({ label }) => plan.flat().includes(label) && slots.filter((slot) => slot.label === label).length === 1,
  );
}

function canBecomeList({ plan }: Example, { label }: Slot): boolean {
  return plan
    .filter((words) => words.includes(label))
    .map(parseStep)
    .every(({ action, people, days, except }) =>
      people.includes(label)
        ? action !== 'swap' && action !== 'cover'
        : action !== 'move' &&
          (except.length > 0 ? except : days).some((run) => run.first === label && !run.bound),
    );
}

/** Turns one person or day into several. */
export function extendList(composer: Composer, example: Example): Example {
  const slots = listUniqueSlots(example).filter((slot) => canBecomeList(example, slot));
  if (slots.length === 0) return example;
  const slot = composer.random.drawItem(slots);
  const items = Array.from({ length: composer.random.drawItem([2, 2, 2, 3, 3, 4, 5]) }, () => ({
    ...composer.createSlot(getLabelType(slot.label)),
    isInflected: slot.isInflected,
  }));
  return {
    parts: replaceSlot(example, slot, listItems(composer, items)),
    plan: replaceInPlan(
      example.plan,
      slot.label,
      items.map((item) => item.label),
    ),
  };
}

/** "Tuesday, no, Wednesday" */
export function insertCorrection(composer: Composer, example: Example): Example {
  const slots = listUniqueSlots(example);
  if (slots.length === 0) return example;
  const slot = composer.random.drawItem(slots);
  const slip = { ...composer.createSlot(getLabelType(slot.label)), isInflected: slot.isInflected };
  return {
    ...example,
    parts: replaceSlot(example, slot, [slip, composer.drawConnector('correction'), slot]),
  };
}

export function makeTentative(composer: Composer, example: Example): Example {
  const [step, anotherStep] = example.plan;
  if (!step || anotherStep || step.includes('confirm') || step.includes('maybe')) return example;
  const parts = composer.random.drawBoolean(0.5)
    ? [composer.drawConnector('maybeBefore'), ...example.parts]
    : [...example.parts, composer.drawConnector('maybeAfter')];
  return { parts, plan: [[...step, 'maybe']] };
}

export function composeSeveralRequests(composer: Composer): Example {
  const { random } = composer;
  const drawRequest = (): Example =>
    random.drawBoolean(0.04)
      ? makeTentative(composer, composer.drawExample('short'))
      : composer.drawExample(random.drawBoolean(0.7) ? 'short' : 'joinable');
  return joinRequests(
    composer,
    Array.from({ length: random.drawItem([2, 2, 2, 3, 3, 4, 5, 6, 8]) }, drawRequest),
  );
}

/** A day, or a person, that is said once and carries over to further clauses. */
export function composeCarryOver(composer: Composer, type: 'P' | 'D'): Example {
  const kind = type === 'D' ? 'oneDay' : 'personFirst';
  const first = composer.drawExample(type === 'D' && composer.random.drawBoolean(0.3) ? 'oneLongDay' : kind);
  const labels = listSlots(first, type).map((slot) => slot.label);
  const drawClause = (): Example => removeSlot(composer.drawExample(kind), type, composer.language, labels);
  return joinRequests(composer, [
    first,
    ...Array.from({ length: composer.random.drawItem([1, 1, 1, 2, 3]) }, drawClause),
  ]);
}

/** Makes two people of different steps the same person, as when a long message returns to someone. */
export function repeatPerson(composer: Composer, example: Example): Example {
  const people = listSlots(example, 'P').filter((slot) => !slot.text);
  if (people.length < 2) return example;
  const [kept, replaced] = [composer.random.drawItem(people).label, composer.random.drawItem(people).label];
  const listWords = (label: string): string[] => example.plan.filter((step) => step.includes(label)).flat();
  const sharesDay = listWords(kept).some(
    (word) => getLabelType(word) === 'D' && listWords(replaced).includes(word),
  );
  return sharesDay ? example : renameLabels(example, (label) => (label === replaced ? kept : label));
}

/** A long message: requests of any length, some with a day carried over, between asides. */
export function composeRamble(composer: Composer): Example {
  const { random } = composer;
  function drawPassage(): Example {
    if (random.drawBoolean(0.2)) return composer.drawAside();
    if (random.drawBoolean(0.25))
      return composeCarryOver(composer, random.drawItem(['D', 'D', 'P'] as const));
    return composer.drawExample(random.drawBoolean(0.6) ? 'complete' : 'short');
  }
  return repeatPerson(
    composer,
    joinRequests(composer, Array.from({ length: random.drawInteger(2, 6) }, drawPassage)),
  );
}

export function addAside(composer: Composer, example: Example): Example {
  const aside = composer.drawAside();
  const separator = composer.random.drawItem(PUNCTUATION);
  return concatenateExamples(
    composer.random.drawBoolean(0.5) ? [aside, example] : [example, aside],
    () => separator,
  );
}

export function addReason(composer: Composer, example: Example): Example {
  return concatenateExamples([example, composer.drawFragment('reason')], () =>
    composer.random.drawItem([', ', ' ']),
  );
}
