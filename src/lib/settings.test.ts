import { getDefaultSettings, parseSettings } from './settings';

const DEFAULTS = getDefaultSettings('DE');

test.each([
  ['DE', 'metric', 'litre', 'litresPer100Km'],
  ['US', 'imperial', 'usGallon', 'usMpg'],
  ['GB', 'imperial', 'litre', 'ukMpg'],
  ['IN', 'metric', 'litre', 'kmPerLitre'],
  [null, 'metric', 'litre', 'litresPer100Km'],
])('region %s defaults to %s, %s and %s', (regionCode, units, volumeUnit, consumptionUnit) => {
  expect(getDefaultSettings(regionCode)).toMatchObject({ units, volumeUnit, consumptionUnit });
});

test('an invalid field falls back to its default and keeps the others', () => {
  expect(parseSettings({ theme: 'dark', autoPauseSpeedMps: -3 }, DEFAULTS)).toEqual({
    ...DEFAULTS,
    theme: 'dark',
  });
});

test('a stored value that is not an object gives the defaults', () => {
  expect(parseSettings('dark', DEFAULTS)).toEqual(DEFAULTS);
});
