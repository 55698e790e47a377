import type { Language } from './languages';

/** `require` defers the evaluation of a catalogue until its language is activated. */
const catalogueLoaders: Record<Language, () => object> = {
  en: () => require('./locales/en.json'),
  ar: () => require('./locales/ar.json'),
  da: () => require('./locales/da.json'),
  de: () => require('./locales/de.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  hi: () => require('./locales/hi.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  sv: () => require('./locales/sv.json'),
  tr: () => require('./locales/tr.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
};

export function loadCatalogue(language: Language): object {
  return catalogueLoaders[language]();
}
