import type { DeviceLocale, Direction } from '@/device/DeviceServices';

export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  da: 'Dansk',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ru: 'Русский',
  sv: 'Svenska',
  tr: 'Türkçe',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Figtree has no glyphs for these languages' scripts. */
export const SYSTEM_FONT_LANGUAGES: Language[] = ['ar', 'hi', 'ja', 'ko', 'ru', 'zh-Hans'];

const ARABIC_REGIONS = 'AE BH DJ DZ EG IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');

const getPrimarySubtag = (languageTag: string) => languageTag.split('-')[0];

/** Returns the user's choice, or else the first of the phone's languages that the app has. */
export function resolveLanguage(selectedLanguage: Language | null, { languageTags }: DeviceLocale): Language {
  const phoneLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return selectedLanguage ?? phoneLanguages[0] ?? 'en';
}

/** Combines `language` with the phone's region. Hermes on iOS takes the digits from the region alone. */
export function getLocaleTag(language: Language, regionCode: string | null): string {
  if (language === 'ar' && !ARABIC_REGIONS.includes(regionCode ?? '')) {
    return 'ar-EG';
  }
  return regionCode ? `${language}-${regionCode}` : language;
}

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
