import { getExpoLocale } from '@/adapters/expoLocale';
import type { Locale } from '@/lib/format/locale';

const CURRENCIES_BY_REGION: Record<string, string> = { US: 'USD', GB: 'GBP' };

/** A browser does not reveal a currency. */
export function getBrowserLocale(): Locale {
  const locale = getExpoLocale();
  return { ...locale, currencyCode: CURRENCIES_BY_REGION[locale.regionCode ?? ''] ?? 'EUR' };
}
