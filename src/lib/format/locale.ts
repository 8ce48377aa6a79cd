export interface Locale {
  /** BCP 47 tag that numbers and dates are formatted in. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean;
}
