import { buildTrace, rideFor, TRACE_START_MS } from '@test/builders/traces';
import { startRide } from './recorderHarness';

const HOUR_MS = 3_600_000;
const TRACE = buildTrace([rideFor(300, 10)]);

/** Records `TRACE`; each function returns the error of that clock at a second of the ride. */
async function recordWithClockErrors({ getFixErrorMs, getPhoneErrorMs = (_second) => 0 }) {
  const { phone, recorder } = await startRide();
  for (const [second, fix] of TRACE.entries()) {
    phone.nowMs = fix.timestampMs + getPhoneErrorMs(second);
    await recorder.handleFixes([{ ...fix, timestampMs: fix.timestampMs + getFixErrorMs(second) }]);
  }
  await recorder.stop();
  return phone.readRide();
}

test.each([-HOUR_MS, -60_000, 60_000, HOUR_MS])(
  'fix timestamps %d ms off the phone clock cost only the first 5 s',
  async (errorMs) => {
    expect(await recordWithClockErrors({ getFixErrorMs: () => errorMs })).toMatchObject({
      distanceM: expect.closeTo(2950),
      movingTimeS: 295,
      totalTimeS: 300,
    });
  },
);

test('one fix dated a day ahead does not block the fixes that follow', async () => {
  const getFixErrorMs = (second) => (second === 100 ? 24 * HOUR_MS : 0);

  expect(await recordWithClockErrors({ getFixErrorMs })).toMatchObject({
    distanceM: expect.closeTo(3000),
    totalTimeS: 300,
  });
});

describe('a phone clock that is set back by an hour', () => {
  const getPhoneErrorMs = (second) => (second < 100 ? 0 : -HOUR_MS);

  test.each([
    ['follow it', getPhoneErrorMs],
    ['keep satellite time', () => 0],
  ])('loses no distance when fix timestamps %s', async (_, getFixErrorMs) => {
    const ride = await recordWithClockErrors({ getFixErrorMs, getPhoneErrorMs });

    expect(ride.distanceM).toBeCloseTo(3000);
    expect(Math.abs(ride.totalTimeS - 300)).toBeLessThanOrEqual(1);
  });
});

test('a phone clock that is set back and then corrected adds no time', async () => {
  const getErrorMs = (second) => (second >= 100 && second < 200 ? -HOUR_MS : 0);

  const ride = await recordWithClockErrors({
    getFixErrorMs: getErrorMs,
    getPhoneErrorMs: getErrorMs,
  });

  expect(ride).toMatchObject({ distanceM: expect.closeTo(3000), totalTimeS: 300 });
});

test('a cached fix that is delivered every second is not taken for a skewed clock', async () => {
  const getFixErrorMs = (second) => -HOUR_MS - second * 1000;

  expect((await recordWithClockErrors({ getFixErrorMs })).distanceM).toBe(0);
});

test('batches that arrive ten minutes late keep their timestamps', async () => {
  const { phone, recorder } = await startRide();

  for (let index = 0; index < TRACE.length; index += 10) {
    phone.nowMs = TRACE[index].timestampMs + 600_000;
    await recorder.handleFixes(TRACE.slice(index, index + 10));
  }

  expect((await phone.readPoints()).at(-1).timestampMs).toBe(TRACE_START_MS + 300_000);
});
