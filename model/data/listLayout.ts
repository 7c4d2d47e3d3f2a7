import type { Composer } from './composer';
import type { Slot } from './examples';

/** A person, a day or hours. */
export type Field = 'P' | 'D' | 'H';

/** The choices that hold for a whole pasted list. */
export interface Layout {
  composer: Composer;
  /** What the headings name, outermost first. Each entry says the remaining fields. */
  headingFields: Field[];
  fieldOrder: Field[];
  fieldSeparator: string;
  /** Starts each entry's line. */
  bullet: string;
  /** Set when the innermost heading and its entries share a line. */
  inline: { afterHeading: string; betweenEntries: string } | null;
  /** The share of entries that are sentences and not bare fields. */
  sentenceShare: number;
  remarkShare: number;
  presetShare: number;
  /** True when start and end are separate columns. */
  hasTimeColumns: boolean;
  /** The plan words for the week that the list's title names. */
  frame: string[];
  /** The people and presets that the list keeps returning to. */
  team: Slot[];
  presets: Slot[];
}

const HEADING_FIELDS = ['', '', '', '', 'D', 'D', 'D', 'D', 'P', 'P', 'P', 'H', 'H', 'DH', 'DH', 'HD'];
const FIELD_ORDERS = ['PDH', 'PDH', 'PDH', 'DPH', 'DPH', 'DHP', 'PHD'];

export function drawLayout(composer: Composer, week: Slot | null): Layout {
  const { random } = composer;
  const headingFields = [...random.drawItem(HEADING_FIELDS)] as Field[];
  const hasHoursHeading = headingFields.includes('H');
  const hasTimeColumns = !hasHoursHeading && random.drawBoolean(0.04);
  const inline = {
    afterHeading: random.drawItem([': ', ': ', ': ', ' - ', ' ', ' → ']),
    betweenEntries: random.drawItem([', ', ', ', ', ', ' / ', '; ', ' ']),
  };
  return {
    composer,
    headingFields,
    fieldOrder: [...random.drawItem(FIELD_ORDERS)] as Field[],
    fieldSeparator: random.drawItem(
      hasTimeColumns ? [';', ', ', ' | '] : [' ', ' ', ' ', ' ', ': ', ' - ', ' → '],
    ),
    bullet: random.drawItem(['\n', '\n', '\n', '\n- ', '\n- ', '\n* ', '\n2) ']),
    inline: random.drawBoolean(headingFields.length > 1 ? 0.9 : 0.5) ? inline : null,
    sentenceShare: random.drawItem(headingFields.length > 0 ? [0, 0.15, 0.3, 0.5] : [0, 0.3, 0.7, 1]),
    remarkShare: random.drawItem([0, 0.1, 0.3]),
    presetShare: random.drawItem(hasHoursHeading ? [0, 1, 1, 1] : [0, 0, 0.5, 0.9]),
    hasTimeColumns,
    frame: week ? ['within', week.label] : [],
    team: Array.from({ length: random.drawInteger(4, 12) }, () => composer.createSlot('P')),
    presets: Array.from({ length: 3 }, () => composer.createSlot('H')),
  };
}
