import { LANGUAGES, type Language } from '../../src/schedule/languages';
import { composeList } from './composeLists';
import { composeChat, composeEmail } from './composeMessages';
import { Composer } from './composer';
import {
  addAside,
  addReason,
  composeCarryOver,
  composeRamble,
  composeSeveralRequests,
  extendList,
  insertCorrection,
  makeTentative,
  repeatPerson,
} from './composeSentences';
import { removeSlot } from './editExample';
import { expandTemplate, parseExample, readExampleRows, type Example } from './examples';
import { collectPhrases } from './fillSlots';
import { Random } from './random';
import { offsetLabels, readExample, toTrainingRow, type RowSource, type TrainingRow } from './trainingRows';

/** Every nth row of each file is kept out of training. Rows that retell each other have the same index. */
const VALIDATION_INTERVAL = 40;
const VARIANTS_PER_EXAMPLE = 2;
const EXPANSIONS_PER_TEMPLATE = 24;
const COMPOSED_ROWS_PER_EXAMPLE = 3;
const LABEL_OFFSET_PROBABILITY = 0.2;

type Recipe = (composer: Composer) => Example;

const WEIGHTED_RECIPES: [weight: number, recipe: Recipe][] = [
  [4, composeSeveralRequests],
  [2, (composer) => repeatPerson(composer, composeSeveralRequests(composer))],
  [4, (composer) => composeCarryOver(composer, 'D')],
  [2, (composer) => composeCarryOver(composer, 'P')],
  [8, composeList],
  [2, composeChat],
  [1, composeEmail],
  [3, composeRamble],
  [4, (composer) => addAside(composer, composer.drawExample('complete'))],
  [1, (composer) => addReason(composer, composer.drawExample('joinable'))],
  [1, (composer) => makeTentative(composer, composer.drawExample('short'))],
  [3, (composer) => extendList(composer, composer.drawExample('short'))],
  [1, (composer) => extendList(composer, composer.drawExample('any'))],
  [1, (composer) => insertCorrection(composer, composer.drawExample('short'))],
  [1, (composer) => insertCorrection(composer, composer.drawExample('joinable'))],
  [1, (composer) => removeSlot(composer.drawExample('oneDay'), 'D', composer.language, [])],
];
const RECIPES = WEIGHTED_RECIPES.flatMap(([weight, recipe]) => Array<Recipe>(weight).fill(recipe));

function composeExample(composer: Composer): Example {
  const { random } = composer;
  const composed = random.drawItem(RECIPES)(composer);
  const { parts, plan } = random.drawBoolean(0.12) ? extendList(composer, composed) : composed;
  const drawFiller = (kind: 'opening' | 'closing'): string =>
    random.drawBoolean(0.12) ? composer.drawConnector(kind) : '';
  return { parts: [drawFiller('opening'), ...parts, drawFiller('closing')], plan };
}

type Split = 'written' | 'composed' | 'validation';

/** Null stands for a row that the finder cannot support. */
export function buildLanguageRows(
  language: Language,
  maxRowCount: number,
): Record<Split, (TrainingRow | null)[]> {
  const files = (['patterns', 'sentences'] as const).map((kind) =>
    readExampleRows(language, kind).map(parseExample),
  );
  const random = new Random(20_270_111 + LANGUAGES.indexOf(language));
  const expansions = readExampleRows(language, 'templates').flatMap((template) =>
    Array.from({ length: EXPANSIONS_PER_TEMPLATE }, () => expandTemplate(template, random)),
  );
  const training = [
    ...files.flatMap((examples) => examples.filter((_, index) => index % VALIDATION_INTERVAL !== 0)),
    ...[...new Set(expansions)].map(parseExample),
  ];
  const validation = files.flatMap((examples) =>
    examples.filter((_, index) => index % VALIDATION_INTERVAL === 0),
  );

  const limitRows = (examples: Example[]): Example[] =>
    examples.filter((_, index) => index % Math.max(1, Math.ceil(examples.length / maxRowCount)) === 0);
  const written = limitRows(training);

  const source: RowSource = { language, random, pools: collectPhrases(written, language) };
  const composer = new Composer(language, training, random);
  const buildRow = (example: Example): TrainingRow | null => toTrainingRow(readExample(example, source));
  const buildComposedRow = (): TrainingRow | null => {
    const aligned = readExample(composeExample(composer), source);
    return toTrainingRow(
      random.drawBoolean(LABEL_OFFSET_PROBABILITY) ? offsetLabels(aligned, random) : aligned,
    );
  };
  return {
    written: written.flatMap((example) =>
      Array.from({ length: VARIANTS_PER_EXAMPLE }, () => buildRow(example)),
    ),
    composed: Array.from({ length: written.length * COMPOSED_ROWS_PER_EXAMPLE }, buildComposedRow),
    validation: limitRows(validation).map(buildRow),
  };
}
