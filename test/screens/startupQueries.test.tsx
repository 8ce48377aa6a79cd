import { buildRide, buildVehicle } from '../builders/records';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { renderApp, screen } from '../renderApp';

async function countStartupQueries(rideCount) {
  const adapters = createFakeAdapters();
  const getAll = jest.spyOn(await adapters.openSqlDriver(), 'getAll');
  const rides = Array.from({ length: rideCount }, (_, index) => buildRide({ id: `ride-${index}` }));

  await renderApp({ adapters, vehicles: [buildVehicle()], rides, seed: () => getAll.mockClear() });

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  screen.unmount();
  return getAll.mock.calls.length;
}

test('start-up runs as many queries with 5,000 rides as with 10', async () => {
  const expectedCount = await countStartupQueries(10);
  jest.useRealTimers();

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countStartupQueries(5000)).toBe(expectedCount);
});
