import { readFile } from 'node:fs/promises';
import { expect, test } from '../fixtures';

test('two full tanks give a consumption that survives a restart', async ({ app, page }) => {
  await app.open('/vehicle/new');
  await app.fill('Name', 'Golf');
  await app.fill('Starting odometer', '1000');
  await app.press('Save');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.restart('/vehicles');

  await app.press('Add fill-up for Golf');
  await app.fill('Volume', '12');
  await app.press('Save');
  await expect(app.getText('Fill-up saved')).toBeVisible();

  await app.press('Add fill-up for Golf');
  await app.fill('Volume', '15,0');
  await app.fill('Odometer', '1,300');
  await app.press('Save');
  await app.press('Update odometer to 1,300 km');
  await expect(app.getText('Odometer updated')).toBeVisible();
  await app.press('Save');
  await expect(page.getByLabel('Average: 5.0 L/100 km')).toBeVisible();

  await app.restart('/vehicles');
  await app.press(/^Golf, /);
  await app.openTab('Fuel log');
  await expect(app.getButton(/1,300 km, 15.0 L, 5.0 L\/100 km$/)).toBeVisible();
});

test('an exported log adds nothing to its own vehicle', async ({ app, page }) => {
  await app.open('/vehicle/vehicle-0?tab=fuel', 'realistic');
  const download = page.waitForEvent('download');
  await app.press('Export CSV');
  const csv = await readFile(await (await download).path());

  await app.restart('/settings');
  await app.pickFiles(/^Import data/, { 'log.csv': csv });

  await expect(app.getText('Nothing new to import')).toBeVisible();
});
