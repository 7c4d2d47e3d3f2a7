import { type Candidate, spansOverlap } from './candidates';
import type { Chart } from './chart';
import type { Readings } from './homonymReadings';
import { settlePerson } from './people/settlePerson';
import { settlePreset } from './presets/settlePreset';

function settleHomonym(name: Candidate, readings: Readings): Candidate[] {
  const overlappingCandidate = readings.others.find((other) => spansOverlap(other, name));
  if (!overlappingCandidate) return [name];
  const settle = name.mention?.type === 'person' ? settlePerson : settlePreset;
  return settle(name, overlappingCandidate, readings);
}

/** Settles the names that are also days: May, Domingo, Sam (samedi), the preset "Mañana". */
export function settleHomonyms(
  names: readonly Candidate[],
  chartReading: readonly Candidate[],
  chart: Chart,
): Candidate[] {
  const readings = { chart, names, others: chartReading };
  return names.flatMap((name) => settleHomonym(name, readings));
}
