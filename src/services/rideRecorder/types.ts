import type { StoreApi } from 'zustand/vanilla';
import type { FixHandler, LocationUpdateMode } from '@/adapters/types';
import type { Fix, Ride, RideState, RideTotals } from '@/lib/models';

export interface RecorderState {
  rideState: RideState;
  /**
   * The unsaved ride, from Start until Save or Discard. With `rideState` idle, it waits on Ride
   * summary. The object keeps its identity from fix to fix.
   */
  currentRide: Pick<Ride, 'id' | 'vehicleId' | 'routeId'> | null;
  /** The ride was restored after a restart, and the rider has yet to choose Resume or Finish. */
  isInterrupted: boolean;
  totals: RideTotals;
  speedMps: number;
  /** The newest fix that passed the filters, during pauses too. Navigation follows it. */
  latestFix: Fix | null;
  /** `searching` until the first usable fix; `lost` after 10 s without one. */
  signal: 'searching' | 'available' | 'lost';
  /** Null while location updates are not running. */
  updateMode: LocationUpdateMode | null;
  /** The last write failed; its fixes are held in memory and retried. */
  hasWriteFailure: boolean;
}

/** Commands are serialised; one that does not apply in the current state does nothing. */
export interface RideRecorder {
  store: StoreApi<RecorderState>;
  /** Loads the settings and any unsaved ride, and stops a location task without one. Idempotent. */
  restore(): Promise<void>;
  handleFixes: FixHandler;
  start(vehicleId: string, routeId?: string): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Continues an interrupted ride, and resumes it if it was paused. */
  continueRide(): Promise<void>;
  /** Starts location updates again, such as after access was restored. An interrupted ride waits. */
  restartUpdates(): Promise<void>;
  setRoute(routeId: string | null): Promise<void>;
  /** Ends the active or interrupted ride, which then waits on Ride summary. */
  stop(): Promise<void>;
  save(details: Pick<Ride, 'title' | 'note'>): Promise<void>;
  discard(): Promise<void>;
}
