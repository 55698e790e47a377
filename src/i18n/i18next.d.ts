import 'i18next';

import type englishCatalogue from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}
