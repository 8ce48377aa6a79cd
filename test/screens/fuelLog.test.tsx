import { act } from 'expo-router/testing-library';
import { buildFuelEntry, buildFuelLog } from '@test/builders/fuel';
import { addFillUp, renderFuelLog } from '@test/fuelScreens';
import { advanceTime, fill, openTab, press, renderApp, screen } from '@test/renderApp';

/** 5.0 and 4.0 L/100 km; the last tank is filled at 1,800 km on 24 January 2026. */
const ENTRIES = buildFuelLog([
  { odometerKm: 1000, cost: 20 },
  { odometerKm: 1300, volumeL: 15, cost: 30 },
  { odometerKm: 1800, volumeL: 20, cost: 34 },
]);

function getRowLabels() {
  const rows = screen.getAllByRole('button', { name: /^\d+ \w+ \d{4},/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

async function rideWithoutStopping({ services, ride }, distanceM) {
  await act(() => services.rideRecorder.start('vehicle-1'));
  await ride(50, distanceM / 50 + 1);
}

describe('the Fuel log tab', () => {
  it('says when no fill-up is logged', async () => {
    await renderFuelLog();
    expect(screen.getByText('No fill-ups logged')).toBeOnTheScreen();
  });

  it('lists the newest entry first, with its consumption or the reason that it has none', async () => {
    const entries = buildFuelLog([
      { odometerKm: 1000 },
      { odometerKm: 1100, volumeL: 5, fullTank: false, note: 'Last pump before the pass' },
      { odometerKm: 1300, volumeL: 10, cost: 17.5 },
      { odometerKm: 1900, hasMissedPreviousEntry: true },
    ]);
    await renderFuelLog({ entries });
    expect(getRowLabels()).toEqual([
      '31 Jan 2026, 1,900 km, 15.0 L, After a gap',
      '24 Jan 2026, 1,300 km, 10.0 L, €17.50, 5.0 L/100 km',
      '17 Jan 2026, 1,100 km, 5.0 L, Partial, Last pump before the pass',
      '10 Jan 2026, 1,000 km, 15.0 L, Full tank',
    ]);
  });

  it.each([
    'Average: 4.4 L/100 km',
    'Range left: ~255 km',
    'Cost per km: €0.08',
    'Last 2 tanks, oldest first: 5.0; 4.0 L/100 km',
  ])('shows "%s" above the list', async (label) => {
    await renderFuelLog({ entries: ENTRIES, vehicle: { tankCapacityL: 20 } });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('lowers the range during a ride', async () => {
    const app = await renderFuelLog({ entries: ENTRIES, vehicle: { tankCapacityL: 20 } });
    await rideWithoutStopping(app, 5000);
    expect(screen.getByLabelText('Range left: ~250 km')).toBeOnTheScreen();
  });

  it('shows no figure over zero distance', async () => {
    await renderFuelLog({ entries: buildFuelLog([{ odometerKm: 1000 }, { odometerKm: 1000 }]) });
    expect(screen.queryByText(/L\/100 km/)).toBeNull();
  });

  it('is hidden while the vehicle is not motorised, and keeps its entries', async () => {
    await renderFuelLog({ entries: ENTRIES });
    async function toggleMotorised() {
      await press('Edit vehicle');
      await press(/^Motorised/, 'switch');
      await press('Save');
    }

    await toggleMotorised();
    expect(screen.queryByRole('tab', { name: 'Fuel log' })).toBeNull();

    await toggleMotorised();
    await openTab('Fuel log');
    expect(getRowLabels()).toHaveLength(3);
  });

  it('shares the log as CSV', async () => {
    const { adapters } = await renderFuelLog({ entries: ENTRIES });
    await press('Export CSV');
    expect(adapters.files.sharedFiles).toEqual([
      {
        name: 'Ténéré 700 fuel log.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('Ténéré 700,2026-01-24,1800,20,34,yes,no,'),
      },
    ]);
  });
});

describe('adding a fill-up', () => {
  it('stores every field', async () => {
    const { listEntries } = await renderFuelLog();
    await press('Add fill-up');
    await press(/^Date:/);
    await fill('Chosen date', '2027-01-09');
    await fill('Volume', '15,65');
    await fill('Cost', '28.10');
    await fill('Note', 'Motorway prices');
    await press(/^Full tank/, 'switch');
    await press(/^Missed a fill-up/, 'switch');
    await press('Save');

    expect(await listEntries()).toMatchObject([
      {
        date: '2027-01-09',
        volumeL: 15.65,
        cost: 28.1,
        odometerM: 2_000_000,
        fullTank: false,
        hasMissedPreviousEntry: true,
        note: 'Motorway prices',
      },
    ]);
  });

  it('prefills the odometer with the total, a running ride included', async () => {
    const app = await renderFuelLog();
    await rideWithoutStopping(app, 3000);
    await press('Add fill-up');
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('2003');
  });

  it('prefills the current total when the form was opened before the odometer changed', async () => {
    await renderFuelLog();
    await press('Add fill-up');
    await press('Back');
    await press('Edit vehicle');
    await fill('Starting odometer', '2500');
    await press('Save');

    await press('Add fill-up');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('2500');
  });

  it('blocks a reading above the total until one tap has updated the odometer', async () => {
    const { listEntries } = await renderFuelLog();
    await addFillUp({ Volume: '15', Odometer: '2350' });
    expect(await listEntries()).toEqual([]);

    await press('Update odometer to 2,350 km');
    expect(screen.queryByText(/above this vehicle/)).toBeNull();

    await press('Save');
    expect(await listEntries()).toMatchObject([{ odometerM: 2_350_000 }]);
  });

  it('withdraws an odometer error when an earlier date makes the reading valid', async () => {
    await renderFuelLog({ entries: ENTRIES });
    await addFillUp({ Volume: '5', Odometer: '1500' });
    expect(screen.getByText(/^Must be at least 1,800 km/)).toBeOnTheScreen();

    await press(/^Date:/);
    await fill('Chosen date', '2026-01-20');

    expect(screen.queryByText(/^Must be/)).toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await renderFuelLog();
    await press('Add fill-up');
    await fill('Volume', '15');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the form and reports a failed write', async () => {
    const { adapters } = await renderFuelLog();
    jest.spyOn(await adapters.openSqlDriver(), 'run').mockRejectedValue(new Error('disk full'));
    await addFillUp({ Volume: '15' });
    await advanceTime();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('15');
  });
});

describe('editing a fill-up', () => {
  it('updates the figures', async () => {
    await renderFuelLog({ entries: ENTRIES });
    await press(/^24 Jan 2026/);
    await press(/^Missed a fill-up/, 'switch');
    await press('Save');
    expect(screen.getByLabelText('Average: 5.0 L/100 km')).toBeOnTheScreen();
  });

  it('changes no stored value when it is untouched, even above the total', async () => {
    const entry = buildFuelEntry({ odometerM: 2_345_678.9, volumeL: 12.34567, cost: 22.555 });
    const settings = { units: 'imperial', volumeUnit: 'ukGallon' };
    const { listEntries } = await renderFuelLog({ entries: [entry], settings });
    await press(/^10 Jan 2026/);
    await press('Save');
    expect(screen.getByText('Fill-up saved')).toBeOnTheScreen();
    expect(await listEntries()).toEqual([entry]);
  });

  it('deletes the entry after a confirmation', async () => {
    await renderFuelLog({ entries: ENTRIES });
    await press(/^24 Jan 2026/);
    await press('Delete fill-up');
    await press('Delete');
    expect(getRowLabels()).toHaveLength(2);
  });

  it('says when the entry does not exist', async () => {
    await renderApp({ url: '/fuel/deleted-entry' });
    expect(screen.getByText('Fill-up not found')).toBeOnTheScreen();
  });
});
