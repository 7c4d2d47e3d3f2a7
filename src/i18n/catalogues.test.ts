import { LANGUAGES } from '../schedule/languages';
import { CATALOGUES } from './catalogues';
import { createI18n } from './createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Arabic says zero, one and two without a numeral. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/\{\{\w+\}\}/g));
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

const ENGLISH_TEXTS = new Map(flattenEntries(CATALOGUES.en));

describe.each(LANGUAGES)('catalogue %s:', (language) => {
  test('has every English key, in every plural category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(
      flattenEntries(CATALOGUES[language])
        .map(([key]) => key)
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of the English texts', () => {
    const mismatches = flattenEntries(CATALOGUES[language]).filter(
      ([key, text]) =>
        listPlaceholders(key, text) !==
        listPlaceholders(key, ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );
    expect(mismatches).toEqual([]);
  });
});

test.each([
  ['ru', 21, 'count_one'],
  ['ru', 3, 'count_few'],
  ['ru', 11, 'count_many'],
  ['ar', 2, 'count_two'],
  ['ar', 5, 'count_few'],
])('in %s, %i shifts use the form %s without native plural rules', (language, count, expectedKey) => {
  expect(createI18n(language).t('shift.count', { count })).toBe(
    CATALOGUES[language].shift[expectedKey].replace('{{count}}', count),
  );
});
