import { AccessibilityInfo } from 'react-native';
import { buildVehicle } from '../builders/records';
import { fill, press, renderApp } from '../renderApp';

const vehicle = buildVehicle();

test('a screen reader announces a field error with its label', async () => {
  await renderApp({ url: '/vehicle/new' });
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Enter a name.');
});

test('a screen reader announces a snackbar', async () => {
  await renderApp({ url: `/vehicle/${vehicle.id}`, vehicles: [vehicle] });
  await press('Update odometer');
  await fill('Dashboard reading', '12500');
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Odometer updated');
});
