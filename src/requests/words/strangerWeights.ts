import generatedWeights from './strangerWeights.generated.json';
import type { Language } from '../../schedule/languages';

const weightsByLanguage: Partial<Record<Language, Map<string, number>>> = {};

function buildWeights(language: Language): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [weight, features] of Object.entries(generatedWeights[language])) {
    for (const feature of features.split(' ')) weights.set(feature, Number(weight));
  }
  return weights;
}

/** What each feature adds to the log odds that a word is a name, fitted by `npm run model:strangers`. */
export function getStrangerWeights(language: Language): ReadonlyMap<string, number> {
  return (weightsByLanguage[language] ??= buildWeights(language));
}
