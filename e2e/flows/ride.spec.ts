import { expect, test } from '../fixtures';

test('a new rider records and saves a ride with the browser offline', async ({ app, context }) => {
  await app.open();
  await app.press('Add vehicle');
  await context.setOffline(true);
  await app.fill('Name', 'Ténéré 700');
  await app.fill('Starting odometer', '12,000');
  await app.press('Save');
  await app.openTab('Ride');
  await app.press('Start');
  await app.ride(10, 502);
  await app.hold('Hold to stop');
  await app.fill('Title', 'First ride');
  await app.press('Save');

  await expect(app.getButton(/^First ride, 5\.0 km/)).toBeVisible();
  await app.openTab('Vehicles');
  await expect(app.getText('12,005 km')).toBeVisible();
});

test('a ride survives a reload', async ({ app, page }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.ride(10, 102);

  await app.restart();
  await app.press('Resume');
  await app.ride(10, 100);

  await expect(page.getByLabel('Distance: 2.0 km')).toBeVisible();
});

test('a notice leaves the live figures in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 616 });
  await app.open('/', 'worstCase');
  await app.simulate({ updateMode: 'foregroundOnly' });
  await app.press('Start');
  await expect(app.getText('Keep Waywiser on screen')).toBeVisible();
  await expect(page.getByLabel(/^Distance:/)).toBeInViewport({ ratio: 1 });
});

test('a snackbar stays above the riding controls', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.hold('Hold to stop');
  await app.press('Discard');
  await app.press('Discard ride');
  const snackbar = await app.getText('Ride discarded').boundingBox();
  const firstControl = await app.getButton('Navigate route').boundingBox();
  expect(snackbar.y + snackbar.height).toBeLessThan(firstControl.y);
});
