import { buildTrace, rideFor, standFor } from '@test/builders/traces';
import { createPhone, getTrackLengthM, NO_DETAILS, VEHICLE_ID } from './recorderHarness';

const TRACE = buildTrace([rideFor(4, 10), standFor(6), rideFor(8, 10)]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getRideActions(phone, recorder) {
  const deliveries = TRACE.map((fix) => () => phone.deliverFixes([fix]));
  return [
    () => recorder.start(VEHICLE_ID),
    ...deliveries.slice(0, 15),
    () => recorder.pause(),
    () => recorder.resume(),
    ...deliveries.slice(15),
    () => recorder.stop(),
    () => recorder.save(NO_DETAILS),
  ];
}

async function readStoredRide(phone) {
  const [row] = await phone.sql.getAll('SELECT isSaved FROM rides');
  return { ride: await phone.readRide(), points: await phone.readPoints(), isSaved: row?.isSaved };
}

/** Runs the ride until the process dies at statement `fatalIndex`; returns the last commit. */
async function interruptRide(fatalIndex) {
  const phone = await createPhone();
  let statementCount = 0;
  phone.beforeStatement = () => {
    if (statementCount++ >= fatalIndex) throw new Error('The process has died');
  };

  let committed = await readStoredRide(phone);
  for (const runAction of getRideActions(phone, phone.launchRecorder())) {
    await runAction().catch(() => undefined);
    if (statementCount > fatalIndex) break;
    committed = await readStoredRide(phone);
  }

  // SQLite rolls back the open transaction of a dead process, if there is one.
  await phone.sql.execute('ROLLBACK').catch(() => undefined);
  phone.beforeStatement = () => undefined;
  return { phone, committed, statementCount };
}

test('a ride interrupted at any SQL statement keeps every committed point and its totals', async () => {
  const { statementCount, committed: wholeRide } = await interruptRide(Infinity);
  expect(wholeRide.isSaved).toBe(1);
  expect(statementCount).toBeGreaterThan(100);

  for (let fatalIndex = 0; fatalIndex < statementCount; fatalIndex++) {
    const { phone, committed } = await interruptRide(fatalIndex);
    const recorder = phone.launchRecorder();
    await recorder.restore();

    expect(await readStoredRide(phone)).toEqual(committed);
    expect(recorder.store.getState().totals.distanceM).toBeCloseTo(
      getTrackLengthM(committed.points),
    );

    await recorder.stop();
    await recorder.save(NO_DETAILS);
    const { ride, points, isSaved } = await readStoredRide(phone);
    expect(points).toEqual(committed.points);
    expect(ride?.distanceM).toBe(committed.ride?.distanceM);
    expect(isSaved).toBe(committed.ride ? 1 : undefined);
  }
});
