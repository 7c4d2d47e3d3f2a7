// Writes the weights by which the finder tells a stranger's name from a rare word: `npm run model:strangers`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { appendToGroup } from '../../src/requests/words/appendToGroup';
import { getVocabulary } from '../../src/requests/words/vocabulary';
import { type Language, LANGUAGES } from '../../src/schedule/languages';
import { parseExample, readExampleRows } from '../data/examples';
import { Random } from '../data/random';
import { fitLogisticRegression, type Sample } from './logisticRegression';
import { listStrangerSamples } from './strangerSamples';

const OUTPUT_PATH = path.join(__dirname, '../../src/requests/words/strangerWeights.generated.json');
const SEED = 1;
const PASS_COUNT = 3;
const UNLISTED_NAME_SHARE = 0.4;
const MIN_WEIGHT = 0.15;

/** The vocabulary lists every name of the examples but only some that users will say, so a share is hidden. */
function samplePass(language: Language, random: Random): Sample[] {
  const { names } = getVocabulary(language);
  const hiddenNames = [...names].filter(() => random.drawBoolean(UNLISTED_NAME_SHARE));
  for (const name of hiddenNames) names.delete(name);
  const samples = readExampleRows(language, 'sentences').flatMap((row) =>
    listStrangerSamples(parseExample(row), language, random),
  );
  for (const name of hiddenNames) names.add(name);
  return samples;
}

/** The space-separated features of each rounded weight. */
function fitLanguage(language: Language): Record<string, string> {
  const random = new Random(SEED);
  const samples = Array.from({ length: PASS_COUNT }, () => samplePass(language, random)).flat();
  const weights = [...fitLogisticRegression(samples)]
    .filter(([feature, weight]) => Math.abs(weight) >= MIN_WEIGHT && !feature.includes(' '))
    .sort(([, first], [, second]) => second - first);
  const featuresByWeight = new Map<string, string[]>();
  for (const [feature, weight] of weights) appendToGroup(featuresByWeight, weight.toFixed(1), feature);
  return Object.fromEntries(
    [...featuresByWeight].map(([weight, features]) => [weight, features.sort().join(' ')]),
  );
}

const weightsByLanguage = Object.fromEntries(LANGUAGES.map((language) => [language, fitLanguage(language)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(weightsByLanguage, null, 2)}\n`);
