import type { DevControls } from '../../dev/devControls';
import { expect, test } from '../fixtures';

declare const devControls: DevControls;

test('screens while their data loads', async ({ app, page }) => {
  await app.open('/', 'realistic');
  await page.evaluate(() => void devControls.services.database.read(() => new Promise(() => {})));
  await app.openTab('History');
  await app.capture('history-loading');
  await app.openTab('Vehicles');
  await app.press(/^Golf/);
  await app.capture('vehicle-loading');
});

test('a screen whose data cannot be read', async ({ app, page }) => {
  await app.open('/', 'realistic');
  await page.evaluate(() => {
    devControls.services.database.read = () => Promise.reject(new Error('Injected failure'));
  });
  await app.openTab('History');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.capture('history-error');
});

test('a ride that cannot be written', async ({ app, page }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.ride(15, 60);
  await page.evaluate(() => {
    devControls.services.database.write = () => Promise.reject(new Error('Injected failure'));
  });
  await app.ride(15, 5);
  await expect(app.getText('Your ride is not being saved')).toBeVisible();
  await app.capture('ride-write-failure', { isWide: true });
});

test('a render error', async ({ app, page }) => {
  await app.open('/', 'realistic');
  await page.evaluate(() =>
    devControls.services.database.write((sql) => sql.execute("UPDATE rides SET startedAt = 'x'")),
  );
  await app.openTab('History');
  await expect(app.getButton('Back to Waywiser')).toBeVisible();
  await app.capture('render-error');
});

test('a database from a newer release', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() =>
    devControls.services.database.write((sql) => sql.execute('PRAGMA user_version = 99')),
  );
  await app.restart();
  await app.capture('newer-database');
});
