import { buildFix, buildTrace, rideFor, shiftEast } from '@test/builders/traces';
import { EMPTY_FIX_FILTER, filterFix, flushFilter } from './filterFix';

const TRACE = buildTrace([rideFor(8, 10)]);

function runFilter(fixes) {
  let filter = EMPTY_FIX_FILTER;
  const results = fixes.map((fix) => {
    const result = filterFix(filter, fix);
    filter = result.filter;
    return result;
  });
  return {
    filter,
    acceptedFixes: results.flatMap((result) => result.acceptedFixes),
    relocationCount: results.filter((result) => result.isRelocation).length,
  };
}

test.each([{ accuracyM: 30.1 }, { accuracyM: -1 }, { lat: 91 }, { lon: NaN }])(
  'drops a fix with %p',
  (overrides) => {
    expect(runFilter([buildFix(overrides)]).acceptedFixes).toEqual([]);
  },
);

test('accepts a fix with an accuracy of exactly 30 m', () => {
  expect(runFilter([buildFix({ accuracyM: 30 })]).acceptedFixes).toHaveLength(1);
});

test.each([-1000, 0, 200])('drops a fix %d ms after the previous one', (intervalMs) => {
  const fix = { ...TRACE[0], timestampMs: TRACE[0].timestampMs + intervalMs };

  expect(runFilter([TRACE[0], fix]).acceptedFixes).toEqual([TRACE[0]]);
});

test.each([-1, 101, NaN])('treats a speed of %d m/s as unknown', (speedMps) => {
  expect(runFilter([buildFix({ speedMps })]).acceptedFixes[0].speedMps).toBeNull();
});

test('keeps a jump that continues along the road', () => {
  const trace = buildTrace([rideFor(3, 10), rideFor(1, 40), rideFor(3, 10)]);

  expect(runFilter(trace).acceptedFixes).toEqual(trace);
});

test('relocates after three consistent fixes beyond the reach of 100 m/s', () => {
  const trace = TRACE.map((fix, index) => (index < 4 ? fix : shiftEast(fix, 5000)));

  expect(runFilter(trace)).toMatchObject({ acceptedFixes: trace, relocationCount: 1 });
});

test('drops any number of scattered fixes beyond the reach of 100 m/s', () => {
  const trace = TRACE.map((fix, index) => (index < 3 ? fix : shiftEast(fix, index * 5000)));

  expect(runFilter(trace).acceptedFixes).toEqual(TRACE.slice(0, 3));
});

test('flushing releases the held fix that is no jump', () => {
  const { filter } = runFilter([...TRACE.slice(0, 3), shiftEast(TRACE[3], 80), TRACE[4]]);

  expect(flushFilter(filter).acceptedFixes).toEqual([TRACE[4]]);
});
