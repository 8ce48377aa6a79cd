import { createContentId } from '@/lib/contentId';
import type { FillUp } from '@/lib/fuel/fillUp';
import type { FuelEntry } from '@/lib/models';

/** One fill-up, typed into two apps or converted between units, differs by less than these. */
const ODOMETER_TOLERANCE_M = 1000;
const VOLUME_TOLERANCE_L = 0.06;

/** Identifies a fill-up by its content. */
export function getFillUpKey({ date, odometerM, volumeL }: FillUp): string {
  return `${date}_${Math.round(odometerM)}_${volumeL.toFixed(3)}`;
}

/** The id outlives edits to the entry, so a second import still recognises its row. */
export function getImportedEntryId(vehicleId: string, fillUp: FillUp): string {
  return createContentId(`${vehicleId}_${getFillUpKey(fillUp)}`);
}

/** Returns a predicate for the fill-ups that `entries`, all of one vehicle, already hold. */
export function createStoredPredicate(entries: readonly FuelEntry[]): (fillUp: FillUp) => boolean {
  if (entries.length === 0) return () => false;
  const ids = new Set(entries.map(({ id }) => id));
  const entriesByDate = new Map<string, FuelEntry[]>();
  for (const entry of entries) {
    entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry]);
  }

  return (fillUp) =>
    ids.has(getImportedEntryId(entries[0].vehicleId, fillUp)) ||
    (entriesByDate.get(fillUp.date) ?? []).some(
      ({ odometerM, volumeL }) =>
        Math.abs(odometerM - fillUp.odometerM) < ODOMETER_TOLERANCE_M &&
        Math.abs(volumeL - fillUp.volumeL) < VOLUME_TOLERANCE_L,
    );
}

/**
 * Returns the fill-ups whose reading is below that of an earlier stored entry, or above that of a
 * later one. Both lists are in `compareFillUps` order.
 */
export function findContradictedFillUps(
  fillUps: readonly FillUp[],
  entries: readonly FuelEntry[],
): Set<FillUp> {
  const contradictedFillUps = new Set<FillUp>();
  let sameDayIndex = 0;
  let laterIndex = 0;
  for (const fillUp of fillUps) {
    while (sameDayIndex < entries.length && entries[sameDayIndex].date < fillUp.date)
      sameDayIndex++;
    while (laterIndex < entries.length && entries[laterIndex].date <= fillUp.date) laterIndex++;
    const minM = (entries[sameDayIndex - 1]?.odometerM ?? 0) - ODOMETER_TOLERANCE_M;
    const maxM = (entries[laterIndex]?.odometerM ?? Infinity) + ODOMETER_TOLERANCE_M;
    if (fillUp.odometerM < minM || fillUp.odometerM > maxM) contradictedFillUps.add(fillUp);
  }
  return contradictedFillUps;
}
