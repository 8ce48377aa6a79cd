import { router } from 'expo-router';
import { hasRoute, insertRoute } from '@/db/routeRepository';
import { listTrackPoints } from '@/db/trackPointRepository';
import { createRoute } from '@/lib/gpx/createRoute';
import { normalizeRouteName } from '@/lib/gpx/routeName';
import type { Ride } from '@/lib/models';
import { getRideTitle } from '@/lib/rides/rideTitle';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import { useShowSnackbar } from './useShowSnackbar';

/** Saves a ride's track as a route, unless that route exists, and opens the Route picker. */
export function useSaveRideAsRoute(): Action<Ride> {
  const { adapters, database } = useServices();
  const showSnackbar = useShowSnackbar();
  return useAction(async (ride: Ride) => {
    const points = await database.read((sql) => listTrackPoints(sql, ride.id));
    const route = createRoute(normalizeRouteName(getRideTitle(ride)), points, adapters.getNowMs());
    if (route.lengthM === 0) return showSnackbar('This ride has no track to follow.');

    const isNew = await database.write(async (sql) => {
      if (await hasRoute(sql, route.id)) return false;
      await insertRoute(sql, route);
      return true;
    });
    showSnackbar(isNew ? 'Saved to your routes' : 'Already in your routes');
    router.push('/route');
  });
}
