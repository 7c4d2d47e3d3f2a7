import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isValidStep } from '../../src/requests/plan/step';
import { isLabel, type Label, type Plan } from '../../src/requests/plan/vocabulary';
import type { Language } from '../../src/schedule/languages';
import type { Random } from './random';

const EXAMPLES_DIRECTORY = join(__dirname, '../examples');

/** A mention in an example. In a pattern it has no `text` yet. */
export interface Slot {
  label: Label;
  /** Slots that share this are filled with the same phrase. */
  sameAs?: Label;
  text?: string;
  isPreset?: boolean;
  isInflected?: boolean;
  /** The nominative of an inflected name. */
  baseName?: string;
}

export type Part = string | Slot;

export interface Example {
  parts: Part[];
  plan: Plan;
}

const SLOT_NOTATION = /(\{[PDHTLN]\d+\}~?|\[[PDHTLN]\d+\*? [^\]]+\])/;

export function isSlot(part: Part | undefined): part is Slot {
  return typeof part === 'object';
}

function parseSlot(notation: string): Slot {
  const [, label = '', presetMark, text, baseName] =
    /^.(\w+)(\*)?(?: ([^|\]]+)(?:\|([^\]]+))?)?/.exec(notation) ?? [];
  return {
    label,
    text,
    baseName,
    isPreset: Boolean(presetMark),
    isInflected: Boolean(baseName) || notation.endsWith('~'),
  };
}

/** Reads one row in the notation of model/examples/README.md. */
export function parseExample(row: string): Example {
  const [request = '', steps = ''] = row.split(' => ');
  const parts = request
    .replaceAll('\\n', '\n')
    .replaceAll('\\t', '\t')
    .split(SLOT_NOTATION)
    .map((part, index) => (index % 2 === 1 ? parseSlot(part) : part));
  const plan = steps === 'none' ? [] : steps.split(' ; ').map((step) => step.split(' '));

  const labels = parts.filter(isSlot).map((slot) => slot.label);
  if (!plan.every(isValidStep)) throw new SyntaxError(`invalid step in row: ${row}`);
  if (plan.flat().some((word) => isLabel(word) && !labels.includes(word))) {
    throw new SyntaxError(`unmarked label in row: ${row}`);
  }
  return { parts, plan };
}

export function readExampleRows(
  language: Language,
  kind: 'patterns' | 'sentences' | 'templates' | 'fragments',
): string[] {
  return readFileSync(join(EXAMPLES_DIRECTORY, kind, `${language}.txt`), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean);
}

/** Replaces each `<a|b>` of a template by one of its alternatives, innermost first. */
export function expandTemplate(template: string, random: Random): string {
  const expanded = template.replace(/<([^<>]*)>/g, (_, alternatives: string) =>
    random.drawItem(alternatives.split('|')),
  );
  return expanded === template ? template : expandTemplate(expanded, random);
}
