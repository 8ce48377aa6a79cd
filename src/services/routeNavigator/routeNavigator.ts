import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '@/lib/models';
import { getShownProgressM } from '@/lib/navigation/followCamera';
import { type Guidance, updateGuidance } from '@/lib/navigation/guidance';
import { type PreparedRoute, prepareRoute } from '@/lib/navigation/preparedRoute';
import { updateRider } from '@/lib/navigation/rider';
import { createRouteDrawer, type RouteDrawing } from '@/lib/navigation/routeDrawing';
import type { Services } from '../createServices';
import type { RecorderState } from '../rideRecorder/types';
import { createRecenterCountdown } from './recenterCountdown';
import { createScreenDimmer } from './screenDimmer';
import { createVoicePrompter } from './voicePrompter';

interface NavigatorState {
  /** Null until the first fix. */
  guidance: Guidance | null;
  drawing: RouteDrawing;
  /** The seconds until the camera returns to the rider; null while it follows. */
  recenterCountdownS: number | null;
}

/** Guides along one route. It reads the recorder's fixes and never changes the ride. */
export interface RouteNavigator {
  route: PreparedRoute;
  store: StoreApi<NavigatorState>;
  /** Follows the recorder until the returned function is called. */
  start(): () => void;
  /** Allows dimming until the returned function is called, which restores the brightness. */
  enableDimming(): () => void;
  handleTouch(): void;
  /** Starts the recenter countdown, or restarts it. */
  suspendFollowing(): void;
  recenter(): void;
}

/** The first fix continues the progress of `resumedGuidance`, which must be for the same points. */
export function createRouteNavigator(
  { adapters, settings, rideRecorder }: Omit<Services, 'database'>,
  points: LatLon[],
  resumedGuidance: Guidance | null = null,
): RouteNavigator {
  const route = prepareRoute(points);
  const drawRoute = createRouteDrawer(route.line);
  const store = createStore<NavigatorState>(() => ({
    guidance: null,
    drawing: drawRoute(points[0], 0),
    recenterCountdownS: null,
  }));
  const dimmer = createScreenDimmer(adapters);
  const prompter = createVoicePrompter(adapters.speech, settings);
  const countdown = createRecenterCountdown((recenterCountdownS) =>
    store.setState({ recenterCountdownS }),
  );

  function handleRecorderState({ latestFix, speedMps }: RecorderState): void {
    const shown = store.getState().guidance;
    if (latestFix === null || latestFix.timestampMs === shown?.match.rider.timestampMs) return;

    const previous = shown ?? resumedGuidance;
    const rider = updateRider(previous?.match.rider ?? null, latestFix, speedMps);
    const guidance = updateGuidance(route, previous, rider);
    const drawing = drawRoute(rider.position, getShownProgressM(guidance.match));
    store.setState({ guidance, drawing });
    dimmer.handleGuidance(guidance);
    prompter.handleGuidance(guidance);
  }

  function start(): () => void {
    handleRecorderState(rideRecorder.store.getState());
    const unsubscribeFromRecorder = rideRecorder.store.subscribe(handleRecorderState);
    const unsubscribeFromSettings = settings.store.subscribe(({ isVoiceMuted }) => {
      if (isVoiceMuted) prompter.stop();
    });
    return () => {
      unsubscribeFromRecorder();
      unsubscribeFromSettings();
      countdown.finish();
      prompter.stop();
    };
  }

  return {
    route,
    store,
    start,
    enableDimming: dimmer.enable,
    handleTouch: dimmer.handleTouch,
    suspendFollowing: countdown.restart,
    recenter: countdown.finish,
  };
}
