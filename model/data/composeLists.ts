import {
  composeFieldEntry,
  composeSentenceEntry,
  drawFieldValue,
  drawWordForHours,
  type FieldValue,
  type Headings,
} from './composeEntries';
import type { Composer } from './composer';
import { concatenateExamples, listSlots } from './editExample';
import type { Example, Slot } from './examples';
import { drawLayout, type Field, type Layout } from './listLayout';

function composeEntry(layout: Layout, headings: Headings, freePeople: Slot[]): Example {
  return !headings.H && layout.composer.random.drawBoolean(layout.sentenceShare)
    ? composeSentenceEntry(layout, headings)
    : composeFieldEntry(layout, headings, freePeople);
}

/** Hours as a heading are a different preset each time, and the last such heading is often "Off". */
function drawHeading(
  layout: Layout,
  field: Field,
  index: number,
  count: number,
  freePeople: Slot[],
): FieldValue {
  if (field !== 'H') return drawFieldValue(layout, field, freePeople, 0.1);
  if (index > 0 && index === count - 1 && layout.composer.random.drawBoolean(0.4))
    return drawWordForHours(layout, 'off');
  const presets = layout.presets.slice(index % layout.presets.length).slice(0, 1);
  return drawFieldValue({ ...layout, presets }, field, freePeople, 0);
}

/** Everything under `headings`: further headings with what they hold, or else entries. */
function composeBody(layout: Layout, headings: Headings, freePeople: Slot[]): Example {
  const { composer, headingFields, inline, bullet } = layout;
  const { random } = composer;
  const field = headingFields.find((candidate) => !headings[candidate]);
  if (!field) {
    const counts =
      [
        [2, 3, 3, 4, 4, 5, 5, 6, 7, 8, 12],
        [1, 1, 2, 2, 2, 3, 3, 4, 5],
        [1, 1, 2],
      ][headingFields.length] ?? [];
    const entries = Array.from({ length: random.drawItem(counts) }, () =>
      composeEntry(layout, headings, freePeople),
    );
    return concatenateExamples(entries, () =>
      inline && headingFields.length > 0 ? inline.betweenEntries : bullet,
    );
  }

  const isInnermost = field === headingFields.at(-1);
  const afterHeading =
    isInnermost && inline ? inline.afterHeading : random.drawItem([':', '']) + (isInnermost ? bullet : '\n');
  const count = random.drawItem(
    field === 'H' || !isInnermost ? [1, 2, 2, 3, 3] : [1, 2, 2, 2, 3, 3, 3, 4, 5, 7],
  );
  const groups = Array.from({ length: count }, (_, index): Example => {
    const heading = drawHeading(layout, field, index, count, freePeople);
    const body = composeBody(
      layout,
      { ...headings, [field]: heading },
      field === 'D' ? [...layout.team] : freePeople,
    );
    return { ...body, parts: [...heading.parts, afterHeading, ...body.parts] };
  });
  // After "Early: Ana" and "Late: Ben" often comes someone with hours of their own.
  if (field === 'H' && random.drawBoolean(0.3)) groups.push(composeEntry(layout, headings, freePeople));
  return concatenateExamples(groups, () => '\n');
}

/** A pasted rota, with the title, afterthoughts, notices and sign-off that real ones have. */
export function composeList(composer: Composer): Example {
  const { random } = composer;
  const drawSometimes = (probability: number, draw: () => Example): Example[] =>
    random.drawBoolean(probability) ? [draw()] : [];
  const [weekTitle] = drawSometimes(0.4, () =>
    random.drawBoolean(0.7) ? composer.drawFragment('week') : { parts: [composer.createSlot('D')], plan: [] },
  );
  const layout = drawLayout(composer, (weekTitle && listSlots(weekTitle, 'D')[0]) ?? null);
  const hasPersonHeadings = layout.headingFields.includes('P');
  return concatenateExamples(
    [
      ...(weekTitle ? [weekTitle] : drawSometimes(0.6, () => composer.drawFragment('title'))),
      ...drawSometimes(0.08, () => composer.drawFragment('notice')),
      composeBody(layout, {}, [...layout.team]),
      ...drawSometimes(hasPersonHeadings ? 0.15 : 0.25, () => composeSentenceEntry(layout, {})),
      ...drawSometimes(0.4, () => composer.drawFragment('notice')),
      ...drawSometimes(0.25, () => composer.drawFragment('signoff')),
    ],
    () => '\n',
  );
}
