import { readdirSync, readFileSync } from 'node:fs';

import { loadCatalogue } from './catalogues';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenCatalogue(value, `${prefix}${name}.`),
  );
}

const loadTexts = (language) => new Map(flattenCatalogue(loadCatalogue(language)));
const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const englishTexts = loadTexts('en');
const getEnglishText = (key) => englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));

describe.each(LANGUAGES)('%s catalogue', (language) => {
  const texts = loadTexts(language);

  it('has every key, with the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      // Arabic writes none, one and two as words.
      const isCountSpelled =
        language === 'ar' && /_(zero|one|two)$/.test(key) && getEnglishText(key).includes(COUNT_PLACEHOLDER);
      return (
        listPlaceholders(isCountSpelled ? text + COUNT_PLACEHOLDER : text) !== listPlaceholders(getEnglishText(key))
      );
    });
    expect(mismatches).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))('leaves no English sentence in %s', (language) => {
  const countWords = (text) => text.replace(/{{.*?}}/g, '').match(/[a-z]{2,}/gi)?.length ?? 0;
  expect(
    [...loadTexts(language)].filter(([key, text]) => countWords(text) > 3 && text === getEnglishText(key)),
  ).toEqual([]);
});

it('has no unused key', () => {
  const sourceFiles = readdirSync('src', { recursive: true }).filter((name) => /(?<!\.test)\.tsx?$/.test(name));
  const source = sourceFiles.map((name) => readFileSync(`src/${name}`, 'utf8')).join('\n');
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '.+')}$`),
  );
  const isUsed = (key) =>
    source.includes(`'${key}'`) || source.includes(`"${key}"`) || templatePatterns.some((pattern) => pattern.test(key));
  expect([...englishTexts.keys()].filter((key) => !isUsed(key.replace(PLURAL_SUFFIX, '')))).toEqual([]);
});
