import type { UseQueryResult } from '@tanstack/react-query';
import {
  deleteRoute,
  listRouteSummaries,
  renameRoute,
  type RouteSummary,
} from '@/db/routeRepository';
import type { Route } from '@/lib/models';
import { type Action, useAction, useDatabaseAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

export function useRouteSummaries(): UseQueryResult<RouteSummary[]> {
  return useDatabaseQuery(['routeSummaries'], listRouteSummaries);
}

export function useRenameRoute(): Action<Pick<Route, 'id' | 'name'>> {
  return useDatabaseAction((sql, { id, name }) => renameRoute(sql, id, name));
}

/** Deletes a route by id. A running ride that follows it carries on without a route. */
export function useDeleteRoute(): Action<string> {
  const { database, rideRecorder } = useServices();
  return useAction(
    async (routeId: string) => {
      await database.write((sql) => deleteRoute(sql, routeId));
      if (rideRecorder.store.getState().currentRide?.routeId === routeId) {
        await rideRecorder.setRoute(null);
      }
    },
    { successMessage: 'Route deleted', failureMessage: 'The route could not be deleted.' },
  );
}
