import { listItems } from './composeSentences';
import { listSlots, removeSlot, replaceInPlan, replaceSlot } from './editExample';
import type { Example, Part, Slot } from './examples';
import type { Field, Layout } from './listLayout';

/** What a heading or an entry says for one field. In place of hours it may say "off" or the like. */
export interface FieldValue {
  parts: Part[];
  labels: string[];
  action: 'shift' | 'off' | 'delete' | 'unchanged';
}

/** The fields that the headings above an entry have said. */
export type Headings = Partial<Record<Field, FieldValue>>;

const BRACKETS = [
  [' (', ')'],
  [' (', ')'],
  [' ', ''],
  [', ', ''],
  [' - ', ''],
] as const;

function drawSlot(layout: Layout, field: Field, freePeople: Slot[]): Slot {
  const { composer, presets, presetShare } = layout;
  const { random } = composer;
  const slot = composer.createSlot(field);
  if (field === 'P') {
    const [person] = freePeople.splice(random.drawInteger(0, freePeople.length - 1), 1);
    return { ...slot, sameAs: person?.label };
  }
  const isPreset = field === 'H' && random.drawBoolean(presetShare);
  return isPreset ? { ...slot, isPreset, sameAs: random.drawItem(presets).label } : slot;
}

export function drawWordForHours(
  { composer }: Layout,
  action: Exclude<FieldValue['action'], 'shift'>,
): FieldValue {
  return { parts: composer.drawFragment(action).parts, labels: [], action };
}

/** People who are drawn are removed from `freePeople`. */
export function drawFieldValue(
  layout: Layout,
  field: Field,
  freePeople: Slot[],
  listShare: number,
): FieldValue {
  const { composer, hasTimeColumns, fieldSeparator } = layout;
  const { random } = composer;
  if (field === 'H' && hasTimeColumns) {
    const [start, end] = [composer.createSlot('T'), composer.createSlot('T')];
    return { parts: [start, fieldSeparator, end], labels: [start.label, end.label], action: 'shift' };
  }
  const isList = random.drawBoolean(field === 'H' ? listShare / 5 : listShare);
  const count = isList ? random.drawItem(field === 'H' ? [2] : [2, 2, 3]) : 1;
  const slots = Array.from({ length: count }, () => drawSlot(layout, field, freePeople));
  return { parts: listItems(composer, slots), labels: slots.map((slot) => slot.label), action: 'shift' };
}

/** A sentence from the examples, less the day or the person that its heading has said. */
export function composeSentenceEntry({ composer, frame }: Layout, headings: Headings): Example {
  const { language, random } = composer;
  if (headings.D)
    return removeSlot(composer.drawExample('oneDay'), 'D', language, [...headings.D.labels, ...frame]);
  const kind = frame.length > 0 ? 'oneDay' : random.drawItem(['short', 'short', 'joinable'] as const);
  const sentence = headings.P
    ? removeSlot(composer.drawExample('personFirstOneDay'), 'P', language, headings.P.labels)
    : composer.drawExample(kind);
  const [day] = listSlots(sentence, 'D');
  if (!day || frame.length === 0) return sentence;
  return {
    parts: replaceSlot(sentence, day, [{ label: day.label }]),
    plan: replaceInPlan(sentence.plan, day.label, [day.label, ...frame]),
  };
}

/** Sometimes adds a break, a remark or "tbc" to an entry. `target` is the plan words for its people and days. */
function annotateEntry({ composer, remarkShare }: Layout, entry: Example, target: string[]): Example {
  const { random } = composer;
  const [opening, closing] = random.drawItem(BRACKETS);
  const appendNote = (note: Part[]): Part[] => [...entry.parts, opening, ...note, closing];
  const isShift = entry.plan[0]?.[0] === 'shift';
  if (isShift && random.drawBoolean(0.05)) {
    const hours = composer.createSlot('H');
    return {
      parts: appendNote([...composer.drawFragment('break').parts, ' ', hours]),
      plan: [...entry.plan, ['break', ...target, hours.label]],
    };
  }
  if (random.drawBoolean(0.07))
    return {
      parts: appendNote(composer.drawFragment('maybe').parts),
      plan: entry.plan.map((step) => [...step, 'maybe']),
    };
  if (!random.drawBoolean(isShift ? remarkShare : remarkShare / 2)) return entry;
  const remark = composer.drawFragment(isShift && random.drawBoolean(0.85) ? 'remark' : 'reason');
  return { ...entry, parts: appendNote(remark.parts) };
}

function drawEntryHours(layout: Layout): FieldValue {
  const { random } = layout.composer;
  if (random.drawBoolean(0.75)) return drawFieldValue(layout, 'H', [], 0.2);
  return drawWordForHours(
    layout,
    random.drawBoolean(0.82) ? 'off' : random.drawItem(['delete', 'unchanged'] as const),
  );
}

/** An entry of bare fields, such as "Ana 9-5". */
export function composeFieldEntry(layout: Layout, headings: Headings, freePeople: Slot[]): Example {
  const values = {
    P: headings.P ?? drawFieldValue(layout, 'P', freePeople, 0.18),
    D: headings.D ?? drawFieldValue(layout, 'D', freePeople, 0.3),
    H: headings.H ?? drawEntryHours(layout),
  };
  const parts = layout.fieldOrder
    .filter((field) => !headings[field])
    .flatMap((field, index) => [['', layout.fieldSeparator][index] ?? ' ', ...values[field].parts]);
  const target = [...values.P.labels, ...values.D.labels, ...layout.frame];
  const { action, labels } = values.H;
  if (action === 'unchanged') return { parts, plan: [] };
  return annotateEntry(layout, { parts, plan: [[action, ...target, ...labels]] }, target);
}
