import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  FixHandler,
  LocationAccess,
  LocationAdapter,
  LocationUpdateMode,
} from '@/adapters/types';
import type { Fix, Route } from '@/lib/models';
import { measureLine } from '@/lib/navigation/measuredLine';
import { MS_PER_SECOND } from '@/lib/time';
import { generateCourse } from './generateCourse';
import { type Course, moveRider, type SimulatedRider } from './moveRider';

export interface Simulation extends SimulatedRider {
  hasSignal: boolean;
  /** Simulated seconds per real second; 0 leaves time to `advance`. */
  timeScale: number;
  access: LocationAccess;
  updateMode: LocationUpdateMode;
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
  /** The route that `courseDistanceM` is measured along; null for the built-in loop. */
  routeId: string | null;
}

export interface SimulatedGps {
  /** Survives a reload, so that the rider and the clock carry on from where they were. */
  store: StoreApi<Simulation>;
  location: LocationAdapter;
  getNowMs(): number;
  /**
   * Moves the rider to the start of `route`, unless on it already. Null selects the loop. Fixes
   * wait until `route` resolves, so none of them lies on the previous course.
   */
  setRoute(route: Promise<Route | null>): void;
  /** Skips ahead, and resolves once the fixes of those seconds are stored. */
  advance(durationS: number): Promise<void>;
}

const COURSE_START = { courseDistanceM: 0, detourDistanceM: 0, isLeavingCourse: false };

const INITIAL_SIMULATION: Simulation = {
  speedMps: 15,
  hasSignal: true,
  timeScale: 1,
  access: 'granted',
  updateMode: 'background',
  clockOffsetMs: 0,
  ...COURSE_START,
  routeId: null,
};

const COURSE_LENGTH_M = 12_000;
const TICK_INTERVAL_MS = 100;

export function createSimulatedGps(): SimulatedGps {
  const loop = { line: measureLine(generateCourse(1, COURSE_LENGTH_M)), isLoop: true };
  let course: Course = loop;
  let courseChange = Promise.resolve();
  const store = createStore(
    persist(() => INITIAL_SIMULATION, {
      name: 'waywiser-dev.simulation',
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  let handleFixes: FixHandler | null = null;
  let lastFixAtMs = 0;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function getNowMs(): number {
    return Date.now() + store.getState().clockOffsetMs;
  }

  /** Moves the clock on by `skippedMs`, and delivers one fix for each second that has passed. */
  async function deliverFixes(skippedMs: number): Promise<void> {
    await courseChange;
    store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + skippedMs }));
    let simulation = store.getState();
    const fixes: Fix[] = [];
    while (handleFixes && lastFixAtMs + MS_PER_SECOND <= getNowMs()) {
      lastFixAtMs += MS_PER_SECOND;
      const { position, fix } = moveRider(course, simulation, lastFixAtMs);
      simulation = { ...simulation, ...position };
      fixes.push(fix);
    }
    store.setState(simulation);
    const { hasSignal, access } = simulation;
    if (fixes.length > 0 && hasSignal && access === 'granted') await handleFixes?.(fixes);
  }

  function changeCourse(route: Route | null): void {
    course = route ? { line: measureLine(route.points), isLoop: false } : loop;
    const routeId = route?.id ?? null;
    if (routeId !== store.getState().routeId) store.setState({ ...COURSE_START, routeId });
  }

  function tick(): void {
    const { timeScale } = store.getState();
    if (timeScale > 0) void deliverFixes((timeScale - 1) * TICK_INTERVAL_MS);
  }

  async function grantAccess(): Promise<void> {
    store.setState({ access: 'granted' });
  }

  return {
    store,
    getNowMs,
    setRoute(route) {
      courseChange = route.then(changeCourse);
    },
    advance: (durationS) => deliverFixes(durationS * MS_PER_SECOND),
    location: {
      getAccess: async () => store.getState().access,
      requestAccess: () => grantAccess().then(() => 'granted'),
      openSettings: grantAccess,
      async startUpdates(handler) {
        if (!handleFixes) {
          lastFixAtMs = getNowMs();
          tickTimer = setInterval(tick, TICK_INTERVAL_MS);
        }
        handleFixes = handler;
        return store.getState().updateMode;
      },
      async stopUpdates() {
        clearInterval(tickTimer);
        handleFixes = null;
      },
    },
  };
}
