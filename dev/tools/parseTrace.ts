import Papa from 'papaparse';
import type { Fix } from '@/lib/models';

/** Assumed for a row without accuracy: a phone under open sky. */
const DEFAULT_ACCURACY_M = 5;

/** Epoch seconds stay below this until 2286; epoch milliseconds passed it in April 1970. */
const MAX_EPOCH_SECONDS = 1e10;
/** Epoch seconds passed this in 2001; a smaller value is elapsed time in milliseconds. */
const MIN_EPOCH_SECONDS = 1e9;

/** Ignores letter case, spaces and punctuation. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function parseRow(row: Record<string, string | undefined>, rowNumber: number): Fix {
  function readOptional(column: string): number | null {
    const text = row[normalizeColumnName(column)]?.trim();
    if (!text) return null;
    const value = Number(text.replace(',', '.'));
    if (!Number.isFinite(value)) throw new Error(`Row ${rowNumber}: ${column} is not a number`);
    return value;
  }

  function readRequired(column: string): number {
    const value = readOptional(column);
    if (value === null) throw new Error(`Row ${rowNumber}: ${column} is missing`);
    return value;
  }

  return {
    timestampMs: Math.round(readRequired('timestampMs')),
    lat: readRequired('lat'),
    lon: readRequired('lon'),
    speedMps: readOptional('speedMps'),
    accuracyM: readOptional('accuracyM') ?? DEFAULT_ACCURACY_M,
    altitudeM: readOptional('altitudeM'),
    headingDeg: null,
  };
}

/** Reads `timestampMs,lat,lon,speedMps,accuracyM,altitudeM` rows, skipping lines above the header. */
export function parseTrace(csvText: string): Fix[] {
  const lines = csvText.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => normalizeColumnName(line).includes('timestampms'));
  if (headerIndex === -1) throw new Error('The trace has no timestampMs column');

  const { data: rows } = Papa.parse<Record<string, string>>(lines.slice(headerIndex).join('\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: normalizeColumnName,
  });
  if (rows.length === 0) throw new Error('The trace has no rows');

  const fixes = rows.map((row, index) => parseRow(row, index + 1));
  const { timestampMs } = fixes[0];
  if (timestampMs >= MIN_EPOCH_SECONDS && timestampMs < MAX_EPOCH_SECONDS) {
    throw new Error(`Row 1: timestampMs ${timestampMs} is in seconds, not milliseconds`);
  }
  return fixes;
}
