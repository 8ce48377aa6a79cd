import type { FileAdapter, FileReference } from '@/adapters/types';
import { findFuelIntervals, getAverageConsumption } from '@/lib/fuel/consumption';
import { compareFillUps, type FillUp } from '@/lib/fuel/fillUp';
import { resolveConventions } from '@/lib/fuelCsv/conventions';
import { type ImportPlan, planImport, proposeDestinations } from '@/lib/fuelCsv/importPlan';
import { parseVehicleLogs } from '@/lib/fuelCsv/vehicleLogs';
import { toCalendarDate } from '@/lib/time';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { readFuelLogFile } from '@/services/fuelLogImporter';

interface FuelTotals {
  entryCount: number;
  totalVolumeL: number;
  lastOdometerM: number;
  avgConsumptionLPer100Km: number | null;
}

interface FuelLogReport extends FuelTotals {
  kind: 'fuelLog';
  /** Present for a file with several vehicles. */
  vehicles?: (FuelTotals & { name: string })[];
  /** Present if the preview would list any. */
  skippedRows?: string[];
}

/**
 * Plans the import of `file` into an app without vehicles. Throws an `UnsupportedFileError` if the
 * file is refused, or with the preview's question if only the rider can tell how to read it.
 */
export async function planFuelLogFile(
  files: FileAdapter,
  file: FileReference,
): Promise<ImportPlan[]> {
  const { table, questions, today } = await readFuelLogFile(
    files,
    file,
    toCalendarDate(Date.now()),
  );
  const conventions = resolveConventions(questions, {});
  if (!conventions) {
    const openQuestions = questions.filter(({ candidates }) => candidates.length > 1);
    throw new UnsupportedFileError(openQuestions.map(({ prompt }) => prompt).join(' '));
  }
  const logs = parseVehicleLogs(table, conventions, today);
  return planImport(logs, proposeDestinations(logs, []), []).filter((plan) => plan !== null);
}

export async function inspectFuelLog(
  files: FileAdapter,
  file: FileReference,
): Promise<FuelLogReport> {
  const plans = await planFuelLogFile(files, file);
  const vehicles = plans.map((plan) => ({ name: plan.vehicle.name, ...getFuelTotals([plan]) }));
  const skippedRows = plans.flatMap((plan) =>
    plan.skippedRows.map(({ rowNumber, reason }) => `Row ${rowNumber}: ${reason}`),
  );
  return {
    kind: 'fuelLog',
    ...getFuelTotals(plans),
    ...(vehicles.length > 1 && { vehicles }),
    ...(skippedRows.length > 0 && { skippedRows }),
  };
}

export function listNewFillUps(plans: readonly ImportPlan[]): FillUp[] {
  return plans.flatMap((plan) => plan.newFillUps).sort(compareFillUps);
}

export function getFuelTotals(plans: readonly ImportPlan[]): FuelTotals {
  const fillUps = listNewFillUps(plans);
  const totalVolumeL = fillUps.reduce((total, fillUp) => total + fillUp.volumeL, 0);
  const average = getAverageConsumption(
    plans.flatMap((plan) => findFuelIntervals(plan.newFillUps)),
  );
  return {
    entryCount: fillUps.length,
    totalVolumeL: Number(totalVolumeL.toFixed(3)),
    lastOdometerM: Math.round(fillUps[fillUps.length - 1].odometerM),
    avgConsumptionLPer100Km: average === null ? null : Number(average.toFixed(3)),
  };
}
