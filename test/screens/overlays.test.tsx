import { Keyboard } from 'react-native';
import { buildVehicle } from '../builders/records';
import { mockBackButton } from '../fakes/fakeSystemEvents';
import { advanceTime, fill, press, renderApp, screen } from '../renderApp';

const vehicle = buildVehicle();
const vehicleUrl = `/vehicle/${vehicle.id}`;

afterEach(() => jest.restoreAllMocks());

async function openOdometerSheet() {
  await renderApp({ url: vehicleUrl, vehicles: [vehicle] });
  await press('Update odometer');
}

describe('a sheet', () => {
  test('hides the screen under it from screen readers', async () => {
    await openOdometerSheet();
    expect(screen.getByText('Total odometer', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Total odometer')).toBeNull();
  });

  test('exposes the screen again once it is closed', async () => {
    await openOdometerSheet();
    await press('Close');
    expect(screen.getByText('Total odometer')).toBeOnTheScreen();
  });

  test('dismisses the keyboard before its own field takes the focus', async () => {
    const fieldsAtDismissal = [];
    jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
      fieldsAtDismissal.push(screen.queryByLabelText('Dashboard reading'));
    });
    await openOdometerSheet();
    expect(fieldsAtDismissal).toEqual([null]);
  });
});

describe('Back on Android', () => {
  test('closes a sheet and stays on the screen', async () => {
    const pressBack = mockBackButton();
    await openOdometerSheet();
    await pressBack();
    expect(screen.queryByLabelText('Dashboard reading')).toBeNull();
    expect(screen).toHavePathname(vehicleUrl);
  });

  test('leaves the screen once its sheet is closed', async () => {
    const pressBack = mockBackButton();
    await openOdometerSheet();
    await pressBack();
    await pressBack();
    expect(screen).toHavePathname('/');
  });

  test('asks before an edited form is left', async () => {
    const pressBack = mockBackButton();
    await renderApp({ url: '/vehicle/new', vehicles: [vehicle] });
    await fill('Name', 'Vespa');
    await pressBack();
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cancels a dialog and keeps the form under it', async () => {
    const pressBack = mockBackButton();
    await renderApp({ url: '/vehicle/new', vehicles: [vehicle] });
    await fill('Name', 'Vespa');
    await press('Back');
    await pressBack();
    await advanceTime();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vespa');
  });
});
