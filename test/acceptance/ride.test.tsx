import { onlineManager } from '@tanstack/react-query';
import { buildVehicle } from '../builders/records';
import { hold, openTab, press, renderApp, screen } from '../renderApp';

const vehicles = [buildVehicle()];

test('acceptance check 1: fresh install', async () => {
  await renderApp();

  await openTab('Ride');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await press('Add vehicle');
  expect(screen.getByLabelText('Starting odometer')).toBeOnTheScreen();
});

describe('without a network', () => {
  // React Query follows its own online state, and by default pauses all queries while offline.
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => onlineManager.setOnline(true));

  test('acceptance check 3: airplane mode', async () => {
    const { ride } = await renderApp({ vehicles });
    await press('Start');

    await ride(10, 101);

    expect(screen.getByLabelText('Speed: 36 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Moving time: 1:(39|40|41)$/)).toBeOnTheScreen();
    await hold('Hold to stop');
    await press('Save');
    expect(await screen.findByRole('button', { name: /ride, 1\.0 km/ })).toBeOnTheScreen();
  });
});

test('acceptance check 4: auto-pause', async () => {
  const { ride } = await renderApp({ vehicles });
  const getMovingTime = () => screen.getByLabelText(/^Moving time/).props['aria-label'];
  await press('Start');
  await ride(10, 20);

  await ride(0, 6);
  expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
  const frozenTime = getMovingTime();
  await ride(0, 20);
  expect(screen.getByLabelText(frozenTime)).toBeOnTheScreen();

  await ride(5, 3);
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('acceptance check 5: ride stats', async () => {
  const { ride } = await renderApp({ vehicles });
  await press('Start');
  await ride(10_000 / 1200, 1201);
  await hold('Hold to stop');

  await press('Save');

  expect(
    await screen.findByRole('button', { name: /10\.0 km.*20 min · avg 30 ·/ }),
  ).toBeOnTheScreen();
});
