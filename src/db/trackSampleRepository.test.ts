import { buildRide, buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import { insertRide } from './rideRepository';
import { insertTrackPoints } from './trackPointRepository';
import { listTrackSamples } from './trackSampleRepository';
import { insertVehicle } from './vehicleRepository';

/** Returns the indexes of the samples of a 20-point track whose second segment starts at index 8. */
async function listSampleIndexes(sampleCount, getSeq = (index) => index) {
  const points = Array.from({ length: 20 }, (_, index) => ({
    seq: getSeq(index),
    segment: index < 8 ? 0 : 1,
    timestampMs: index,
    lat: 47,
    lon: 11,
    accuracyM: 4,
    speedMps: null,
    altitudeM: null,
  }));
  const samples = await createDatabase(openInMemorySqlDriver).write(async (sql) => {
    await insertVehicle(sql, buildVehicle());
    await insertRide(sql, buildRide(), { isSaved: true, thumbnail: '' });
    await insertTrackPoints(sql, 'ride-1', points);
    return listTrackSamples(sql, 'ride-1', sampleCount);
  });
  return samples.map((sample) => sample.timestampMs);
}

test('samples are evenly spaced and keep the ends of each segment', async () => {
  expect(await listSampleIndexes(4)).toEqual([0, 5, 7, 8, 10, 15, 19]);
});

test('a short track is returned whole', async () => {
  expect(await listSampleIndexes(100)).toHaveLength(20);
});

test('gaps in seq do not change the samples', async () => {
  expect(await listSampleIndexes(4, (index) => 5 * index + 1)).toEqual(await listSampleIndexes(4));
});
