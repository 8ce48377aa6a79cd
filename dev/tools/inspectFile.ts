import { recognizeFiles } from '@/services/dataImporter/recognizeFiles';
import { inspectBackup } from './inspect/inspectBackup';
import { inspectFuelLog } from './inspect/inspectFuelLog';
import { inspectGpx } from './inspect/inspectGpx';
import { createNodeFiles } from './nodeFiles';

const INSPECTORS = { backup: inspectBackup, gpx: inspectGpx, fuelLog: inspectFuelLog };

/** Prints one JSON line for each file: what import reads from it, or the message that refuses it. */
async function printInspections(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run -s inspect:file -- FILE...');
    process.exitCode = 2;
  }
  const files = createNodeFiles();
  for (const filePath of filePaths) {
    try {
      const file = await files.resolveUri(filePath);
      const inspect = INSPECTORS[await recognizeFiles(files, [file])];
      console.log(JSON.stringify({ filePath, ...(await inspect(files, file)) }));
    } catch (error) {
      console.log(JSON.stringify({ filePath, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
}

void printInspections(process.argv.slice(2));
