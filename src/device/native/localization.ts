import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale, Direction } from '../DeviceServices';

export const direction: Direction = I18nManager.isRTL ? 'rtl' : 'ltr';

export async function restartWithDirection(nextDirection: Direction): Promise<void> {
  I18nManager.allowRTL(nextDirection === 'rtl');
  I18nManager.forceRTL(nextDirection === 'rtl');
  await reloadAppAsync();
}

export function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    firstWeekday: (calendar.firstWeekday ?? 2) - 1, // expo-localization numbers Sunday as 1.
    uses24HourClock: calendar.uses24hourClock,
  };
}
