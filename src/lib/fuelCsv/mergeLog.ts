import { findFuelIntervals, getAverageConsumption } from '@/lib/fuel/consumption';
import { compareFillUps, type FillUp } from '@/lib/fuel/fillUp';
import type { FuelEntry } from '@/lib/models';
import { findConsistentFillUps, findImplausibleIntervals } from './outliers';
import { describeCell, type FillUpRow, type SkippedRow } from './parseRow';
import { createStoredPredicate, findContradictedFillUps, getFillUpKey } from './storedFillUps';
import type { VehicleLog } from './vehicleLogs';

/** What importing a log does to a vehicle's stored entries. */
export interface LogMerge {
  /** Oldest first. */
  newFillUps: FillUp[];
  /** Rows that are stored already, or that repeat another row. */
  duplicateCount: number;
  skippedRows: SkippedRow[];
  /** New or stored fill-ups that are marked as following a missed one, for their consumption. */
  implausibleFillUps: FillUp[];
  /** The stored entries among `implausibleFillUps`. */
  entriesToMark: FuelEntry[];
  /** Of the stored and the new entries together. */
  avgConsumptionLPer100Km: number | null;
}

export function mergeLog(log: VehicleLog, storedEntries: readonly FuelEntry[]): LogMerge {
  const uniqueRows = [...new Map(log.rows.map((row) => [getFillUpKey(row.fillUp), row])).values()];
  uniqueRows.sort((first, second) => compareFillUps(first.fillUp, second.fillUp));
  const fillUps = uniqueRows.map((row) => row.fillUp);
  const storedFillUps = new Set(fillUps.filter(createStoredPredicate(storedEntries)));
  const consistentFillUps = findConsistentFillUps(fillUps);
  const contradictedFillUps = findContradictedFillUps(fillUps, storedEntries);

  /** Returns the end of a sentence about the reading, or null if it is in order. */
  function getOrderFault(fillUp: FillUp): string | null {
    if (storedFillUps.has(fillUp)) return null;
    if (!consistentFillUps.has(fillUp)) return 'runs backwards or jumps, given the rows around it';
    return contradictedFillUps.has(fillUp) ? 'runs backwards, given this vehicle’s fill-ups' : null;
  }

  const keptRows: FillUpRow[] = [];
  const skippedRows = [...log.skippedRows];
  for (const row of uniqueRows) {
    const fault = getOrderFault(row.fillUp);
    if (fault) {
      const reason = describeCell('odometer', row.odometerText, fault);
      skippedRows.push({ rowNumber: row.rowNumber, date: row.fillUp.date, reason });
    } else {
      keptRows.push(row);
    }
  }

  const rowsAfterGaps = findRowsAfterGaps(keptRows, skippedRows);
  const addedFillUps = keptRows
    .filter((row) => !storedFillUps.has(row.fillUp))
    .map((row) => (rowsAfterGaps.has(row) ? markMissed(row.fillUp) : row.fillUp));

  const allFillUps = [...storedEntries, ...addedFillUps].sort(compareFillUps);
  const implausibleFillUps = findImplausibleFillUps(allFillUps, new Set(addedFillUps));
  const markIfImplausible = (fillUp: FillUp): FillUp =>
    implausibleFillUps.has(fillUp) ? markMissed(fillUp) : fillUp;

  return {
    newFillUps: addedFillUps.map(markIfImplausible),
    duplicateCount: log.rows.length - uniqueRows.length + keptRows.length - addedFillUps.length,
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    implausibleFillUps: [...implausibleFillUps],
    entriesToMark: storedEntries.filter((entry) => implausibleFillUps.has(entry)),
    avgConsumptionLPer100Km: getAverageConsumption(
      findFuelIntervals(allFillUps.map(markIfImplausible)),
    ),
  };
}

function markMissed(fillUp: FillUp): FillUp {
  return { ...fillUp, hasMissedPreviousEntry: true };
}

/**
 * Returns the kept row that follows each skipped one: its interval lacks the skipped fuel. A skipped
 * row's date may be the faulty value, so its neighbours in the file locate it where they can.
 */
function findRowsAfterGaps(
  keptRows: readonly FillUpRow[],
  skippedRows: readonly SkippedRow[],
): Set<FillUpRow> {
  const keptRowNumbers = keptRows
    .map((row) => row.rowNumber)
    .sort((first, second) => first - second);
  const indexesByRowNumber = new Map(keptRows.map((row, index) => [row.rowNumber, index]));
  const rowsAfterGaps = new Set<FillUpRow>();

  for (const { rowNumber, date } of skippedRows) {
    const position = keptRowNumbers.findIndex((keptRowNumber) => keptRowNumber > rowNumber);
    const indexAbove = indexesByRowNumber.get(keptRowNumbers[position - 1]) ?? NaN;
    const indexBelow = indexesByRowNumber.get(keptRowNumbers[position]) ?? NaN;
    const index =
      Math.abs(indexAbove - indexBelow) === 1
        ? Math.max(indexAbove, indexBelow)
        : keptRows.findIndex((row) => date !== null && row.fillUp.date > date);
    if (index > 0) rowsAfterGaps.add(keptRows[index]);
  }
  return rowsAfterGaps;
}

/** Returns the fill-ups that close an implausible interval and are new, or follow a new one. */
function findImplausibleFillUps(
  allFillUps: readonly FillUp[],
  addedFillUps: ReadonlySet<FillUp>,
): Set<FillUp> {
  const closingFillUps = new Set(
    findImplausibleIntervals(findFuelIntervals(allFillUps)).map(({ closingEntry }) => closingEntry),
  );
  return new Set(
    allFillUps.filter(
      (fillUp, index) =>
        closingFillUps.has(fillUp) &&
        (addedFillUps.has(fillUp) || addedFillUps.has(allFillUps[index - 1])),
    ),
  );
}
