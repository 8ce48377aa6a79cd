import { fill, hold, openTab, press, renderApp, screen } from '@test/renderApp';

const RIDE_DURATION_S = 250;

test.each([
  { units: 'metric', symbol: 'km', rideDistanceM: 5000 },
  { units: 'imperial', symbol: 'mi', rideDistanceM: 8047 },
])(
  'acceptance check 2: new vehicle odometer, in $symbol',
  async ({ units, symbol, rideDistanceM }) => {
    const { ride } = await renderApp({ settings: { units } });
    await press('Add vehicle');
    await fill('Name', 'Ténéré 700');
    await fill('Starting odometer', '12,000');
    await press('Save');

    await openTab('Ride');
    await press('Start');
    await ride(rideDistanceM / RIDE_DURATION_S, RIDE_DURATION_S + 1);
    await hold('Hold to stop');
    await press(/^Save/);
    await openTab('Vehicles');

    expect(screen.getByText(`12,005 ${symbol}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`In app: 5.0 ${symbol}`)).toBeOnTheScreen();
  },
);
