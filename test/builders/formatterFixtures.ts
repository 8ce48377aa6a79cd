import { createNumberFormatter } from '@/lib/format/numberFormatter';
import { getDefaultSettings } from '@/lib/settings';

const locale = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  currencyCode: 'EUR',
  uses24HourClock: true,
};

export const metricFormatter = createNumberFormatter(locale, getDefaultSettings('IE'));
export const imperialFormatter = createNumberFormatter(locale, getDefaultSettings('US'));
