import { readFile } from 'node:fs/promises';
import { buildRideGpx, buildRouteGpx } from '../../test/builders/gpx';
import { expect, test } from '../fixtures';

test('an imported and renamed route survives a restart', async ({ app }) => {
  await app.open('/route');
  await app.pickFiles('Import GPX route', { 'corner.gpx': buildRouteGpx('Corner') });
  await app.press('Options for Corner');
  await app.press('Rename route');
  await app.fill('Name', 'To the café');
  await app.press('Save');
  await expect(app.getText('To the café')).toBeVisible();

  await app.restart('/route');

  await expect(app.getButton('To the café, 2.0 km, 1 turn')).toBeVisible();
});

test('the GPX export of an imported ride is recognised as that ride', async ({ app, page }) => {
  await app.open('/vehicle/new');
  await app.fill('Name', 'Vespa');
  await app.press('Save');
  await app.openTab('Settings');
  await app.pickFiles(/^Import data/, {
    'old.gpx': buildRideGpx('Old ride', '2024-06-01T10:00:00Z'),
  });
  await app.press('Import 1 ride');
  await app.press('Done');
  await app.openTab('History');
  await app.press(/^Old ride/);

  const download = page.waitForEvent('download');
  await app.press('Share as GPX');
  const exportedBytes = await readFile(await (await download).path());
  await app.restart('/settings');
  await app.pickFiles(/^Import data/, { 'export.gpx': exportedBytes });

  await expect(app.getText('Already in History')).toBeVisible();
  await expect(app.getText('5.0 km · 8 min')).toBeVisible();
});
