import { buildTrace, loseSignalFor, rideFor, shiftEast, standFor } from '@test/builders/traces';
import { createPhone, NO_DETAILS, recordRide, RIDE_ID, startRide } from './recorderHarness';

const HOUR_MS = 3_600_000;
const TRACE = buildTrace([rideFor(60, 10)]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Records the first 30 s of `trace`, then restarts the app `downtimeMs` later. */
async function restartMidRide({ trace = TRACE, downtimeMs = 0, settings = {} } = {}) {
  const { phone } = await startRide(settings);
  await phone.deliverFixes(trace.slice(0, 31));
  jest.clearAllTimers();
  phone.nowMs += downtimeMs;
  return { phone, recorder: phone.launchRecorder() };
}

function failStatements(pattern) {
  return (statement) => {
    if (pattern.test(statement)) throw new Error('database or disk is full');
  };
}

describe('after a restart', () => {
  test('an active ride is interrupted, with its figures', async () => {
    const { recorder } = await restartMidRide();

    await recorder.restore();

    expect(recorder.store.getState()).toMatchObject({
      isInterrupted: true,
      currentRide: { id: RIDE_ID },
      totals: { distanceM: expect.closeTo(300), movingTimeS: 30 },
    });
  });

  test('continuing starts location updates and adds to the ride', async () => {
    const { phone, recorder } = await restartMidRide();

    await recorder.continueRide();
    await phone.deliverFixes(TRACE.slice(31));

    expect(recorder.store.getState()).toMatchObject({
      isInterrupted: false,
      updateMode: 'background',
      totals: { distanceM: expect.closeTo(600) },
    });
  });

  test('location updates wait for the choice between Resume and Finish', async () => {
    const { phone, recorder } = await restartMidRide();
    await phone.adapters.location.stopUpdates();

    await recorder.restartUpdates();

    expect(phone.adapters.location.fixHandler).toBeNull();
  });

  test('continuing a paused ride resumes it', async () => {
    const { phone, recorder } = await startRide();
    await recorder.pause();
    const restartedRecorder = phone.launchRecorder();

    await restartedRecorder.continueRide();

    expect(restartedRecorder.store.getState().rideState).toBe('recording');
  });

  test('a stopped ride waits on Ride summary again', async () => {
    const { phone, recorder } = await startRide();
    await recorder.stop();
    const restartedRecorder = phone.launchRecorder();

    await restartedRecorder.restore();

    expect(restartedRecorder.store.getState()).toMatchObject({
      rideState: 'idle',
      isInterrupted: false,
      currentRide: { id: RIDE_ID },
    });
  });

  test('a new headless runtime for every fix records the same ride as one runtime', async () => {
    const trace = buildTrace([rideFor(20, 10), standFor(10), rideFor(20, 5)], {
      speedSource: 'none',
    });
    const { phone } = await startRide({ autoPause: false });

    await phone.deliverFixes(trace, (fixes) => phone.launchRecorder().handleFixes(fixes));
    await phone.launchRecorder().stop();

    const ride = { ...(await phone.readRide()), points: await phone.readPoints() };
    expect(ride).toEqual(await recordRide(trace, { autoPause: false }));
  });

  test('a location task without a ride is stopped', async () => {
    const phone = await createPhone();
    const recorder = phone.launchRecorder();
    await phone.adapters.location.startUpdates(recorder.handleFixes);

    await recorder.restore();

    expect(phone.adapters.location.fixHandler).toBeNull();
  });

  test('fixes that arrive while the ride cannot be read are recorded once it can', async () => {
    const { phone, recorder } = await restartMidRide();
    phone.beforeStatement = failStatements(/SELECT/);
    await phone.deliverFixes(TRACE.slice(31), recorder.handleFixes);
    await expect(recorder.restore()).rejects.toThrow();

    phone.beforeStatement = () => undefined;
    await recorder.restore();

    expect((await phone.readRide()).distanceM).toBeCloseTo(600);
  });
});

describe.each([true, false])('after 5 h of downtime with autoPause %s', (autoPause) => {
  const trace = buildTrace([rideFor(30, 10), loseSignalFor(5 * 3600, 0), rideFor(30, 10)]);
  const restart = () => restartMidRide({ trace, downtimeMs: 5 * HOUR_MS, settings: { autoPause } });

  test('finishing adds no time', async () => {
    const { phone, recorder } = await restart();
    await recorder.restore();
    await phone.advanceTime(20_000);

    await recorder.stop();

    expect(await phone.readRide()).toMatchObject({ movingTimeS: 30, totalTimeS: 30 });
  });

  test('finishing adds no time although the location task delivered a fix at launch', async () => {
    const { phone, recorder } = await restart();
    await recorder.handleFixes([trace[31]]);

    await recorder.stop();

    expect(await phone.readRide()).toMatchObject({ movingTimeS: 30, totalTimeS: 30 });
  });

  test('finishing 50 km away adds no distance', async () => {
    const { phone, recorder } = await restart();
    await recorder.handleFixes([shiftEast(trace[31], 50_000)]);

    await recorder.stop();

    expect((await phone.readRide()).distanceM).toBeCloseTo(300);
  });

  test('a fix that was held at the restart does not end the downtime', async () => {
    const { phone, recorder } = await restartMidRide({
      trace: trace.with(29, shiftEast(trace[29], 80)),
      downtimeMs: 600_000,
      settings: { autoPause },
    });
    await recorder.continueRide();

    await recorder.stop();

    expect((await phone.readRide()).totalTimeS).toBe(30);
  });

  test('continuing adds only the time ridden afterwards', async () => {
    const { phone, recorder } = await restart();
    await recorder.continueRide();
    await phone.deliverFixes(trace.slice(31));

    await recorder.stop();

    expect(await phone.readRide()).toMatchObject({ movingTimeS: 60, totalTimeS: 60 });
  });
});

test.each([true, false])(
  'a ride that went on while the app was down keeps that line and its time, with autoPause %s',
  async (autoPause) => {
    const trace = buildTrace([
      rideFor(20, 10),
      standFor(10),
      loseSignalFor(600, 10),
      rideFor(9, 10),
    ]);
    const settings = { autoPause };
    const { phone, recorder } = await restartMidRide({ trace, downtimeMs: 600_000, settings });
    await recorder.continueRide();
    await phone.deliverFixes(trace.slice(31));

    await recorder.stop();

    expect(await phone.readRide()).toMatchObject({
      distanceM: expect.closeTo(6290),
      movingTimeS: autoPause ? 629 : 639,
    });
  },
);

describe('while the disk is full', () => {
  async function fillDiskMidRide() {
    const { phone, recorder } = await startRide();
    await phone.deliverFixes(TRACE.slice(0, 31));
    phone.beforeStatement = failStatements(/COMMIT/);
    await phone.deliverFixes(TRACE.slice(31));
    return { phone, recorder };
  }

  test('the figures go on and the failure is reported', async () => {
    const { recorder } = await fillDiskMidRide();

    expect(recorder.store.getState()).toMatchObject({
      hasWriteFailure: true,
      totals: { distanceM: expect.closeTo(600) },
    });
  });

  test('the points are written once there is space, even if no fix follows', async () => {
    const { phone, recorder } = await fillDiskMidRide();

    phone.beforeStatement = () => undefined;
    await phone.advanceTime(2000);

    expect(await phone.readPoints()).toHaveLength(TRACE.length);
    expect(recorder.store.getState().hasWriteFailure).toBe(false);
  });

  test('Save rejects, and stores the whole ride at the next attempt', async () => {
    const { phone, recorder } = await fillDiskMidRide();
    await recorder.stop();
    await expect(recorder.save(NO_DETAILS)).rejects.toThrow('full');

    phone.beforeStatement = () => undefined;
    await recorder.save(NO_DETAILS);

    expect((await phone.readRide()).distanceM).toBeCloseTo(600);
    expect(recorder.store.getState().currentRide).toBeNull();
  });

  test('Discard deletes a ride whose Stop was never written', async () => {
    const { phone, recorder } = await fillDiskMidRide();
    await recorder.stop();

    phone.beforeStatement = failStatements(/INSERT/);
    await recorder.discard();

    expect(await phone.readRide()).toBeNull();
  });
});
