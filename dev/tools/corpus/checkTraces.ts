import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { RideTotals } from '@/lib/models';
import { replayTraceFile } from '../traceReplay';
import type { CorpusCheck } from './corpusCheck';

const MAX_MEDIAN_DISTANCE_ERROR_PERCENT = 0.45;
const MAX_MEDIAN_MOVING_TIME_ERROR_PERCENT = 0.7;

/** Catches a rule that fails on one trace. Traces and references have errors of their own. */
const MAX_TRACE_ERROR_PERCENT = 15;

const MAX_PARKED_DISTANCE_M = 20;
const MAX_PARKED_MOVING_TIME_S = 10;

const referenceSchema = z.object({
  referenceDistanceM: z.number(),
  referenceMovingTimeS: z.number().optional(),
  referenceMaxSpeedMps: z.number().optional(),
});

type Reference = z.infer<typeof referenceSchema>;

/** Signed errors in percent; null where the reference lacks the figure. */
type TraceErrors = Record<'distance' | 'moving time' | 'maximum speed', number | null>;

function getErrorPercent(actual: number, expected: number | undefined): number | null {
  return expected ? (actual / expected - 1) * 100 : null;
}

function getTraceErrors(totals: RideTotals, reference: Reference): TraceErrors {
  return {
    distance: getErrorPercent(totals.distanceM, reference.referenceDistanceM),
    'moving time': getErrorPercent(totals.movingTimeS, reference.referenceMovingTimeS),
    'maximum speed': getErrorPercent(totals.maxSpeedMps, reference.referenceMaxSpeedMps),
  };
}

function checkParkedTrace(name: string, { distanceM, movingTimeS }: RideTotals): CorpusCheck {
  return {
    name,
    isPassed: distanceM < MAX_PARKED_DISTANCE_M && movingTimeS < MAX_PARKED_MOVING_TIME_S,
    detail: `parked, ${distanceM.toFixed(1)} m and ${movingTimeS.toFixed(0)} s added`,
  };
}

function checkRiddenTrace(name: string, errors: TraceErrors): CorpusCheck {
  const knownErrors = Object.entries(errors).flatMap(([figure, percent]) =>
    percent === null ? [] : [{ figure, percent }],
  );
  return {
    name,
    isPassed: knownErrors.every(({ percent }) => Math.abs(percent) <= MAX_TRACE_ERROR_PERCENT),
    detail: knownErrors.map(({ figure, percent }) => `${figure} ${percent.toFixed(2)}%`).join(', '),
  };
}

function checkMedianError(
  allErrors: TraceErrors[],
  figure: keyof TraceErrors,
  limitPercent: number,
): CorpusCheck {
  const percents = allErrors
    .flatMap((errors) => errors[figure] ?? [])
    .map(Math.abs)
    .sort((first, second) => first - second);
  const middleIndex = (percents.length - 1) / 2;
  const median = (percents[Math.floor(middleIndex)] + percents[Math.ceil(middleIndex)]) / 2;
  return {
    name: `traces: median absolute error in ${figure}`,
    isPassed: median <= limitPercent,
    detail: `${median.toFixed(2)}% over ${percents.length} traces, limit ${limitPercent}%`,
  };
}

/** Replays each trace that `traces/expected.json` lists, and compares it with its reference. */
export async function checkTraces(corpusDirectory: string): Promise<CorpusCheck[]> {
  const traceDirectory = join(corpusDirectory, 'traces');
  const references = z
    .record(z.string(), referenceSchema)
    .parse(JSON.parse(readFileSync(join(traceDirectory, 'expected.json'), 'utf8')));
  const checks: CorpusCheck[] = [];
  const allErrors: TraceErrors[] = [];

  for (const [fileName, reference] of Object.entries(references)) {
    const name = `traces/${fileName}`;
    const totals = await replayTraceFile(join(traceDirectory, fileName));
    if (reference.referenceDistanceM === 0) {
      checks.push(checkParkedTrace(name, totals));
    } else {
      const errors = getTraceErrors(totals, reference);
      allErrors.push(errors);
      checks.push(checkRiddenTrace(name, errors));
    }
  }
  return [
    ...checks,
    checkMedianError(allErrors, 'distance', MAX_MEDIAN_DISTANCE_ERROR_PERCENT),
    checkMedianError(allErrors, 'moving time', MAX_MEDIAN_MOVING_TIME_ERROR_PERCENT),
  ];
}
