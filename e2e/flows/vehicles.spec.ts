import { expect, test } from '../fixtures';

test('a reminder falls due after a ride, and Mark done restarts it', async ({ app }) => {
  await app.open();
  await app.press('Add vehicle');
  await app.fill('Name', 'Ténéré 700');
  await app.fill('Starting odometer', '12,000');
  await app.press('Save');

  await app.press(/^Ténéré 700, Motorcycle/);
  await app.openTab('Service');
  await app.press('Add reminder');
  await app.page.getByRole('radio', { name: 'Chain lube' }).click();
  await app.fill('Last done at', '11,523');
  await app.press('Save');
  await expect(app.getText('OK')).toBeVisible();

  await app.press('Back');
  await app.openTab('Ride');
  await app.press('Start');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.ride(20, 250);
  await app.hold('Hold to stop');
  await expect(app.getText('Chain lube due in 118 km')).toBeVisible();
  await app.press(/^Save/);

  await app.openTab('Vehicles');
  await app.press(/Chain lube due in 118 km$/);
  await app.openTab('Service');
  await expect(app.getText('Due soon')).toBeVisible();
  await app.press(/^Mark done/);
  await app.press('Save');
  await expect(app.getText('Due in 600 km')).toBeVisible();
});
