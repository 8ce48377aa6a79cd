import type { Unit } from '@/lib/format/units';
import type { CalendarDate, FuelEntry } from '@/lib/models';
import { isAboveTotal, roundReading } from '@/lib/vehicles/odometerReading';

export interface OdometerContext {
  /** All entries of the vehicle. */
  entries: readonly FuelEntry[];
  /** Null for a new entry. */
  editedEntry: FuelEntry | null;
  totalOdometerM: number;
  /** Readings are compared as the rider sees them: rounded to this unit. */
  distanceUnit: Unit;
}

export type ReadingCheck =
  | { kind: 'valid'; odometerM: number }
  | { kind: 'belowEarlier' | 'aboveLater'; neighbour: FuelEntry }
  | { kind: 'aboveTotal' };

/** Checks `readingM` for an entry on `date`. A valid result has the value to store. */
export function checkReading(
  readingM: number,
  date: CalendarDate,
  context: OdometerContext,
): ReadingCheck {
  const { editedEntry, totalOdometerM, distanceUnit } = context;
  const isUnchanged = readingM === editedEntry?.odometerM;
  if (isUnchanged && date === editedEntry.date) return { kind: 'valid', odometerM: readingM };

  const round = (distanceM: number): number => roundReading(distanceM, distanceUnit);
  const reading = round(readingM);
  const { earlier, later } = findNeighbours(date, context);
  if (earlier && reading < round(earlier.odometerM)) {
    return { kind: 'belowEarlier', neighbour: earlier };
  }
  if (later && reading > round(later.odometerM)) return { kind: 'aboveLater', neighbour: later };

  // A deleted ride can leave the total below a stored reading, which stays valid.
  const isStoredReading = editedEntry !== null && reading === round(editedEntry.odometerM);
  if (!isStoredReading && isAboveTotal(readingM, totalOdometerM, distanceUnit)) {
    return { kind: 'aboveTotal' };
  }

  // A reading that shows as a neighbour's is that reading; its rounding must not change the order.
  const equalNeighbour = [earlier, later].find(
    (entry) => entry && round(entry.odometerM) === reading,
  );
  return { kind: 'valid', odometerM: equalNeighbour?.odometerM ?? readingM };
}

/**
 * Returns the highest reading before the entry and the lowest after it. On its own day, a new entry
 * comes last and an edited one keeps its position; one that moves there can take any position.
 */
function findNeighbours(
  date: CalendarDate,
  { entries, editedEntry }: OdometerContext,
): { earlier?: FuelEntry; later?: FuelEntry } {
  function compareToEntry(other: FuelEntry): number {
    if (other.date !== date) return other.date < date ? -1 : 1;
    if (!editedEntry) return -1;
    return editedEntry.date === date ? other.odometerM - editedEntry.odometerM : 0;
  }

  const others = entries
    .filter((entry) => entry.id !== editedEntry?.id)
    .sort((first, second) => first.odometerM - second.odometerM);
  return {
    earlier: others.findLast((other) => compareToEntry(other) < 0),
    later: others.find((other) => compareToEntry(other) > 0),
  };
}
