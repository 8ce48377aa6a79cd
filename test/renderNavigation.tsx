import { act, fireEvent } from 'expo-router/testing-library';
import { insertRoute } from '@/db/routeRepository';
import { getLineLengthM } from '@/lib/geo/distance';
import { buildFixesAlong, parsePath } from './builders/navigation';
import { buildVehicle } from './builders/records';
import { createFakeMap } from './fakes/FakeMapRenderer';
import { advanceTime, renderApp, screen } from './renderApp';

/** At 10 m/s, the right turn is passed between the fixes of seconds 99 and 100. */
const ROUTE_PATH = '0,0 0,998 1000,998';

function layOut(testId: string) {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const view = screen.queryByTestId(testId);
  if (view) fireEvent(view, 'layout', { nativeEvent: { layout } });
}

/** Opens a route, by default 2 km with one right turn. `riddenPath` is the way that the rider goes. */
export async function renderNavigation({
  routePath = ROUTE_PATH,
  riddenPath = routePath,
  ...options
} = {}) {
  const points = parsePath(routePath);
  const route = {
    id: 'route-1',
    name: 'Canal path',
    points,
    lengthM: getLineLengthM(points),
    importedAt: '2027-01-09T08:00:00.000Z',
  };
  const map = createFakeMap();
  const app = await renderApp({
    url: '/route/route-1',
    vehicles: [buildVehicle()],
    viewAdapters: { MapRenderer: map.MapRenderer },
    seed: (sql) => insertRoute(sql, route),
    ...options,
  });
  await advanceTime();
  layOut('mapArea');
  layOut('mapView');
  const fixes = buildFixesAlong(parsePath(riddenPath));

  /** Delivers the next fixes of `riddenPath`, one a second at 10 m/s. */
  async function rideOn(durationS: number) {
    for (const fix of fixes.splice(0, durationS)) {
      await advanceTime(1000);
      await act(() => app.adapters.location.emitFixes([{ ...fix, timestampMs: Date.now() }]));
    }
  }

  return { ...app, map, rideOn, deviceState: app.adapters.deviceState };
}

export function touchScreen() {
  const view = screen.getByTestId('navigationView');
  return act(async () => view.props.onStartShouldSetResponderCapture());
}
