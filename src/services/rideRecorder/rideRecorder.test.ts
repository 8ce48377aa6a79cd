import { listVehicles } from '@/db/vehicleRepository';
import { decodeThumbnail } from '@/lib/geo/thumbnail';
import { toLocalIsoDateTime } from '@/lib/time';
import { buildTrace, rideFor, standFor, TRACE_START_MS } from '@test/builders/traces';
import { createPhone, NO_DETAILS, startRide, VEHICLE_ID } from '@test/recording/recorderHarness';

const TRACE = buildTrace([rideFor(60, 10)]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('starting', () => {
  test('a double tap starts one ride', async () => {
    const phone = await createPhone();
    const recorder = phone.launchRecorder();

    await Promise.all([recorder.start(VEHICLE_ID), recorder.start(VEHICLE_ID)]);

    expect(await phone.sql.getAll('SELECT id FROM rides')).toHaveLength(1);
  });

  test('an unknown vehicle leaves no ride and no location task', async () => {
    const phone = await createPhone();
    const recorder = phone.launchRecorder();

    await expect(recorder.start('deleted-vehicle')).rejects.toThrow();

    expect(recorder.store.getState().currentRide).toBeNull();
    expect(phone.adapters.location.fixHandler).toBeNull();
  });

  test('refused location updates keep the ride and can be restarted', async () => {
    const phone = await createPhone();
    const recorder = phone.launchRecorder();
    jest.spyOn(phone.adapters.location, 'startUpdates').mockRejectedValueOnce(new Error('off'));

    await recorder.start(VEHICLE_ID);
    expect(recorder.store.getState()).toMatchObject({ rideState: 'recording', updateMode: null });

    await recorder.restartUpdates();
    expect(recorder.store.getState().updateMode).toBe('background');
  });
});

describe('recording', () => {
  test('overlapping deliveries store each point once', async () => {
    const { phone, recorder } = await startRide();
    phone.nowMs = TRACE.at(-1).timestampMs;

    await Promise.all([TRACE.slice(0, 40), TRACE.slice(20), TRACE].map(recorder.handleFixes));

    expect(await phone.readPoints()).toHaveLength(TRACE.length);
  });

  test('currentRide keeps its identity from fix to fix', async () => {
    const { phone, recorder } = await startRide();
    const { currentRide } = recorder.store.getState();

    await phone.deliverFixes(TRACE);

    expect(recorder.store.getState().currentRide).toBe(currentRide);
  });

  test('latestFix follows the rider during a pause', async () => {
    const { phone, recorder } = await startRide();
    await recorder.pause();

    await phone.deliverFixes(TRACE);

    expect(recorder.store.getState().latestFix).toEqual(TRACE.at(-1));
  });

  test('the signal is lost after 10 s without a fix, and the ride state stays', async () => {
    const { phone, recorder } = await startRide();
    await phone.deliverFixes(TRACE);

    await phone.advanceTime(9000);
    expect(recorder.store.getState().signal).toBe('available');

    await phone.advanceTime(1000);
    expect(recorder.store.getState()).toMatchObject({
      signal: 'lost',
      speedMps: 0,
      rideState: 'recording',
      totals: { movingTimeS: 60 },
    });
  });

  test('inaccurate fixes leave the signal searching', async () => {
    const { phone, recorder } = await startRide();

    await phone.deliverFixes(TRACE.map((fix) => ({ ...fix, accuracyM: 31 })));

    expect(recorder.store.getState().signal).toBe('searching');
  });

  test('with auto-pause off the clock runs without fixes', async () => {
    const { phone, recorder } = await startRide({ autoPause: false });
    await phone.deliverFixes(TRACE);

    await phone.advanceTime(30_000);

    expect(recorder.store.getState().totals.movingTimeS).toBe(90);
  });

  test('with auto-pause off the time from the last fix to Stop counts without a timer', async () => {
    const { phone, recorder } = await startRide({ autoPause: false });
    await phone.deliverFixes(TRACE);
    phone.nowMs += 120_000;

    await recorder.stop();

    expect((await phone.readRide()).movingTimeS).toBe(180);
  });
});

describe('finishing', () => {
  async function stopRide() {
    const { phone, recorder } = await startRide();
    await phone.deliverFixes(buildTrace([rideFor(60, 10), standFor(20)]));
    await recorder.stop();
    return { phone, recorder };
  }

  test('Stop stores the totals and the local end time', async () => {
    const { phone } = await stopRide();

    expect(await phone.readRide()).toMatchObject({
      endedAt: toLocalIsoDateTime(TRACE_START_MS + 80_000),
      movingTimeS: 60,
      totalTimeS: 80,
      avgSpeedMps: expect.closeTo(10),
    });
  });

  test('Stop stores a thumbnail', async () => {
    const { phone } = await stopRide();

    const [{ thumbnail }] = await phone.sql.getAll('SELECT thumbnail FROM rides');

    expect(decodeThumbnail(thumbnail)).toHaveLength(2);
  });

  test('Stop ends the location task and the timer', async () => {
    const { phone } = await stopRide();

    expect(phone.adapters.location.fixHandler).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a location task that failed to stop is stopped by its next delivery', async () => {
    const { phone, recorder } = await startRide();
    jest.spyOn(phone.adapters.location, 'stopUpdates').mockRejectedValueOnce(new Error('busy'));
    await recorder.stop();

    await phone.deliverFixes(TRACE);

    expect(phone.adapters.location.fixHandler).toBeNull();
  });

  test('the odometer counts the ride only once it is saved', async () => {
    const { phone, recorder } = await stopRide();
    expect((await listVehicles(phone.sql))[0].appDistanceM).toBe(0);

    await recorder.save(NO_DETAILS);

    expect((await listVehicles(phone.sql))[0].appDistanceM).toBeCloseTo(600);
  });

  test('Save stores the title and the note', async () => {
    const { phone, recorder } = await stopRide();

    await recorder.save({ title: 'Sally Gap', note: 'Wet' });

    expect(await phone.readRide()).toMatchObject({ title: 'Sally Gap', note: 'Wet' });
  });

  test('Discard deletes the ride and its points', async () => {
    const { phone, recorder } = await stopRide();

    await recorder.discard();

    expect(await phone.readRide()).toBeNull();
    expect(await phone.sql.getAll('SELECT seq FROM trackPoints')).toEqual([]);
  });

  test('Discard does nothing to a running ride', async () => {
    const { phone, recorder } = await startRide();

    await recorder.discard();

    expect(await phone.readRide()).not.toBeNull();
  });
});
