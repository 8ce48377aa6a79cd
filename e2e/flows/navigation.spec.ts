import { buildRouteGpx } from '../../test/builders/gpx';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.open('/route', 'realistic');
  await app.pickFiles('Import GPX route', { 'route.gpx': buildRouteGpx('Canal path') });
  await app.press(/^Canal path, /);
  await expect(app.getText('Finding GPS')).toBeVisible();
});

test('rides an imported route to arrival, and ends on Ride summary', async ({ app, page }) => {
  await app.ride(10, 80);
  await expect(page.getByRole('heading', { name: '200 m, Turn right' })).toBeVisible();

  await app.ride(10, 100);
  await expect(page.getByRole('heading', { name: '200 m, Finish' })).toBeVisible();

  await app.ride(10, 20);
  await expect(app.getText('You have arrived')).toBeVisible();

  await app.hold('Hold to end');
  await expect(page).toHaveURL(/\/ride\/summary$/);
});

test('reports leaving the route, and guides again on rejoining it', async ({ app, page }) => {
  await app.ride(10, 50);
  await app.simulate({ isLeavingCourse: true });
  await app.ride(10, 8);
  await expect(page.getByRole('heading', { name: '80 m, Off route' })).toBeVisible();

  await app.simulate({ isLeavingCourse: false });
  await app.ride(10, 18);
  await expect(page.getByRole('heading', { name: '400 m, Turn right' })).toBeVisible();
});

test('a drag moves the rider with the map, until the chip recenters', async ({ app, page }) => {
  await app.ride(0, 3);
  const marker = page.getByRole('img', { name: 'Your position' });
  const getMarkerX = async () => (await marker.boundingBox())!.x;
  const restingX = await getMarkerX();

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(220, 400, { steps: 10 });
  await page.mouse.up();
  await expect.poll(getMarkerX).toBeGreaterThan(restingX + 80);

  await app.press('Recenter');
  await expect.poll(getMarkerX).toBeCloseTo(restingX, 0);
});

test('a touch on the map brightens the dimmed screen', async ({ app, page }) => {
  await app.ride(10, 50);
  await expect(page.getByTestId('dimOverlay')).toBeVisible();

  await page.mouse.click(100, 400);
  await expect(page.getByTestId('dimOverlay')).toBeHidden();
});
