import { getCalendars, getLocales } from 'expo-localization';
import { getExpoLocale } from './expoLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };

it('combines the first locale with the clock setting', () => {
  getLocales.mockReturnValue([US_LOCALE, { languageTag: 'de-DE' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  expect(getExpoLocale()).toEqual({ ...US_LOCALE, uses24HourClock: false });
});

it('assumes a 24-hour clock when the setting is unknown', () => {
  getLocales.mockReturnValue([US_LOCALE]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
  expect(getExpoLocale().uses24HourClock).toBe(true);
});
