import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Route } from '@/lib/models';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';
import {
  createRouteNavigator,
  type RouteNavigator,
} from '@/services/routeNavigator/routeNavigator';
import {
  getSuspendedNavigation,
  suspendNavigation,
} from '@/services/routeNavigator/suspendedNavigation';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

/**
 * Runs a navigator while the screen is focused. Without `requestedDirection`, the current ride's
 * route resumes in its direction and any other runs forward. Later arguments are not applied.
 */
export function useRouteNavigator(
  route: Route,
  requestedDirection?: RouteDirection,
): RouteNavigator {
  const services = useServices();
  const recorderStore = services.rideRecorder.store;
  const [{ navigator, direction }] = useState(() => {
    const suspended = getSuspendedNavigation(recorderStore.getState().currentRide, route.id);
    const direction = requestedDirection ?? suspended?.direction ?? 'forward';
    const points = direction === 'reverse' ? [...route.points].reverse() : route.points;
    const resumedGuidance = suspended?.direction === direction ? suspended.guidance : null;
    return { direction, navigator: createRouteNavigator(services, points, resumedGuidance) };
  });
  const isFocused = useIsFocused();
  const isVisible = useIsScreenVisible();
  const isDimmingOn = useSetting('dimming');

  useEffect(() => {
    if (!isFocused) return;
    const stopNavigator = navigator.start();
    return () => {
      stopNavigator();
      const { guidance } = navigator.store.getState();
      suspendNavigation(recorderStore.getState().currentRide, route.id, { direction, guidance });
    };
  }, [navigator, isFocused, recorderStore, route.id, direction]);
  useEffect(() => {
    if (isVisible && isDimmingOn) return navigator.enableDimming();
  }, [navigator, isVisible, isDimmingOn]);

  return navigator;
}
