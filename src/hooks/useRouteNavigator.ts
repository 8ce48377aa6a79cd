import { useEffect, useState } from 'react';
import type { Route } from '@/lib/models';
import {
  createRouteNavigator,
  type RouteNavigator,
} from '@/services/routeNavigator/routeNavigator';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

/** Runs a navigator for as long as the component is mounted. Later arguments are not applied. */
export function useRouteNavigator(route: Route, isReversed: boolean): RouteNavigator {
  const services = useServices();
  const [navigator] = useState(() =>
    createRouteNavigator(services, isReversed ? [...route.points].reverse() : route.points),
  );
  const isVisible = useIsScreenVisible();
  const isDimmingOn = useSetting('dimming');

  useEffect(() => navigator.start(), [navigator]);
  useEffect(() => {
    if (isVisible && isDimmingOn) return navigator.enableDimming();
  }, [navigator, isVisible, isDimmingOn]);

  return navigator;
}
