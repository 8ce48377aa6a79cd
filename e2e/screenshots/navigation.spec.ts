import { buildGpx, buildLine, buildTrackXml, type Leg } from '../../test/builders/gpx';
import { expect, test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

const LEGS: Leg[] = [
  [20, 900],
  [0, 400],
  [80, 120],
  [25, 500],
  [300, 700],
];
/** Longer than the camera's transition and its extrapolation. */
const CAMERA_TIMEOUT_MS = 2500;

async function startNavigation(app: PreviewApp, legs: Leg[], name = 'Lake road') {
  await app.open('/route', 'realistic');
  const gpx = buildGpx(buildTrackXml(name, buildLine(legs, { spacingM: 200 })));
  await app.pickFiles('Import GPX route', { 'route.gpx': gpx });
  await app.press(new RegExp(`^${name}, `));
  await expect(app.getText('Finding GPS')).toBeVisible();
}

/** Rides, undoes any dimming with a touch, and waits for the camera to settle. */
async function ride(app: PreviewApp, speedMps: number, durationS: number) {
  await app.ride(speedMps, durationS);
  await app.page.getByRole('progressbar', { name: 'Route progress' }).click();
  await app.page.waitForTimeout(CAMERA_TIMEOUT_MS);
}

test('guidance', async ({ app }) => {
  await startNavigation(app, LEGS);
  await app.capture('navigation-searching');

  await ride(app, 18, 61);
  await app.capture('navigation-following', { isWide: true });
});

test('suspended camera', async ({ app }) => {
  await startNavigation(app, LEGS);
  await ride(app, 18, 61);
  await app.press('Zoom out');
  await app.capture('navigation-countdown', { isWide: true });
});

test('off route', async ({ app }) => {
  await startNavigation(app, LEGS);
  await ride(app, 18, 61);
  await app.simulate({ isLeavingCourse: true });
  await ride(app, 10, 8);
  await app.capture('navigation-off-route');
});

test('paused without a signal', async ({ app }) => {
  await startNavigation(app, LEGS);
  await app.ride(18, 61);
  await app.press('Pause');
  await app.simulate({ hasSignal: false });
  await app.ride(0, 15);
  await expect(app.getText('No GPS signal')).toBeVisible();
  await app.capture('navigation-no-signal');
});

test('arrival', async ({ app }) => {
  await startNavigation(app, LEGS, 'Over the pass and down to the north shore');
  await app.ride(18, 140);
  await ride(app, 18, 20);
  await expect(app.getText('You have arrived')).toBeVisible();
  await app.capture('navigation-arrived', { isWide: true });
});

test('longest figures', async ({ app }) => {
  await startNavigation(app, [[90, 3_600_000]]);
  await ride(app, 52, 45_290);
  await app.capture('navigation-longest', { isWide: true });
});

test('foreground-only recording', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.simulate({ updateMode: 'foregroundOnly' });
  await app.restart('/route/route-0');
  await expect(app.getText('Keep Waywiser on screen')).toBeVisible();
  await ride(app, 15, 40);
  await app.capture('navigation-notice', { isWide: true });
});

test('location denied', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.simulate({ access: 'denied' });
  await app.restart('/route/route-0');
  await expect(app.getText('Location access is off')).toBeVisible();
  await app.capture('navigation-blocked', { isWide: true });
});

test('deleted route', async ({ app }) => {
  await app.open('/route/deleted');
  await expect(app.getText('Route not found')).toBeVisible();
  await app.capture('navigation-not-found');
});
