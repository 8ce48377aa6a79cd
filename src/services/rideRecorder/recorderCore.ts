import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceAdapters } from '@/adapters/types';
import type { Database } from '@/db/database';
import type { Recording } from '@/lib/recording/recording';
import type { RecordingEvent } from '@/lib/recording/reduceRecording';
import type { SerialQueue } from '@/lib/serialQueue';
import type { SettingsStore } from '../settingsStore';
import { getLiveState, IDLE_STATE } from './recorderState';
import { createRideSession, type RideSession } from './rideSession';
import type { RecorderState } from './types';

/** Without fixes, a tick follows after this long, which a 1 Hz signal never allows. */
const FIRST_TICK_DELAY_MS = 2000;
const TICK_INTERVAL_MS = 1000;

export interface RecorderDependencies {
  adapters: Pick<DeviceAdapters, 'location' | 'getNowMs' | 'createId'>;
  database: Database;
  settings: SettingsStore;
}

/** Keeps the ride in memory, the database and the store in step. Call it only from the queue. */
export interface RecorderCore {
  store: StoreApi<RecorderState>;
  /** Returns null unless a ride is being recorded or is paused. */
  getActiveRecording(): Recording | null;
  /** Takes over a ride that is in the database. */
  openRide(rideId: string, recording: Recording): void;
  closeRide(): void;
  /** Applies, commits and publishes `event`. A failed write sets `hasWriteFailure`. */
  dispatch(event: RecordingEvent, changes?: Partial<RecorderState>): Promise<void>;
  /** Rejects if some of the ride still cannot be written. */
  commit(): Promise<void>;
}

export function createRecorderCore(
  { adapters, database, settings }: RecorderDependencies,
  enqueue: SerialQueue,
): RecorderCore {
  const store = createStore<RecorderState>(() => IDLE_STATE);
  let session: RideSession | null = null;
  let fixReceivedAtMs: number | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function getActiveRecording(): Recording | null {
    const recording = session?.getRecording();
    return recording && recording.phase !== 'finished' ? recording : null;
  }

  function applyEvent(event: RecordingEvent): void {
    const previousFix = session?.getRecording().filter.lastFix;
    session?.applyEvent(event, settings.store.getState());
    if (session?.getRecording().filter.lastFix !== previousFix) {
      fixReceivedAtMs = adapters.getNowMs();
    }
  }

  function publish(changes?: Partial<RecorderState>): void {
    if (session === null) return;
    const fixAgeMs = fixReceivedAtMs === null ? null : adapters.getNowMs() - fixReceivedAtMs;
    store.setState({ ...getLiveState(session.getRecording(), fixAgeMs), ...changes });
  }

  async function tryCommit(): Promise<boolean> {
    try {
      await session?.commit();
      return true;
    } catch {
      return false;
    }
  }

  /** Advances the clocks, reports a lost signal and retries a failed write. */
  async function tick(): Promise<void> {
    const { isInterrupted, hasWriteFailure } = store.getState();
    if (!isInterrupted) applyEvent({ type: 'tick', timestampMs: adapters.getNowMs() });
    publish({ hasWriteFailure: hasWriteFailure && !(await tryCommit()) });
    scheduleTick(TICK_INTERVAL_MS);
  }

  function scheduleTick(delayMs: number): void {
    clearTimeout(tickTimer);
    if (getActiveRecording() === null && !store.getState().hasWriteFailure) return;
    tickTimer = setTimeout(() => enqueue(tick), delayMs);
    // Under Node a pending timer would keep the process alive; on the phone it is a plain number.
    Object(tickTimer).unref?.();
  }

  return {
    store,
    getActiveRecording,
    openRide(rideId, recording) {
      session = createRideSession(database, rideId, recording);
      fixReceivedAtMs = null;
      applyEvent({ type: 'restore', timestampMs: adapters.getNowMs() });
      scheduleTick(TICK_INTERVAL_MS);
    },
    closeRide() {
      session = null;
      clearTimeout(tickTimer);
      store.setState(IDLE_STATE);
    },
    async dispatch(event, changes) {
      applyEvent(event);
      // After the write, so that a screen that reacts to the state finds it in the database.
      publish({ ...changes, hasWriteFailure: !(await tryCommit()) });
      scheduleTick(FIRST_TICK_DELAY_MS);
    },
    commit: async () => session?.commit(),
  };
}
