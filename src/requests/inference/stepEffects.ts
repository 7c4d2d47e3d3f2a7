import type { LabelledMention } from '../pattern';
import { parseStep } from '../plan/step';
import type { Label } from '../plan/vocabulary';
import type { ListEffects } from './interpretPlans';

/** Maps each label to the first one with the same meaning, as when "Friday" is said twice. */
function mapToFirstLabels(mentions: readonly LabelledMention[]): Map<Label, Label> {
  const labelByMeaning = new Map<string, Label>();
  const firstLabels = new Map<Label, Label>();
  for (const mention of mentions) {
    const meaning = JSON.stringify({ ...mention, start: 0, end: 0, label: '' });
    if (!labelByMeaning.has(meaning)) labelByMeaning.set(meaning, mention.label);
    firstLabels.set(mention.label, labelByMeaning.get(meaning) ?? mention.label);
  }
  return firstLabels;
}

/** A step has one effect for each of its people on each of its day runs. */
export function createEffectLister(mentions: readonly LabelledMention[]): ListEffects {
  const firstLabels = mapToFirstLabels(mentions);
  return (words) => {
    const step = parseStep(words.map((word) => firstLabels.get(word) ?? word));
    const { action, isEveryone, within, except, direction, like, isTentative } = step;
    const isGroup = isEveryone || action === 'swap' || action === 'cover';
    const group = action === 'cover' ? step.people : [...step.people].sort();
    const subjects = isGroup ? [group] : step.people;
    const dayRuns = action === 'move' || step.days.length === 0 ? [step.days] : step.days;
    const hours = step.hours.length === 0 ? [null] : step.hours;
    // `isAdditional` is left out, because the line itself offers Replace or Add.
    const shared = JSON.stringify([action, isEveryone, within, except, direction, like, isTentative]);
    return subjects.flatMap((subject) =>
      dayRuns.flatMap((run) => hours.map((range) => shared + JSON.stringify([subject, run, range]))),
    );
  };
}
