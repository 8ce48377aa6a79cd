import type { NumberFormatter } from '@/lib/format/numberFormatter';
import { InsufficientSpaceError } from '@/services/dataTransfer';
import { BYTES_PER_MB } from '@/services/textFiles';

/** Tells the rider what to do about a failed export or import. */
export function describeFailure(formatter: NumberFormatter, error: Error): string {
  if (!(error instanceof InsufficientSpaceError)) {
    return 'Your data has not changed. Check your free storage and try again.';
  }
  const missingMb = formatter.formatNumber(Math.ceil(error.missingBytes / BYTES_PER_MB));
  return `There is not enough storage. Free up at least ${missingMb}\u00a0MB and try again.`;
}
