import type { Composer } from './composer';
import { listItems, makeTentative } from './composeSentences';
import { concatenateExamples, listSlots, removeSlot, replaceInPlan, replaceSlot } from './editExample';
import type { Example, Part, Slot } from './examples';

/** The choices that hold for a whole list. */
interface Layout {
  composer: Composer;
  /** What each group's heading names, or null for a list whose lines say everything. */
  headingType: 'P' | 'D' | null;
  fieldOrder: string;
  fieldSeparator: string;
  /** The share of entries that are sentences and not bare fields. */
  sentenceShare: number;
  remarkShare: number;
  /** True when start and end are separate columns. */
  hasTimeColumns: boolean;
  /** The plan words for the week that the list's title names. */
  frame: string[];
}

function listLabels(slots: readonly Slot[]): string[] {
  return slots.map((slot) => slot.label);
}

function composeSentenceEntry({ composer, headingType, frame }: Layout, heading: Slot | null): Example {
  const { language, random } = composer;
  if (heading && headingType === 'D') {
    return removeSlot(composer.drawExample('oneDay'), 'D', language, [heading.label, ...frame]);
  }
  const kind = frame.length > 0 ? 'oneDay' : random.drawItem(['short', 'short', 'joinable'] as const);
  const sentence = heading
    ? removeSlot(composer.drawExample('personFirstOneDay'), 'P', language, [heading.label])
    : composer.drawExample(kind);
  const [day] = listSlots(sentence, 'D');
  if (!day || frame.length === 0) return sentence;
  return {
    parts: replaceSlot(sentence, day, [{ label: day.label }]),
    plan: replaceInPlan(sentence.plan, day.label, [day.label, ...frame]),
  };
}

/** `returningPeople` were listed under earlier headings. Those who are drawn are removed from it. */
function composeFieldEntry(layout: Layout, heading: Slot | null, returningPeople: Slot[]): Example {
  const { composer, headingType, frame } = layout;
  const { random } = composer;
  const drawSlot = (type: 'P' | 'D' | 'H'): Slot => {
    const returns = type === 'P' && random.drawBoolean(0.75);
    const [person] = returns
      ? returningPeople.splice(random.drawInteger(0, returningPeople.length - 1), 1)
      : [];
    return { ...composer.createSlot(type), sameAs: person?.label };
  };
  const drawSlots = (type: 'P' | 'D' | 'H', listProbability: number): Slot[] => {
    if (heading && type === headingType) return [heading];
    const count = random.drawBoolean(listProbability) ? random.drawItem(type === 'H' ? [2] : [2, 2, 3]) : 1;
    return Array.from({ length: count }, () => drawSlot(type));
  };

  const drawHours = (): Slot[] =>
    layout.hasTimeColumns ? [composer.createSlot('T'), composer.createSlot('T')] : drawSlots('H', 0.05);
  const listHours = (hours: Slot[]): Part[] =>
    layout.hasTimeColumns
      ? hours.flatMap((time) => [layout.fieldSeparator, time])
      : listItems(composer, hours);

  const isOff = random.drawBoolean(0.25);
  const [people, days, hours] = [drawSlots('P', 0.15), drawSlots('D', 0.2), isOff ? [] : drawHours()];
  const fields: Record<string, Part[]> = {
    P: listItems(composer, people),
    D: listItems(composer, days),
    H: isOff ? [composer.drawConnector('off')] : listHours(hours),
  };
  const parts = [...layout.fieldOrder]
    .filter((type) => type !== headingType)
    .flatMap((type, index) => [['', layout.fieldSeparator][index] ?? ' ', ...(fields[type] ?? [])]);
  const target = [...listLabels([...people, ...days]), ...frame];
  const entry = { parts, plan: [[isOff ? 'off' : 'shift', ...target, ...listLabels(hours)]] };

  const [opening, closing] = random.drawItem([
    [' (', ')'],
    [' ', ''],
    [', ', ''],
  ] as const);
  if (!isOff && random.drawBoolean(0.05)) {
    const breakHours = composer.createSlot('H');
    return {
      parts: [...parts, opening, `${composer.drawConnector('break')} `, breakHours, closing],
      plan: [...entry.plan, ['break', ...target, breakHours.label]],
    };
  }
  if (random.drawBoolean(layout.remarkShare))
    return { ...entry, parts: [...parts, opening + composer.drawRemark() + closing] };
  return random.drawBoolean(0.04) ? makeTentative(composer, entry) : entry;
}

/** A pasted rota: entries under day or person headings, or one complete entry a line. */
export function composeList(composer: Composer): Example {
  const { random } = composer;
  const week = random.drawBoolean(0.35) ? composer.createSlot('D') : null;
  const hasTimeColumns = random.drawBoolean(0.05);
  const layout: Layout = {
    composer,
    headingType: random.drawItem(['D', 'D', 'D', 'P', null, null] as const),
    fieldOrder: random.drawItem(['PDH', 'PDH', 'PDH', 'DPH', 'DPH', 'DHP', 'PHD']),
    fieldSeparator: hasTimeColumns
      ? random.drawItem([';', ', ', ' | '])
      : random.drawItem([' ', ' ', ' ', ': ', ' - ']),
    sentenceShare: random.drawItem([0, 0.15, 0.3, 0.7]),
    remarkShare: random.drawItem([0, 0.1, 0.3]),
    hasTimeColumns,
    frame: week ? ['within', week.label] : [],
  };
  const bullet = random.drawItem(['\n', '\n', '\n', '\n- ', '\n- ', '\n* ', '\n2) ']);
  const isInline = random.drawBoolean(0.5);
  const afterHeading = isInline
    ? random.drawItem([': ', ': ', ' - ', ' '])
    : random.drawItem([':', '']) + bullet;
  const betweenEntries = isInline ? random.drawItem([', ', ', ', ', ', ' / ', '; ', ' ']) : bullet;
  const listedPeople = new Set<Slot>();

  function composeGroup(): Example {
    const heading = layout.headingType && composer.createSlot(layout.headingType);
    const returningPeople = heading || random.drawBoolean(0.4) ? [...listedPeople] : [];
    const entries = Array.from({ length: heading ? random.drawItem([1, 2, 2, 2, 3, 3, 4, 5]) : 1 }, () =>
      random.drawBoolean(layout.sentenceShare)
        ? composeSentenceEntry(layout, heading)
        : composeFieldEntry(layout, heading, returningPeople),
    );
    const group = concatenateExamples(entries, () => betweenEntries);
    for (const person of listSlots(group, 'P'))
      if (!person.text && !person.isInflected && !person.sameAs) listedPeople.add(person);
    return heading ? { ...group, parts: [heading, afterHeading, ...group.parts] } : group;
  }

  const groupCount = random.drawItem(
    layout.headingType ? [1, 2, 2, 2, 3, 3, 3, 4, 5, 7] : [2, 3, 3, 4, 4, 5, 5, 6, 7, 8, 12, 20],
  );
  const betweenGroups = layout.headingType ? '\n' : bullet;
  const list = concatenateExamples(Array.from({ length: groupCount }, composeGroup), () => betweenGroups);
  const drawAside = (): string => (random.drawBoolean(0.3) ? composer.drawAside() : '');
  const title = week ? [random.drawItem([' ', '\n']), week, random.drawItem([':', ''])] : [];
  const opening = [drawAside(), ...title];
  const closing = drawAside();
  return {
    parts: [
      ...opening,
      opening.some(Boolean) ? betweenGroups : betweenGroups.trimStart(),
      ...list.parts,
      closing && `\n${closing}`,
    ],
    plan: list.plan,
  };
}
