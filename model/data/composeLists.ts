import type { Composer } from './composer';
import { listItems } from './composeSentences';
import { concatenateExamples, listSlots, removeSlot } from './editExample';
import type { Example, Part, Slot } from './examples';

/** The choices that hold for a whole list. */
interface Layout {
  composer: Composer;
  /** What each group's heading names, or null for a list whose lines say everything. */
  headingType: 'P' | 'D' | null;
  fieldOrder: string;
  fieldSeparator: string;
  /** The week that the list's title names. */
  week: Slot | null;
  /** The people so far. They come back under later days. */
  people: Slot[];
}

function listLabels(slots: readonly Slot[]): string[] {
  return slots.map((slot) => slot.label);
}

function composeEntry(layout: Layout, heading: Slot | null, returningPeople: Slot[]): Example {
  const { composer, headingType, week } = layout;
  const { random, language } = composer;
  const frame = week ? ['within', week.label] : [];
  if (random.drawBoolean(0.25)) {
    if (heading && headingType === 'D')
      return removeSlot(composer.drawExample('oneDay'), 'D', language, [heading.label, ...frame]);
    if (heading && !week)
      return removeSlot(composer.drawExample('personFirst'), 'P', language, [heading.label]);
    if (!week) return composer.drawExample('short');
  }

  const drawSlot = (type: 'P' | 'D' | 'H'): Slot => {
    const returns = type === 'P' && random.drawBoolean(0.7);
    const [person] = returns
      ? returningPeople.splice(random.drawInteger(0, returningPeople.length - 1), 1)
      : [];
    return person ?? composer.createSlot(type);
  };
  const drawSlots = (type: 'P' | 'D' | 'H', listProbability: number): Slot[] => {
    if (heading && type === headingType) return [heading];
    const count = random.drawBoolean(listProbability) ? random.drawItem(type === 'H' ? [2] : [2, 2, 3]) : 1;
    return Array.from({ length: count }, () => drawSlot(type));
  };
  const isOff = random.drawBoolean(0.25);
  const [people, days, hours] = [
    drawSlots('P', 0.12),
    drawSlots('D', 0.2),
    isOff ? [] : drawSlots('H', 0.05),
  ];
  const fields: Record<string, Part[]> = {
    P: listItems(composer, people),
    D: listItems(composer, days),
    H: isOff ? [composer.drawConnector('off')] : listItems(composer, hours),
  };
  const parts = [...layout.fieldOrder]
    .filter((type) => type !== headingType)
    .flatMap((type, index) => [
      index === 0 ? '' : index === 1 ? layout.fieldSeparator : ' ',
      ...(fields[type] ?? []),
    ]);
  return {
    parts,
    plan: [[isOff ? 'off' : 'shift', ...listLabels([...people, ...days]), ...frame, ...listLabels(hours)]],
  };
}

/** A pasted rota: entries under day or person headings, or one complete entry a line. */
export function composeList(composer: Composer): Example {
  const { random } = composer;
  const layout: Layout = {
    composer,
    headingType: random.drawItem(['D', 'D', 'P', null] as const),
    fieldOrder: random.drawItem(['PDH', 'PDH', 'PDH', 'DPH', 'DPH', 'DHP', 'PHD']),
    fieldSeparator: random.drawItem([' ', ' ', ' ', ': ', ' - ']),
    week: random.drawBoolean(0.3) ? composer.createSlot('D') : null,
    people: [],
  };
  const bullet = random.drawItem(['\n', '\n', '\n- ', '\n* ']);
  const isInline = random.drawBoolean(0.5);
  const afterHeading = isInline
    ? random.drawItem([': ', ': ', ' - ', ' '])
    : random.drawItem([':', '']) + bullet;
  const betweenEntries = isInline ? random.drawItem([', ', ', ', ' / ', '; ']) : bullet;

  function composeGroup(): Example {
    if (!layout.headingType) return composeEntry(layout, null, []);
    const heading = composer.createSlot(layout.headingType);
    const returningPeople = [...layout.people];
    const entries = Array.from({ length: random.drawItem([1, 2, 2, 3, 3, 4, 5]) }, () =>
      composeEntry(layout, heading, returningPeople),
    );
    const { parts, plan } = concatenateExamples(entries, () => betweenEntries);
    layout.people = [
      ...new Set([
        ...layout.people,
        ...listSlots({ parts, plan }, 'P').filter((slot) => !slot.text && !slot.isInflected),
      ]),
    ];
    return { parts: [heading, afterHeading, ...parts], plan };
  }

  const groupCount = random.drawItem(
    layout.headingType ? [1, 1, 2, 2, 2, 2, 3, 3, 4, 5, 7] : [2, 3, 3, 4, 4, 5, 6, 8, 12, 20],
  );
  const list = concatenateExamples(Array.from({ length: groupCount }, composeGroup), () =>
    layout.headingType ? '\n' : bullet,
  );
  const title = layout.week ? [layout.week, random.drawItem([':\n', '\n'])] : [];
  return { parts: [...title, ...list.parts], plan: list.plan };
}
