import { checkFuelLogs } from './corpus/checkFuelLogs';
import { checkRoutes } from './corpus/checkRoutes';
import { checkTraces } from './corpus/checkTraces';

const CHECK_GROUPS = [checkTraces, checkRoutes, checkFuelLogs];

/** Prints every check of a corpus and their count, and sets the exit status. */
async function printChecks(corpusDirectory: string): Promise<void> {
  let passedCount = 0;
  let failedCount = 0;
  for (const runChecks of CHECK_GROUPS) {
    const checks = await runChecks(corpusDirectory).catch((error: Error) => [
      { name: runChecks.name, isPassed: false, detail: error.message },
    ]);
    for (const { name, isPassed, detail } of checks) {
      console.log(`${isPassed ? 'PASS' : 'FAIL'} ${name}: ${detail}`);
      if (isPassed) passedCount++;
      else failedCount++;
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

const [corpusDirectory] = process.argv.slice(2);
if (corpusDirectory) {
  void printChecks(corpusDirectory);
} else {
  console.error('Usage: npm run test:corpus -- DIRECTORY');
  process.exitCode = 2;
}
