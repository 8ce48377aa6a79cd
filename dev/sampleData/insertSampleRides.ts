import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { SqlDriver } from '@/adapters/types';
import { insertRide } from '@/db/rideRepository';
import { insertTrackPoints } from '@/db/trackPointRepository';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import type { Fix, Ride } from '@/lib/models';
import { measureLine } from '@/lib/navigation/measuredLine';
import { replayFixes } from '@/lib/recording/replayFixes';
import { MS_PER_SECOND, toLocalIsoDateTime } from '@/lib/time';
import { generateCourse } from '../simulation/generateCourse';
import { getCourseFix } from '../simulation/getCourseFix';
import { createRandom } from '../simulation/random';
import type { SampleFleet, SampleVehicle } from './sampleFleets';

const FIXES_PER_RIDE = 300;
/** Rides share this many generated tracks per vehicle. */
const TRACK_COUNT = 9;

/** Returns a track that starts at time 0, with its totals and thumbnail. */
function generateTrack(
  vehicle: SampleVehicle,
  seed: number,
): ReturnType<typeof replayFixes> & { thumbnail: string } {
  const random = createRandom(seed);
  const course = measureLine(generateCourse(seed, vehicle.typicalDistanceM * (0.5 + random())));
  const intervalS = Math.ceil(course.lengthM / vehicle.typicalSpeedMps / FIXES_PER_RIDE);
  const fixes: Fix[] = [];
  let speedFactor = 0.4;
  for (let distanceM = 0; distanceM < course.lengthM * 0.98;) {
    speedFactor += (1 - speedFactor) * 0.06 + (random() - 0.5) * 0.25;
    const speedMps = vehicle.typicalSpeedMps * Math.max(0.3, speedFactor);
    distanceM += speedMps * intervalS;
    fixes.push(getCourseFix(course, distanceM, speedMps, fixes.length * intervalS * MS_PER_SECOND));
  }
  const track = replayFixes(fixes, { autoPause: true, autoPauseSpeedMps: 1 });
  return { ...track, thumbnail: encodeThumbnail(track.points) };
}

/** Inserts a vehicle's rides, spread over the fleet's history, and returns them oldest first. */
export async function insertSampleRides(
  sql: SqlDriver,
  fleet: SampleFleet,
  vehicle: SampleVehicle & { id: string },
  nowMs: number,
): Promise<Ride[]> {
  const random = createRandom(vehicle.rideCount);
  const tracks = Array.from(
    { length: Math.min(TRACK_COUNT, fleet.trackedRideCount * 3) },
    (_, index) => generateTrack(vehicle, vehicle.rideCount + index),
  );
  const rides: Ride[] = [];
  for (let index = 0; index < vehicle.rideCount; index++) {
    const { points, totals, thumbnail } = tracks[index % tracks.length];
    const { title, note = null } = vehicle.rideTexts[index % vehicle.rideTexts.length];
    const ageFraction = ((index + random()) / vehicle.rideCount) ** 1.3;
    const day = subDays(nowMs, 2 + Math.floor(ageFraction * fleet.historyDays));
    const startedAtMs = setHours(day, 7 + Math.floor(random() * 11)).getTime();
    const ride: Ride = {
      ...totals,
      id: `${vehicle.id}-ride-${index}`,
      vehicleId: vehicle.id,
      title,
      note,
      startedAt: toLocalIsoDateTime(startedAtMs),
      endedAt: toLocalIsoDateTime(startedAtMs + totals.totalTimeS * MS_PER_SECOND),
      routeId: null,
    };
    await insertRide(sql, ride, { isSaved: true, thumbnail });
    if (index < fleet.trackedRideCount) {
      const ridePoints = points.map((point) => ({
        ...point,
        timestampMs: startedAtMs + point.timestampMs,
      }));
      await insertTrackPoints(sql, ride.id, ridePoints);
    }
    rides.unshift(ride);
  }
  return rides;
}
