import { LENGTH_UNITS } from '@/lib/format/units';
import { getScaleBar } from './scaleBar';

test.each([
  [100, 'metric', { count: 5, symbol: 'km', width: 50 }],
  [4, 'metric', { count: 200, symbol: 'm', width: 50 }],
  [3.048, 'imperial', { count: 500, symbol: 'ft', width: 50 }],
])('%d m a point in %s units gives a round distance', (metresPerPoint, units, expectedBar) => {
  expect(getScaleBar(metresPerPoint, LENGTH_UNITS[units])).toEqual({
    ...expectedBar,
    width: expect.closeTo(expectedBar.width),
  });
});
