import { MAX_VEHICLE_NAME_LENGTH } from './limits';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns the form in which names are compared: trimmed, composed and in lower case. */
export function normalizeVehicleName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function isVehicleNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.map(normalizeVehicleName).includes(normalizeVehicleName(name));
}

function appendSuffix(name: string, suffix: string): string {
  const prefix = name.trim().slice(0, MAX_VEHICLE_NAME_LENGTH - suffix.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + suffix;
}

/** Returns the first free name of "Name", "Name (2)", "Name (3)"…, within the length limit. */
export function getUniqueVehicleName(name: string, takenNames: readonly string[]): string {
  let candidate = appendSuffix(name, '');
  for (let copyNumber = 2; isVehicleNameTaken(candidate, takenNames); copyNumber++) {
    candidate = appendSuffix(name, ` (${copyNumber})`);
  }
  return candidate;
}
