import { expect, test } from '../fixtures';

test('Ride before a ride can start', async ({ app }) => {
  await app.open();
  await app.openTab('Ride');
  await app.capture('ride-no-vehicle');
  await app.open('/', 'realistic');
  await app.capture('ride-idle', { isWide: true });
  await app.press(/^Switch vehicle/);
  await app.capture('ride-vehicle-switcher');
  await app.press('Close');
  for (const access of ['undetermined', 'denied', 'approximate', 'servicesOff'] as const) {
    await app.simulate({ access });
    await app.restart();
    await expect(app.getButton(/Allow location|Open settings/)).toBeVisible();
    await app.capture(`ride-access-${access}`, { isWide: access === 'denied' });
  }
});

test('Ride while recording', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.capture('ride-searching');
  await app.ride(24, 480);
  await app.simulate({ timeScale: 1 });
  await app.capture('ride-recording', { isWide: true });
  await app.ride(0, 10);
  await app.capture('ride-auto-paused');
  await app.press('Pause');
  await app.capture('ride-paused');
  await app.openTab('History');
  await app.capture('history-during-ride');
  await app.openTab('Ride');
  await app.press('Resume');
  await app.simulate({ hasSignal: false });
  await expect(app.getText('No GPS signal')).toBeVisible();
  await app.press('Hold to stop');
  await app.capture('ride-no-signal');
  await app.restart();
  await app.capture('ride-recovery', { isWide: true });
  await app.press('Finish');
  await app.capture('summary', { isWide: true });
  await app.press('Discard');
  await app.capture('summary-discard');
  await app.press('Discard ride');
  await expect(app.getText('Ride discarded')).toBeVisible();
  await app.capture('ride-snackbar');
});

test('Ride with worst-case values', async ({ app }) => {
  await app.open('/', 'worstCase');
  await app.capture('ride-idle-worst-case');
  await app.simulate({ updateMode: 'foregroundOnly' });
  await app.press('Start');
  await app.ride(52.2, 45_296);
  await app.simulate({ timeScale: 1 });
  await app.capture('ride-foreground-only-worst-case', { isWide: true });
  await app.hold('Hold to stop');
  await app.capture('summary-worst-case');
});

test('Ride summary of a short ride', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.hold('Hold to stop');
  await app.capture('summary-no-track');
  await app.press('Save');
  await app.capture('summary-short-ride');
});
