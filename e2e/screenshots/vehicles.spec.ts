import { expect, test } from '../fixtures';

test('first vehicle', async ({ app }) => {
  await app.open();
  await app.capture('vehicles-empty', { isWide: true });
  await app.press('Add vehicle');
  await app.capture('vehicle-form-new', { isWide: true });
  await app.fill('Starting odometer', '9999999');
  await app.fill('Tank size', '0');
  await app.press('Save');
  await app.capture('vehicle-form-errors');
  await app.press('Back');
  await app.capture('vehicle-form-discard');
  await app.press('Keep editing');
  await app.fill('Name', 'Vespa');
  await app.fill('Starting odometer', '1200');
  await app.fill('Tank size', '');
  await app.press('Save');
  await app.press(/^Vespa, Motorcycle/);
  await app.capture('vehicle-stats-empty');
});

test('list and statistics', async ({ app }) => {
  await app.open('/vehicles', 'realistic');
  await app.capture('vehicles', { isWide: true });
  await app.press(/^Ténéré 700, Motorcycle/);
  await app.page.getByRole('radio').nth(5).click();
  await app.capture('vehicle-stats', { isWide: true });
  await app.press('Earlier months');
  await app.getText('Top speed').scrollIntoViewIfNeeded();
  await app.page.mouse.wheel(0, 1000);
  await app.capture('vehicle-stats-earlier');
  await app.press('Update odometer');
  await app.capture('vehicle-odometer');
  await app.fill('Dashboard reading', '10');
  await app.press('Save');
  await app.capture('vehicle-odometer-error');
  await app.restart('/vehicle/unknown');
  await app.capture('vehicle-not-found');
});

test('archive, restore and delete', async ({ app }) => {
  await app.open('/vehicle/vehicle-0/edit', 'realistic');
  await app.getButton('Delete vehicle').scrollIntoViewIfNeeded();
  await app.capture('vehicle-form-edit');
  await app.press('Delete vehicle');
  await app.capture('vehicle-delete');
  await app.press('Cancel');
  await app.press('Archive vehicle');
  await app.press('Edit Golf');
  await app.fill('Name', 'Ténéré 700');
  await app.press('Save');
  await app.getButton(/^Ténéré 700, [\d,]+ km · /).scrollIntoViewIfNeeded();
  await app.capture('vehicles-archived');
  await app.press(/^Ténéré 700, [\d,]+ km · /);
  await app.capture('vehicle-archived');
  await app.press('Restore vehicle');
  await app.capture('vehicle-restore-rename');
});

test('during a ride', async ({ app }) => {
  await app.open('/', 'realistic');
  await app.press('Start');
  await app.ride(20, 250);
  await app.openTab('Vehicles');
  await app.press(/^Ténéré 700, Motorcycle/);
  await app.capture('vehicle-stats-riding');
  await app.press('Edit vehicle');
  await app.getText('A ride is in progress').scrollIntoViewIfNeeded();
  await app.capture('vehicle-form-riding');
});

test('new reminder', async ({ app }) => {
  await app.open('/vehicle/vehicle-2?tab=service', 'realistic');
  await app.capture('service-empty');
  await app.press('Add reminder');
  await app.press('Save');
  await app.capture('reminder-form-errors');
  await app.page.getByRole('radio', { name: 'Oil change' }).click();
  await app.capture('reminder-form-new', { isWide: true });
});

test('service records', async ({ app }) => {
  await app.open('/vehicle/vehicle-0?tab=service', 'realistic');
  await app.capture('service', { isWide: true });
  await app
    .getButton(/^Mark done/)
    .first()
    .click();
  await app.capture('record-form-new');
  await app.fill('Odometer', '20000');
  await app.press('Save');
  await app.capture('record-form-above-odometer');
  await app.fill('Odometer', '10000');
  await app.fill('Cost', '14.50');
  await app.fill('Note', 'Dry wax, tension checked');
  await app.press('Save');
  await expect(app.getText('Service history')).toBeVisible();
  await expect(app.getText('Chain lube marked done')).toBeHidden();
  await app.getButton(/^Chain lube, /).scrollIntoViewIfNeeded();
  await app.capture('service-history');
  await app.press(/^Chain lube, /);
  await app.capture('record-form-edit');
  await app.press('Delete record');
  await app.capture('record-delete');
  await app.restart('/maintenance/task/vehicle-0-task-0');
  await app.capture('reminder-form-edit');
  await app.press('Delete reminder');
  await app.capture('reminder-delete');
});

test('longest values', async ({ app }) => {
  await app.open('/vehicles', 'worstCase');
  await app.capture('vehicles-worst-case');
  await app.press(/^Multistrada/);
  await app.capture('vehicle-stats-worst-case');
  await app.openTab('Service');
  await app.capture('service-worst-case');
  await app.press('Edit vehicle');
  await app.press('Archive vehicle');
  await app.capture('vehicles-all-archived');
});
