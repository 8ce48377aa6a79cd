import { generateCourse } from '../../dev/simulation/generateCourse';
import { buildGpx, buildTrackXml } from '../../test/builders/gpx';
import { expect, test } from '../fixtures';

const LONG_NAME = 'Großglockner Hochalpenstraße and back by the Felbertauern tunnel, second day';

const TOUR_GPX = buildGpx(
  buildTrackXml('Day 1: over the pass', generateCourse(11, 184_000)),
  buildTrackXml(LONG_NAME, generateCourse(12, 1_234_000)),
  buildTrackXml(
    'Via points only',
    generateCourse(13, 96_000).filter((_, index) => index % 80 === 0),
  ),
);

const HISTORY_FILES = {
  'spring.gpx': buildGpx(
    buildTrackXml('First ride of spring', generateCourse(14, 64_000), {
      startedAt: '2024-03-23T09:00:00Z',
      intervalS: 5,
    }),
  ),
  'coast.gpx': buildGpx(buildTrackXml('Coast plan', generateCourse(15, 120_000))),
};

test('Route picker', async ({ app }) => {
  await app.open('/route');
  await expect(app.getText('No routes yet')).toBeVisible();
  await app.capture('routes-empty');

  await app.pickFiles('Import GPX route', { 'stops.gpx': buildGpx('<wpt lat="1" lon="2"/>') });
  await expect(app.getText('Unsupported file')).toBeVisible();
  await app.capture('routes-refused');

  await app.pickFiles('Choose another file', { 'tour.gpx': TOUR_GPX });
  await expect(app.getButton('Import 3 routes')).toBeVisible();
  await app.capture('routes-choose');

  await app.press('Import 3 routes');
  await app.press('Options for Day 1: over the pass');
  await app.capture('routes-menu');

  await app.press('Rename route');
  await app.fill('Name', '');
  await app.press('Save');
  await app.capture('routes-rename');

  await app.press('Close');
  await app.press('Discard changes');
  await app.capture('routes-list', { isWide: true });

  await app.press(`Options for ${LONG_NAME}`);
  await app.press('Delete route');
  await app.capture('routes-delete');
});

test('Route picker during a ride', async ({ app }) => {
  await app.open('/route', 'realistic');
  await app.page
    .getByRole('button', { name: /turns$/ })
    .first()
    .click();
  await expect(app.getButton('Hold to end')).toBeVisible();
  await app.page.goBack();
  await expect(app.getText('Riding now')).toBeVisible();
  await app.capture('routes-riding');
});

test('GPX rides', async ({ app }) => {
  await app.open('/settings', 'realistic');
  await app.pickFiles(/^Import data/, { ...HISTORY_FILES, 'cut.gpx': TOUR_GPX.slice(0, 900) });
  await expect(app.getButton('Import 1 ride and 1 route')).toBeVisible();
  await app.capture('gpx-preview', { isWide: true });

  await app.press('Import 1 ride and 1 route');
  await expect(app.getText('1 ride and 1 route imported')).toBeVisible();
  await app.capture('gpx-result');

  await app.press('Done');
  await app.pickFiles(/^Import data/, HISTORY_FILES);
  await expect(app.getText('Nothing new to import')).toBeVisible();
  await app.capture('gpx-duplicates');
});

test('GPX rides without a vehicle', async ({ app }) => {
  await app.open('/settings');
  await app.pickFiles(/^Import data/, HISTORY_FILES);
  await expect(app.getText('Rides need a vehicle')).toBeVisible();
  await app.capture('gpx-no-vehicle');
});
