import { getDefaultSettings } from '@/lib/settings';
import { createNumberFormatter, formatCount, joinMeasurement } from './numberFormatter';
import { METRES_PER_MILE } from './units';

function createFormatter({ languageTag = 'en-GB', regionCode = 'DE' } = {}) {
  const locale = { languageTag, regionCode, currencyCode: 'EUR', uses24HourClock: true };
  return createNumberFormatter(locale, getDefaultSettings(regionCode));
}

test.each([
  [5_000, '5.0 km'],
  [999_940, '999.9 km'],
  [999_960, '1,000 km'],
  [4_478_300, '4,478 km'],
])('a distance of %d m reads %s', (distanceM, expectedText) => {
  expect(joinMeasurement(createFormatter().formatDistance(distanceM))).toBe(expectedText);
});

test('an odometer is rounded to the nearest unit', () => {
  expect(joinMeasurement(createFormatter().formatOdometer(12_004_600))).toBe('12,005 km');
});

test('speed follows the imperial setting', () => {
  expect(joinMeasurement(createFormatter({ regionCode: 'US' }).formatSpeed(26.82))).toBe('60 mph');
});

test.each([
  ['GB', '35.6 mpg'],
  ['US', '29.6 mpg'],
  ['IN', '12.6 km/L'],
  ['DE', '7.9 L/100 km'],
])('421 mi on 53.8 L in region %s reads %s', (regionCode, expectedText) => {
  const litresPer100Km = (53.8 / (421 * METRES_PER_MILE)) * 100_000;
  const consumption = createFormatter({ regionCode }).formatConsumption(litresPer100Km);
  expect(joinMeasurement(consumption)).toBe(expectedText);
});

test('input text uses the decimal separator of the locale and no grouping', () => {
  expect(createFormatter({ languageTag: 'de-DE' }).formatInput(12345.5, 2)).toBe('12345,5');
});

test('the currency symbol is taken from the locale', () => {
  expect(createFormatter({ languageTag: 'de-DE' }).currencySymbol).toBe('€');
});

test.each([
  [1, '1 ride'],
  [1200, '1,200 rides'],
])('a count of %d reads %s', (count, expectedText) => {
  expect(formatCount(createFormatter(), count, 'ride')).toBe(expectedText);
});
