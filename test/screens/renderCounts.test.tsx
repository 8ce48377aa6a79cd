import { buildRide, buildVehicle } from '../builders/records';
import { openTab, press, renderApp, screen } from '../renderApp';

/** Starts a ride with every tab mounted. */
async function startRide() {
  const app = await renderApp({ vehicles: [buildVehicle()], rides: [buildRide()] });
  for (const tabName of ['History', 'Vehicles', 'Settings', 'Ride']) await openTab(tabName);
  await press('Start');
  await app.ride(10, 20);
  return app;
}

function getPropsByElement() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));
}

/**
 * Returns the names of the outermost components that render during `action`. A render creates new
 * elements, so such a component keeps its props object while a child of it gets a new one.
 */
async function listRenderedComponents(action) {
  const previousProps = getPropsByElement();
  await action();
  const hasNewProps = (element) => previousProps.get(element) !== element.props;
  const names = screen.UNSAFE_root.findAll(hasNewProps, { deep: false }).map(
    ({ parent }) => parent.type.name,
  );
  return [...new Set(names)].sort();
}

test('a fix renders only the live figures, and no other tab', async () => {
  const { ride } = await startRide();

  const names = await listRenderedComponents(() => ride(12, 1));

  expect(names).toEqual(['LiveFigures', 'LiveSpeed']);
});

test('a minute of fixes adds only the odometer line', async () => {
  const { ride } = await startRide();

  const names = await listRenderedComponents(() => ride(12, 60));

  expect(names).toEqual(['LiveFigures', 'LiveSpeed', 'RideVehicleLine']);
});

test('a minute of fixes runs no query', async () => {
  const { adapters, ride } = await startRide();
  const getAll = jest.spyOn(await adapters.openSqlDriver(), 'getAll');

  await ride(12, 60);

  expect(getAll).not.toHaveBeenCalled();
});
