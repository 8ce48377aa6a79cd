const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?`;
const OFFSET = String.raw`([+-][01]\d):?([0-5]\d)?`;

/** Checks the ranges, which `Date.parse` does not do in Hermes. */
const DATE_TIME_PATTERN = new RegExp(`^(${DATE})[T ](${TIME}) ?(?:Z|${OFFSET})?$`, 'i');

/** Returns the epoch time of an ISO 8601 `text`, or null. GPX times without an offset are UTC. */
export function parseGpxTime(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const timestampMs = Date.parse(`${match[1]}T${match[2]}${match[3] ?? '+00'}:${match[4] ?? '00'}`);
  return Number.isNaN(timestampMs) ? null : timestampMs;
}
