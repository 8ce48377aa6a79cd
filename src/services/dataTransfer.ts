import type { FileAdapter, SqlDriver } from '@/adapters/types';
import { getUnsavedRide } from '@/db/rideRepository';
import { yieldToEventLoop } from './yieldToEventLoop';

/** What export and import share: preconditions, progress and cancellation. */

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export class RideInProgressError extends Error {
  override name = 'RideInProgressError';
}

export class InsufficientSpaceError extends Error {
  override name = 'InsufficientSpaceError';

  constructor(readonly missingBytes: number) {
    super(`Free space is ${missingBytes} bytes short`);
  }
}

/** Work goes on this long between yields; with one step more, a block stays well under 100 ms. */
const YIELD_INTERVAL_MS = 25;

/** Call between steps of work: it reports progress, lets React draw, and throws once cancelled. */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createCheckpoint({ signal, onProgress }: TransferOptions): Checkpoint {
  let lastYieldAtMs = performance.now();
  return async (fraction) => {
    onProgress?.(fraction);
    if (performance.now() - lastYieldAtMs >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldAtMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The transfer was cancelled');
  };
}

/**
 * A transfer is one database operation, which would hold up a ride's writes. For the same reason no
 * ride starts during one: Start waits in the database's queue.
 */
export async function assertNoRideInProgress(sql: SqlDriver): Promise<void> {
  if (await getUnsavedRide(sql)) throw new RideInProgressError('An unsaved ride exists');
}

export async function assertFreeSpace(files: FileAdapter, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await files.getFreeSpaceBytes());
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
