import type { FuelEntry, Vehicle, VehicleType } from '@/lib/models';
import { getUniqueVehicleName, normalizeVehicleName } from '@/lib/vehicles/vehicleName';
import { type LogMerge, mergeLog } from './mergeLog';
import { createStoredPredicate } from './storedFillUps';
import type { VehicleLog } from './vehicleLogs';

/** A stored vehicle, as the import sees it. */
export interface StoredVehicle {
  vehicle: Vehicle;
  /** Includes a ride that is not yet saved. */
  odometerM: number;
  entries: FuelEntry[];
}

export type Destination =
  { kind: 'existing'; vehicleId: string } | { kind: 'new'; type: VehicleType } | { kind: 'none' };

export const NEW_VEHICLE_DESTINATION: Destination = { kind: 'new', type: 'car' };

export interface ImportPlan extends LogMerge {
  /** A vehicle without an id is created by the import. */
  vehicle: Vehicle | Pick<Vehicle, 'name' | 'type' | 'tankCapacityL'>;
  odometerBeforeM: number;
  odometerAfterM: number;
}

/**
 * Proposes, for each log, the vehicle that holds one of its fill-ups already, or else a motorised
 * one of the same name, or else a new one. No vehicle is proposed twice.
 */
export function proposeDestinations(
  logs: readonly VehicleLog[],
  storedVehicles: readonly StoredVehicle[],
): Destination[] {
  let freeVehicles = storedVehicles;
  return logs.map(({ rows, vehicleName }) => {
    const nameKey = normalizeVehicleName(getUniqueVehicleName(vehicleName, []));
    const fillUps = rows.map((row) => row.fillUp);
    const match =
      freeVehicles.find(({ entries }) => fillUps.some(createStoredPredicate(entries))) ??
      freeVehicles.find(
        ({ vehicle }) => isSelectable(vehicle) && normalizeVehicleName(vehicle.name) === nameKey,
      );
    freeVehicles = freeVehicles.filter((stored) => stored !== match);
    return match ? { kind: 'existing', vehicleId: match.vehicle.id } : NEW_VEHICLE_DESTINATION;
  });
}

export function isSelectable(vehicle: Vehicle): boolean {
  return vehicle.motorised && !vehicle.archived;
}

/** Returns the plan of each log, or null for one that the rider leaves out. */
export function planImport(
  logs: readonly VehicleLog[],
  destinations: readonly Destination[],
  storedVehicles: readonly StoredVehicle[],
): (ImportPlan | null)[] {
  const takenNames = storedVehicles.flatMap(({ vehicle }) =>
    vehicle.archived ? [] : vehicle.name,
  );

  return logs.map((log, index) => {
    const destination = destinations[index];
    if (destination.kind === 'none') return null;
    if (destination.kind === 'new') {
      const name = getUniqueVehicleName(log.vehicleName, takenNames);
      takenNames.push(name);
      const vehicle = { name, type: destination.type, tankCapacityL: log.tankCapacityL };
      return planLog(log, vehicle, 0, []);
    }
    const stored = storedVehicles.find(({ vehicle }) => vehicle.id === destination.vehicleId);
    return stored ? planLog(log, stored.vehicle, stored.odometerM, stored.entries) : null;
  });
}

/** Readings are absolute, so they raise the odometer to the highest one and never add to it. */
function planLog(
  log: VehicleLog,
  vehicle: ImportPlan['vehicle'],
  odometerBeforeM: number,
  storedEntries: readonly FuelEntry[],
): ImportPlan {
  const merge = mergeLog(log, storedEntries);
  const odometerAfterM = Math.max(odometerBeforeM, merge.newFillUps.at(-1)?.odometerM ?? 0);
  return { ...merge, vehicle, odometerBeforeM, odometerAfterM };
}
