import { createInstance, type i18n as I18n } from 'i18next';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useDeviceServices } from '@/device/DeviceServices';
import { useAppSelector } from '@/state/hooks';

import { loadCatalogue } from './catalogues';
import { createDateFormats } from './dateFormats';
import { getDirection, getLocaleTag, type Language, resolveLanguage } from './languages';
import { createNumberFormats } from './numberFormats';
import { isolateOpposingText } from './textDirection';

export type Locale = ReturnType<typeof createDateFormats> &
  ReturnType<typeof createNumberFormats> & {
    language: Language;
    firstWeekday: number;
    formatList: (items: readonly string[]) => string;
  };

const LocaleContext = createContext<Locale | null>(null);

function createI18n(language: Language, localeTag: string): I18n {
  const i18n = createInstance({
    lng: localeTag, // `{{count, number}}` formats with this tag; the catalogue is found by its language.
    fallbackLng: language,
    resources: { [language]: { translation: loadCatalogue(language) } },
    // Values need no HTML escaping, but one in another script must not reorder the sentence around it.
    interpolation: { escapeValue: true, escape: (value) => isolateOpposingText(value, getDirection(language)) },
    initAsync: false,
  });
  i18n.init();
  return i18n;
}

export function LocaleProvider({ children }: { children: ReactNode }) {
  const deviceServices = useDeviceServices();
  const [deviceLocale] = useState(() => deviceServices.getLocale());
  const language = useAppSelector((state) => resolveLanguage(state.preferences.language, deviceLocale));
  // The screens before sign-in show no amount or date, so they never use these two defaults.
  const currency = useAppSelector((state) => state.session.account?.business.currency ?? 'EUR');
  const timeZone = useAppSelector((state) => state.session.account?.business.timeZone ?? 'UTC');
  const localeTag = getLocaleTag(language, deviceLocale.regionCode);

  const i18n = useMemo(() => createI18n(language, localeTag), [language, localeTag]);
  const locale = useMemo<Locale>(
    () => ({
      language,
      firstWeekday: deviceLocale.firstWeekday,
      formatList: (items) => items.join(i18n.t('common.listSeparator')),
      ...createNumberFormats({ localeTag, currency, t: i18n.t }),
      ...createDateFormats({ localeTag, timeZone, uses24HourClock: deviceLocale.uses24HourClock, t: i18n.t }),
    }),
    [currency, deviceLocale, i18n, language, localeTag, timeZone],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** Returns the formats of the user's language, in the business's currency and time zone. */
export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) {
    throw new Error('useLocale was called outside LocaleProvider');
  }
  return locale;
}
