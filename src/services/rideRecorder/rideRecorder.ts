import type { LocationUpdateMode } from '@/adapters/types';
import { updateRide } from '@/db/rideRepository';
import type { Fix } from '@/lib/models';
import { startRecording } from '@/lib/recording/recording';
import type { RecordingEvent } from '@/lib/recording/reduceRecording';
import { createSerialQueue } from '@/lib/serialQueue';
import { createRecorderCore, type RecorderDependencies } from './recorderCore';
import { getRestoredState, IDLE_STATE } from './recorderState';
import {
  deleteUnsavedRide,
  readUnsavedRide,
  writeSavedRide,
  writeStartedRide,
} from './rideStorage';
import type { RideRecorder } from './types';

export function createRideRecorder(dependencies: RecorderDependencies): RideRecorder {
  const { adapters, database, settings } = dependencies;
  const enqueue = createSerialQueue();
  const core = createRecorderCore(dependencies, enqueue);
  const { store } = core;
  let isRestored = false;
  /** Delivered fixes wait here for as long as the ride cannot be read. */
  let queuedFixes: Fix[] = [];

  /** Resolves to null if the system refuses; the ride goes on, and `restartUpdates` tries again. */
  function startUpdates(): Promise<LocationUpdateMode | null> {
    return adapters.location.startUpdates(handleFixes).catch(() => null);
  }

  /** If this fails, the next delivery finds no ride and stops the updates again. */
  function stopUpdates(): Promise<void> {
    return adapters.location.stopUpdates().catch(() => undefined);
  }

  async function restoreOnce(): Promise<void> {
    if (isRestored) return;
    // Unreadable settings must not cost a ride; the defaults apply.
    await settings.load().catch(() => undefined);
    const { ride, recording } = await database.read(readUnsavedRide);
    if (ride && recording) core.openRide(ride.id, recording);
    else await stopUpdates();
    store.setState(ride ? getRestoredState(ride, recording) : IDLE_STATE);
    isRestored = true;
  }

  async function recordQueuedFixes(): Promise<void> {
    await restoreOnce();
    if (queuedFixes.length === 0) return;
    const fixes = queuedFixes;
    queuedFixes = [];
    const timestampMs = adapters.getNowMs();
    if (core.getActiveRecording()) await core.dispatch({ type: 'fixes', fixes, timestampMs });
    else await stopUpdates();
  }

  function handleFixes(fixes: Fix[]): Promise<void> {
    return enqueue(() => {
      for (const fix of fixes) queuedFixes.push(fix);
      return recordQueuedFixes();
    }).catch(() => store.setState({ hasWriteFailure: true }));
  }

  function runCommand(command: () => Promise<void>): Promise<void> {
    return enqueue(() => recordQueuedFixes().then(command));
  }

  async function start(vehicleId: string, routeId: string | null): Promise<void> {
    if (store.getState().currentRide) return;
    const currentRide = { id: adapters.createId(), vehicleId, routeId };
    const recording = startRecording(adapters.getNowMs(), settings.store.getState());
    await database.write((sql) => writeStartedRide(sql, currentRide, recording));
    core.openRide(currentRide.id, recording);
    const updateMode = await startUpdates();
    store.setState({ ...IDLE_STATE, rideState: 'recording', currentRide, updateMode });
  }

  async function continueRide(): Promise<void> {
    if (!store.getState().isInterrupted) return;
    const changes = { isInterrupted: false, updateMode: await startUpdates() };
    await core.dispatch({ type: 'resume', timestampMs: adapters.getNowMs() }, changes);
  }

  async function restartUpdates(): Promise<void> {
    if (core.getActiveRecording() === null || store.getState().isInterrupted) return;
    store.setState({ updateMode: await startUpdates() });
  }

  async function setRoute(routeId: string | null): Promise<void> {
    const { currentRide } = store.getState();
    if (currentRide === null || currentRide.routeId === routeId) return;
    await database.write((sql) => updateRide(sql, currentRide.id, { routeId }));
    store.setState({ currentRide: { ...currentRide, routeId } });
  }

  async function dispatchCommand(type: 'pause' | 'resume'): Promise<void> {
    if (core.getActiveRecording()) await core.dispatch({ type, timestampMs: adapters.getNowMs() });
  }

  async function stop(): Promise<void> {
    if (core.getActiveRecording() === null) return;
    // An interrupted ride ended when it was last recorded, however much later it is finished.
    const event: RecordingEvent = store.getState().isInterrupted
      ? { type: 'finish' }
      : { type: 'stop', timestampMs: adapters.getNowMs() };
    await core.dispatch(event, { isInterrupted: false, updateMode: null });
    await stopUpdates();
  }

  /** Runs `write` on the ride that waits on Ride summary. If it rejects, the ride still waits. */
  async function closeStoppedRide(write: (rideId: string) => Promise<void>): Promise<void> {
    const { currentRide } = store.getState();
    if (currentRide === null || core.getActiveRecording()) return;
    await write(currentRide.id);
    core.closeRide();
  }

  return {
    store,
    handleFixes,
    restore: () => enqueue(recordQueuedFixes),
    start: (vehicleId, routeId) => runCommand(() => start(vehicleId, routeId ?? null)),
    pause: () => runCommand(() => dispatchCommand('pause')),
    resume: () => runCommand(() => dispatchCommand('resume')),
    continueRide: () => runCommand(continueRide),
    restartUpdates: () => runCommand(restartUpdates),
    setRoute: (routeId) => runCommand(() => setRoute(routeId)),
    stop: () => runCommand(stop),
    save: (details) =>
      runCommand(() =>
        closeStoppedRide(async (rideId) => {
          await core.commit();
          await database.write((sql) => writeSavedRide(sql, rideId, details));
        }),
      ),
    discard: () =>
      runCommand(() =>
        closeStoppedRide((rideId) => database.write((sql) => deleteUnsavedRide(sql, rideId))),
      ),
  };
}
