import { movePosition } from '@/lib/geo/distance';
import { createProfiles } from './profiles';

function buildSample(northM, timeS, overrides = {}) {
  const position = movePosition({ lat: 47, lon: 11 }, 0, northM);
  return {
    ...position,
    segment: 0,
    timestampMs: timeS * 1000,
    speedMps: null,
    altitudeM: null,
    ...overrides,
  };
}

test('speed is derived from positions when the GPS gave none', () => {
  const { speeds } = createProfiles([buildSample(0, 0), buildSample(100, 10)]);
  expect(speeds).toEqual([{ distanceM: expect.closeTo(100), value: expect.closeTo(10) }]);
});

test('the gap between segments adds no distance', () => {
  const { speeds } = createProfiles([
    buildSample(0, 0),
    buildSample(100, 10),
    buildSample(5000, 600, { segment: 1 }),
    buildSample(5100, 610, { segment: 1 }),
  ]);
  expect(speeds.at(-1).distanceM).toBeCloseTo(200);
});

test('a track without altitudes has no elevation profile', () => {
  expect(createProfiles([buildSample(0, 0), buildSample(100, 10)]).elevations).toEqual([]);
});

test('a track without movement has no profiles', () => {
  expect(createProfiles([buildSample(0, 0, { altitudeM: 600 })])).toEqual({
    speeds: [],
    elevations: [],
  });
});
