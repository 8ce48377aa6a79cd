import { createNumberFormatter, joinMeasurement } from '@/lib/format/numberFormatter';
import { LENGTH_UNITS } from '@/lib/format/units';
import { getDefaultSettings } from '@/lib/settings';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { formatDistanceAhead, formatSpokenDistance } from './maneuverText';

test.each([
  ['IE', 44, '40 m'],
  ['IE', 340, '350 m'],
  ['IE', 980, '1.0 km'],
  ['IE', 9960, '10 km'],
  ['US', 100, '350 ft'],
  ['US', 400, '0.2 mi'],
])('in region %s, %d m ahead reads "%s"', (regionCode, distanceM, expectedText) => {
  const locale = createFakeAdapters().getLocale();
  const formatter = createNumberFormatter(locale, getDefaultSettings(regionCode));

  expect(joinMeasurement(formatDistanceAhead(distanceM, formatter))).toBe(expectedText);
});

test('speaks one unit in the singular', () => {
  expect(formatSpokenDistance(1000, LENGTH_UNITS.metric)).toBe('1 kilometre');
});
