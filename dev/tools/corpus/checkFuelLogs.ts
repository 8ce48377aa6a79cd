import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getFuelTotals, listNewFillUps, planFuelLogFile } from '../inspect/inspectFuelLog';
import { createNodeFiles } from '../nodeFiles';
import type { CorpusCheck } from './corpusCheck';

/** A total derived from unit prices is rounded to the cent at each fill-up. */
const COST_TOLERANCE_PER_ENTRY = 0.005;

type Figures = Record<string, string | number | null>;

/** Compares what the import reads from each log in `corpusDirectory`/fuel with expected.json. */
export async function checkFuelLogs(corpusDirectory: string): Promise<CorpusCheck[]> {
  const directory = path.join(corpusDirectory, 'fuel');
  const expectedByFileName: Record<string, Figures> = JSON.parse(
    await readFile(path.join(directory, 'expected.json'), 'utf8'),
  );
  return Promise.all(
    Object.entries(expectedByFileName).map(async ([fileName, expected]) => {
      const name = `fuel/${fileName}`;
      try {
        return {
          name,
          ...compareFigures(await readFigures(path.join(directory, fileName)), expected),
        };
      } catch (error) {
        return { name, isPassed: false, detail: String(error) };
      }
    }),
  );
}

async function readFigures(filePath: string): Promise<Figures> {
  const files = createNodeFiles();
  const plans = await planFuelLogFile(files, await files.resolveUri(filePath));
  const fillUps = listNewFillUps(plans);
  const { entryCount, totalVolumeL, lastOdometerM } = getFuelTotals(plans);
  return {
    entryCount,
    totalVolumeL,
    lastOdometerM,
    firstDate: fillUps[0].date,
    lastDate: fillUps[fillUps.length - 1].date,
    totalCost: fillUps.reduce((total, fillUp) => total + (fillUp.cost ?? 0), 0),
    partialCount: fillUps.filter((fillUp) => !fillUp.fullTank).length,
    missedCount: fillUps.filter((fillUp) => fillUp.hasMissedPreviousEntry).length,
  };
}

function compareFigures(actual: Figures, expected: Figures): Omit<CorpusCheck, 'name'> {
  const costTolerance = COST_TOLERANCE_PER_ENTRY * Number(actual.entryCount);
  const differences = Object.keys(actual)
    .filter((key) => expected[key] !== null)
    .filter((key) =>
      key === 'totalCost'
        ? Math.abs(Number(actual[key]) - Number(expected[key])) > costTolerance
        : actual[key] !== expected[key],
    )
    .map((key) => `${key} is ${actual[key]}, expected ${expected[key]}`);
  return {
    isPassed: differences.length === 0,
    detail: differences.join('; ') || `${actual.entryCount} fill-ups, ${actual.totalVolumeL} L`,
  };
}
