import { replayTraceFile } from './traceReplay';

/** Prints one JSON line for each trace file: the saved ride's totals, or an error. */
async function printRides(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run -s replay:trace -- TRACE.csv...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify({ filePath, ...(await replayTraceFile(filePath)) }));
    } catch (error) {
      console.log(JSON.stringify({ filePath, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
}

void printRides(process.argv.slice(2));
