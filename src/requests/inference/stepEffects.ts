import { parseStep } from '../plan/step';
import type { Scope } from '../resolve/scope';
import { resolveStepDays } from '../resolve/stepDays';
import type { ListEffects } from './interpretPlans';

/** A step has one effect for each of its people on each of its dates. */
export function createEffectLister(scope: Scope): ListEffects {
  const firstLabels = new Map(scope.draft.mentions.map(({ label, firstLabel }) => [label, firstLabel]));
  const effectsByStep = new Map<string, string[]>();

  function listEffects(words: readonly string[]): string[] {
    const step = parseStep(words.map((word) => firstLabels.get(word) ?? word));
    const { action, isEveryone, direction, like, isTentative } = step;
    const isGroup = isEveryone || action === 'swap' || action === 'cover';
    const group = action === 'cover' ? step.people : [...step.people].sort();
    const subjects = isGroup ? [group] : step.people;
    const days = resolveStepDays(scope, step);
    const dates = days.length === 0 ? [null] : days.map(({ sourceDate, date }) => [sourceDate, date]);
    const hours = step.hours.length === 0 ? [null] : step.hours;
    // `isAdditional` is left out, because the line itself offers Replace or Add.
    const shared = JSON.stringify([action, isEveryone, direction, like, isTentative]);
    return subjects.flatMap((subject) =>
      dates.flatMap((date) => hours.map((range) => [shared, subject, date, range].join(' '))),
    );
  }

  return (words) => {
    const effects = effectsByStep.get(words.join()) ?? listEffects(words);
    effectsByStep.set(words.join(), effects);
    return effects;
  };
}
