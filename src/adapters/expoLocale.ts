import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '@/lib/format/locale';

export function getExpoLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, currencyCode, uses24HourClock: uses24hourClock ?? true };
}
