import { listStoredVehicles } from '@/services/fuelLogImporter';
import { buildFuelLog } from '@test/builders/fuel';
import { buildFuelioCsv, buildFuellyCsv } from '@test/builders/fuelCsv';
import { renderFuelLog } from '@test/fuelScreens';
import { advanceTime, press, renderApp, screen } from '@test/renderApp';

const FUELIO_CSV = buildFuelioCsv([
  '2026-01-24,2600,15,1,27,,0,1',
  '2026-01-17,2300,15,1,27,,0,1',
  '2026-01-10,2000,15,1,27,,0,1',
]);

/** Opens the preview of `csv` from Settings. With `adapters`, the running app restarts first. */
async function previewCsv(csv, adapters = undefined) {
  if (adapters) screen.unmount();
  const app = await renderApp({ url: '/settings', adapters });
  app.adapters.files.pickedFiles = [app.adapters.files.addFile('log.csv', csv)];
  await press(/^Import data/);
  await advanceTime();
  return { ...app, listStored: () => app.services.database.read(listStoredVehicles) };
}

describe('importing a fuel log', () => {
  it('writes nothing before the rider confirms', async () => {
    const { listStored } = await previewCsv(FUELIO_CSV);
    expect(screen.getByLabelText('New: 3')).toBeOnTheScreen();
    expect(await listStored()).toEqual([]);
  });

  it('creates a vehicle of the chosen type', async () => {
    const { listStored } = await previewCsv(FUELIO_CSV);
    await press('Motorcycle', 'radio');
    await press('Import 3 fill-ups');
    expect(screen.getByText('3 fill-ups added.')).toBeOnTheScreen();
    expect(await listStored()).toMatchObject([
      { vehicle: { name: 'Octavia', type: 'motorcycle', tankCapacityL: 50 }, odometerM: 2_600_000 },
    ]);
  });

  it('shows the odometer of a stored vehicle before and after', async () => {
    const { adapters } = await renderFuelLog();
    await previewCsv(FUELIO_CSV, adapters);
    await press('Ténéré 700', 'radio');
    expect(screen.getByLabelText('Odometer before: 2,000 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Odometer after: 2,600 km')).toBeOnTheScreen();
  });

  it("finds nothing new in a vehicle's own export", async () => {
    const entries = buildFuelLog([{ odometerKm: 1000 }, { odometerKm: 1300.4, note: '=1+1' }]);
    const { adapters } = await renderFuelLog({ entries, settings: { units: 'imperial' } });
    await press('Export CSV');

    await previewCsv(adapters.files.sharedFiles[0].text, adapters);

    expect(screen.getByLabelText('Skipped: 2')).toBeOnTheScreen();
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('waits for the unit that the file leaves open', async () => {
    const rows = ['Civic,1000,0,10,3.5,2026-01-10,,0,0'];
    const { listStored } = await previewCsv(
      buildFuellyCsv(rows, { distance: 'miles', volume: 'gallons' }),
    );
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

    await press('UK gallons', 'radio');
    await press('Import 1 fill-up');

    expect((await listStored())[0].entries[0].volumeL).toBeCloseTo(45.4609);
  });

  it('keeps the choices after an import that failed', async () => {
    const { services } = await previewCsv(FUELIO_CSV);
    await press('Motorcycle', 'radio');
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('The disk is full'));
    await press('Import 3 fill-ups');
    expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Motorcycle' })).toBeChecked();
  });

  it('lets the rider leave out one of several vehicles', async () => {
    const rows = ['Golf,1000,0,40,1.5,2026-01-10,,0,0', 'Vespa,4000,0,6,1.5,2026-01-12,,0,0'];
    const { listStored } = await previewCsv(buildFuellyCsv(rows));
    await press('Leave out', 'radio');
    await press('Import 1 fill-up');
    expect(await listStored()).toMatchObject([{ vehicle: { name: 'Golf' } }]);
  });

  it('lists a row whose odometer runs backwards', async () => {
    await previewCsv(FUELIO_CSV.replace('2300', '230'));
    expect(screen.getByText(/^Row 7: The odometer “230” runs backwards/)).toBeOnTheScreen();
  });

  it('names the cause when the file is not a fuel log', async () => {
    await previewCsv('Date,Odometer (km),Full tank\n2026-01-10,1000,yes');
    expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
    expect(screen.getByText(/has no “Volume” column/)).toBeOnTheScreen();
  });
});
