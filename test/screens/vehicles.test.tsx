import { insertFuelEntry } from '@/db/fuelEntryRepository';
import { insertMaintenanceRecord, insertMaintenanceTask } from '@/db/maintenanceRepository';
import { getVehicle, listVehicles } from '@/db/vehicleRepository';
import { buildFuelLog } from '@test/builders/fuel';
import { buildRecord, buildTask } from '@test/builders/maintenance';
import { buildRide, buildVehicle } from '@test/builders/records';
import { fill, openTab, press, renderApp, screen } from '@test/renderApp';

const vehicles = [buildVehicle()];

async function insertTwoFillUps(sql) {
  for (const entry of buildFuelLog([{ odometerKm: 1000 }, { odometerKm: 1300 }])) {
    await insertFuelEntry(sql, entry);
  }
}

describe('the list', () => {
  test('first launch offers to add a vehicle or restore a backup', async () => {
    await renderApp();
    expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });

  test("a card shows the vehicle's figures", async () => {
    await renderApp({ url: '/vehicles', vehicles, rides: [buildRide()], seed: insertTwoFillUps });
    expect(screen.getByText('12,010 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rides: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('In app: 10.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 5.0 L/100 km')).toBeOnTheScreen();
  });

  test('Add fill-up opens the form for that vehicle', async () => {
    const { router } = await renderApp({ url: '/vehicles', vehicles });
    await press('Add fill-up for Ténéré 700');
    expect(router.getPathnameWithParams()).toBe('/fuel/new?vehicleId=vehicle-1');
  });
});

describe('the form', () => {
  test('choosing Bicycle presets a vehicle without a fuel log', async () => {
    await renderApp({ url: '/vehicles' });
    await press('Add vehicle');
    await fill('Name', 'Commuter');
    await press('Bicycle', 'radio');
    await press('Save');
    expect(screen.getByRole('button', { name: /^Commuter, Bicycle, 0 km/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add fill-up/ })).toBeNull();
  });

  test.each([
    ['/vehicle/new?select=true', 'Golf'],
    ['/vehicle/new', 'Ténéré 700'],
  ])('adding Golf at %s leaves %s selected for riding', async (url, expectedName) => {
    const { services } = await renderApp({
      url,
      vehicles,
      settings: { lastVehicleId: 'vehicle-1' },
    });
    await fill('Name', 'Golf');
    await press('Save');
    const { lastVehicleId } = services.settings.store.getState();
    expect(await services.database.read((sql) => getVehicle(sql, lastVehicleId))).toMatchObject({
      name: expectedName,
    });
  });

  test('a name in use shows an error and stores nothing', async () => {
    const { services } = await renderApp({ url: '/vehicle/new', vehicles });
    await fill('Name', ' ténéré 700');
    await press('Save');
    expect(screen.getByText('You already have a vehicle with this name.')).toBeOnTheScreen();
    expect(await services.database.read(listVehicles)).toHaveLength(1);
  });

  test('saving an untouched form in miles changes no stored value', async () => {
    const vehicle = buildVehicle({ startOdometerM: 12_345_678.9, tankCapacityL: 16 });
    const { router, services } = await renderApp({
      url: '/vehicles',
      vehicles: [vehicle],
      settings: { units: 'imperial', volumeUnit: 'usGallon' },
    });
    await press('Edit Ténéré 700');
    await press('Save');
    expect(router.getPathname()).toBe('/vehicles');
    expect(await services.database.read(listVehicles)).toMatchObject([vehicle]);
  });

  test('leaving with changes asks first', async () => {
    await renderApp({ url: '/vehicle/new', vehicles });
    await fill('Name', 'Golf');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Golf');
  });

  test('fill-ups survive switching Motorised off and on', async () => {
    await renderApp({ url: '/vehicle/vehicle-1', vehicles, seed: insertTwoFillUps });
    async function toggleMotorised() {
      await press('Edit vehicle');
      await press(/^Motorised/, 'switch');
      await press('Save');
    }

    await toggleMotorised();
    expect(screen.queryByRole('tab', { name: 'Fuel log' })).toBeNull();

    await toggleMotorised();
    expect(screen.getByRole('tab', { name: 'Fuel log' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Consumption: 5.0 L/100 km')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function openDeleteDialog() {
    const app = await renderApp({
      url: '/vehicle/vehicle-1',
      vehicles,
      rides: [buildRide()],
      async seed(sql) {
        await insertTwoFillUps(sql);
        await insertMaintenanceTask(sql, buildTask());
        await insertMaintenanceRecord(sql, buildRecord({ id: 'record-1' }));
        await insertMaintenanceRecord(sql, buildRecord({ id: 'record-2' }));
      },
    });
    await press('Edit vehicle');
    await press('Delete vehicle');
    return app;
  }

  test('the dialog names what is deleted too', async () => {
    await openDeleteDialog();
    expect(
      screen.getByText(/^Its 1 ride, 2 fill-ups, 1 reminder and 2 service records will be deleted/),
    ).toBeOnTheScreen();
  });

  test('confirming returns to the list without the vehicle', async () => {
    await openDeleteDialog();
    await press('Also delete its rides');
    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });

  test('cancelling keeps the vehicle', async () => {
    const { services } = await openDeleteDialog();
    await press('Cancel');
    expect(await services.database.read(listVehicles)).toMatchObject([{ rideCount: 1 }]);
  });
});

describe('archiving', () => {
  const archivedVehicle = buildVehicle({ archived: true });

  test('an archived vehicle moves to the Archived section with its history', async () => {
    await renderApp({ url: '/vehicles', vehicles, rides: [buildRide()] });
    await press('Edit Ténéré 700');
    await press('Archive vehicle');
    expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
    expect(screen.getByText('12,010 km · 1 ride')).toBeOnTheScreen();
  });

  test('Restore puts the vehicle back in use', async () => {
    await renderApp({ url: '/vehicles', vehicles: [archivedVehicle] });
    await press(/^Ténéré 700/);
    await press('Restore vehicle');
    await press('Back');
    expect(screen.getByRole('button', { name: 'Edit Ténéré 700' })).toBeOnTheScreen();
  });

  test('Restore asks for a new name when the name is in use', async () => {
    const { services } = await renderApp({
      url: '/vehicle/vehicle-1',
      vehicles: [archivedVehicle, buildVehicle({ id: 'vehicle-2' })],
    });
    await press('Restore vehicle');
    await fill('Name', 'Old Ténéré');
    await press('Rename and restore');
    const [restoredVehicle] = await services.database.read(listVehicles);
    expect(restoredVehicle).toMatchObject({ name: 'Old Ténéré', archived: false });
  });
});

test('a vehicle cannot be archived or deleted during its ride', async () => {
  await renderApp({ vehicles });
  await press('Start');
  await openTab('Vehicles');
  await press('Edit Ténéré 700');
  expect(
    screen.getByText('Finish it before you archive or delete this vehicle.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Archive|Delete) vehicle$/ })).toBeNull();
});
