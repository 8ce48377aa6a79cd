import type { DevControls } from '../../dev/devControls';
import { buildBackupPoint, buildFullBackup } from '../../test/builders/backups';
import { buildVehicle } from '../../test/builders/records';
import { expect, test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

declare const devControls: DevControls;

const FILE_NAME = 'Waywiser backup 2027-01-10.json';
const BACKUP = buildFullBackup({
  settings: { dimming: false },
  trackPoints: Array.from({ length: 12_480 }, (_, seq) => buildBackupPoint({ seq })),
});

async function pickBackup(app: PreviewApp, backup: object, fileName = FILE_NAME) {
  await app.pickFiles(/^Import data/, { [fileName]: JSON.stringify(backup) });
}

/** Makes a file operation wait for ever after `callCount` calls, so that progress stands still. */
function stallFiles(app: PreviewApp, method: 'readBytes' | 'appendText', callCount: number) {
  return app.page.evaluate(
    (stall) => {
      const { files } = devControls.services.adapters;
      const original: (...args: never[]) => Promise<unknown> = files[stall.method];
      Object.assign(files, {
        [stall.method]: (...args: never[]) =>
          stall.callCount-- > 0 ? original(...args) : new Promise(() => undefined),
      });
    },
    { method, callCount },
  );
}

function fillStorage(app: PreviewApp) {
  return app.page.evaluate(() => {
    devControls.services.adapters.files.getFreeSpaceBytes = async () => 0;
  });
}

async function captureText(app: PreviewApp, text: string, name: string, isWide = false) {
  await expect(app.getText(text)).toBeVisible({ timeout: 90_000 });
  await app.capture(name, { isWide });
}

test('restore', async ({ app }) => {
  await app.open('/settings');
  await pickBackup(app, BACKUP);
  await captureText(app, 'Import backup', 'backup-preview', true);
  await app.press('Import backup');
  await captureText(app, 'Backup imported', 'backup-result');
  await app.press('Done');
  await pickBackup(app, BACKUP);
  await captureText(app, 'Nothing new to import', 'backup-nothing-new');
});

test('merge with long names and too little storage', async ({ app }) => {
  await app.open('/settings', 'worstCase');
  const vehicles = [buildVehicle({ name: 'Multistrada V4 Rally Adventure Travel MW' })];
  await pickBackup(app, { ...BACKUP, vehicles }, `Copy of a copy of the old phone's ${FILE_NAME}`);
  await captureText(app, 'Import backup', 'backup-preview-worst-case');
  await fillStorage(app);
  await app.press('Import backup');
  await captureText(app, 'Nothing was imported', 'backup-import-no-space');
});

test('reading', async ({ app }) => {
  await app.open('/settings');
  await stallFiles(app, 'readBytes', 7);
  await pickBackup(app, BACKUP);
  await captureText(app, 'Reading the backup', 'backup-reading', true);
});

test('importing', async ({ app }) => {
  await app.open('/settings');
  await pickBackup(app, BACKUP);
  await expect(app.getButton('Import backup')).toBeVisible();
  await stallFiles(app, 'readBytes', 10);
  await app.press('Import backup');
  await captureText(app, 'Importing', 'backup-importing');
});

test('refused files', async ({ app }) => {
  await app.open('/settings');
  await app.pickFiles(/^Import data/, { 'Fuelio.zip': 'PK\x03\x04' });
  await captureText(app, 'Unsupported file', 'import-unsupported');
  await app.restart('/backup/import?uri=content://downloads/7');
  await captureText(app, 'Nothing was imported', 'import-unreadable');
});

test('export', async ({ app }) => {
  await app.open('/history', 'realistic');
  await captureText(app, 'Time for a backup', 'export-reminder');
  await app.press('Export data');
  await captureText(app, 'Share again', 'export-ready', true);
  await app.restart('/settings');
  await fillStorage(app);
  await app.press(/^Export data/);
  await captureText(app, 'Nothing was exported', 'export-no-space');
  await app.restart('/settings');
  await stallFiles(app, 'appendText', 40);
  await app.press(/^Export data/);
  await captureText(app, 'Writing your backup', 'export-progress');
});

test('during a ride', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.openTab('Settings');
  await app.press(/^Export data/);
  await captureText(app, 'Finish your ride first', 'backup-during-ride');
});
