import { subDays } from 'date-fns/subDays';
import type { SqlDriver } from '@/adapters/types';
import { insertFuelEntry } from '@/db/fuelEntryRepository';
import { insertMaintenanceTask } from '@/db/maintenanceRepository';
import { insertRoute } from '@/db/routeRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import { getLineLengthM } from '@/lib/geo/distance';
import type { Ride } from '@/lib/models';
import { toCalendarDate } from '@/lib/time';
import { generateCourse } from '../simulation/generateCourse';
import { createRandom } from '../simulation/random';
import { insertSampleRides } from './insertSampleRides';
import { SAMPLE_FLEETS, type SampleFleet, type SampleVehicle } from './sampleFleets';

export type SampleDataKind = keyof typeof SAMPLE_FLEETS;

const ROUTE_LENGTH_M = 12_000;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Fills up after each ride that leaves the tank less than half full; every fifth time partly. */
async function insertFillUps(sql: SqlDriver, vehicle: SampleVehicle, rides: Ride[]): Promise<void> {
  const random = createRandom(rides.length);
  let odometerM = vehicle.startOdometerM;
  let usedL = 0;
  let entryCount = 0;
  for (const ride of rides) {
    odometerM += ride.distanceM;
    usedL += (ride.distanceM / 100_000) * vehicle.litresPer100Km * (0.85 + random() * 0.3);
    if (vehicle.tankCapacityL === null || usedL < vehicle.tankCapacityL / 2) continue;
    const fullTank = ++entryCount % 5 !== 0;
    const volumeL = roundToHundredths(
      Math.min(vehicle.tankCapacityL, fullTank ? usedL : usedL / 2),
    );
    usedL = fullTank ? 0 : usedL - volumeL;
    await insertFuelEntry(sql, {
      id: `${ride.id}-fill-up`,
      vehicleId: ride.vehicleId,
      date: toCalendarDate(Date.parse(ride.startedAt)),
      volumeL,
      cost: roundToHundredths(volumeL * vehicle.pricePerLitre),
      odometerM: Math.floor(odometerM / 1000) * 1000,
      fullTank,
      hasMissedPreviousEntry: false,
      note: null,
    });
  }
}

async function insertSampleVehicle(
  sql: SqlDriver,
  fleet: SampleFleet,
  vehicle: SampleVehicle & { id: string },
  nowMs: number,
): Promise<void> {
  const { id, name, type, motorised, startOdometerM, tankCapacityL } = vehicle;
  const createdAt = subDays(nowMs, fleet.historyDays + 3).toISOString();
  await insertVehicle(sql, {
    id,
    name,
    type,
    motorised,
    startOdometerM,
    odometerReadAt: null,
    tankCapacityL,
    archived: false,
    createdAt,
  });

  const rides = await insertSampleRides(sql, fleet, vehicle, nowMs);
  await insertFillUps(sql, vehicle, rides);

  const odometerM = rides.reduce((sumM, ride) => sumM + ride.distanceM, startOdometerM);
  for (const [index, task] of vehicle.tasks.entries()) {
    await insertMaintenanceTask(sql, {
      id: `${id}-task-${index}`,
      vehicleId: id,
      name: task.name,
      intervalM: task.intervalM,
      intervalMonths: 12,
      baselineDate: toCalendarDate(subDays(nowMs, 60).getTime()),
      baselineOdometerM: Math.round((odometerM - task.intervalM * task.usedFraction) / 1000) * 1000,
    });
  }
}

/** Ids are fixed: `vehicle-0`, `vehicle-0-ride-0` (its newest ride), `vehicle-0-task-0`, `route-0`. */
export async function insertSampleData(
  sql: SqlDriver,
  kind: SampleDataKind,
  nowMs: number,
): Promise<void> {
  const fleet: SampleFleet = SAMPLE_FLEETS[kind];
  for (const [index, vehicle] of fleet.vehicles.entries()) {
    await insertSampleVehicle(sql, fleet, { ...vehicle, id: `vehicle-${index}` }, nowMs);
  }
  for (const [index, name] of fleet.routeNames.entries()) {
    const points = generateCourse(index + 1, ROUTE_LENGTH_M * (1 + index * 5));
    const importedAt = subDays(nowMs, index).toISOString();
    await insertRoute(sql, {
      id: `route-${index}`,
      name,
      points,
      lengthM: getLineLengthM(points),
      importedAt,
    });
  }
}
