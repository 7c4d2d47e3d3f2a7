import { findPresets } from '../../../requests/find/presets/findPresets';
import { splitText } from '../../../requests/find/splitText';
import { toNameKey } from '../../../schedule/names';
import type { TimeRange } from '../../../schedule/types';
import type { ParseContext } from '../types';
import { toWordKey } from '../words/sheetWords';
import { getRemainder, hasOnlyShiftWords } from './parseCell';

export function findExactPreset(text: string, { presets }: ParseContext): TimeRange | undefined {
  const key = toNameKey(text);
  return presets.find(({ name }) => toNameKey(name) === key);
}

/** The one preset that the whole text names: also shortened, inflected or with a word for "shift". */
export function matchPreset(cellText: string, context: ParseContext): TimeRange | undefined {
  const exactPreset = findExactPreset(cellText, context);
  const key = toWordKey(cellText);
  if (exactPreset || key === '') return exactPreset;

  const presets = context.presets.map((preset, index) => ({
    ...preset,
    id: String(index),
    breakRange: null,
  }));
  const text = splitText(cellText);
  const foundIds = findPresets(text, presets, context.languages, [])
    .filter(({ isLoose }) => !isLoose)
    .filter((candidate) => hasOnlyShiftWords(getRemainder({ text }, [candidate]), context))
    .flatMap(({ mention }) => (mention?.type === 'preset' ? mention.presetIds : []));
  const matches = presets.filter(({ id, name }) => {
    const nameKey = toWordKey(name);
    // 早 for 早番 is too short for a request, but is clear in a cell.
    return (
      foundIds.includes(id) ||
      (nameKey.startsWith(key) && hasOnlyShiftWords(nameKey.slice(key.length), context))
    );
  });
  return matches.length === 1 ? matches[0] : undefined;
}
