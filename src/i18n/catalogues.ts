import type { Language } from './languages';

/** `require` defers the evaluation of a catalogue until its language is activated. */
const catalogueLoaders: Partial<Record<Language, () => object>> = {
  en: () => require('./locales/en.json'),
  ar: () => require('./locales/ar.json'),
};

export function loadCatalogue(language: Language): object {
  return (catalogueLoaders[language] ?? catalogueLoaders.en!)();
}
