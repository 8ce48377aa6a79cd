import { readFile } from 'node:fs/promises';
import { expect, test } from '../fixtures';

const RESTORED_ROWS = {
  Vehicles: 'vehicles',
  Rides: 'rides',
  'Track points': 'trackPoints',
  'Fill-ups': 'fuelEntries',
};

test('acceptance check 8: export and import', async ({ app, page }) => {
  await app.open('/settings', 'realistic');
  const download = page.waitForEvent('download');
  await app.press(/^Export data/);
  const backupText = await readFile(await (await download).path(), 'utf8');
  const backup = JSON.parse(backupText);
  await app.press('Done');

  async function expectCounts(describeCells: (countText: string) => string) {
    for (const [rowName, key] of Object.entries(RESTORED_ROWS)) {
      expect(backup[key].length).toBeGreaterThan(0);
      const cellsText = describeCells(backup[key].length.toLocaleString('en-IE'));
      await expect(page.getByLabel(`${rowName}: ${cellsText}`)).toBeVisible({ timeout: 90_000 });
    }
  }

  for (const { id, name } of backup.vehicles) {
    await app.restart(`/vehicle/${id}/edit`);
    await app.press('Delete vehicle');
    await app.press(/^(Also delete its rides|Delete)$/);
    await expect(app.getText(`${name} deleted`)).toBeVisible();
  }

  await app.restart('/vehicles');
  await app.pickFiles('Restore from a backup', { 'backup.json': backupText });
  await app.press('Import backup');
  await expectCounts((countText) => `${countText} added, 0 skipped`);
  await app.press('Done');
  await expect(app.getButton(`Edit ${backup.vehicles[0].name}`)).toBeVisible();

  await app.openTab('Settings');
  await app.pickFiles(/^Import data/, { 'backup.json': backupText });
  await expectCounts((countText) => `0 new, ${countText} skipped`);
  await expect(app.getText('Nothing new to import')).toBeVisible();
});
