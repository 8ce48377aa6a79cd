import { test } from '../fixtures';

test('History', async ({ app }) => {
  await app.open('/history');
  await app.capture('history-empty');
  await app.open('/history', 'realistic');
  await app.press('Not now');
  await app.capture('history', { isWide: true });
  await app.press('Search');
  await app.fill('Search titles and notes', 'moon');
  await app.capture('history-no-match');
  await app.open('/history', 'worstCase');
  await app.capture('history-worst-case');
});

test('Ride detail', async ({ app }) => {
  await app.open('/ride/vehicle-0-ride-0', 'realistic');
  await app.capture('ride-detail', { isWide: true });
  await app.press('Show the map at full screen');
  await app.capture('ride-map');
  await app.press('Back');
  await app.press('Ride options');
  await app.capture('ride-menu');
  await app.press('Delete ride');
  await app.capture('ride-delete');
  await app.press('Cancel');
  await app.press('Ride options');
  await app.press('Edit ride');
  await app.fill('Title', 'North shore');
  await app.capture('ride-edit');
  await app.press('Back');
  await app.capture('form-discard-changes');
});

test('Ride detail at its limits', async ({ app }) => {
  await app.open('/ride/vehicle-0-ride-0', 'worstCase');
  await app.capture('ride-detail-worst-case');
  await app.restart('/ride/deleted');
  await app.capture('ride-not-found');
});
