import { expect, test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

const FUEL_LOG_PATH = '/vehicle/vehicle-0?tab=fuel';
const FILL_UP_ROW = /^\d+ \w+ \d{4}, /;

/** A Civic with three typos, and a Vespa. The gallon and the date order are left open. */
const FUELLY_CSV = `car_name, odometer, miles, gallons, price, fuelup_date, missed_fuelup, partial_fuelup
Civic,42800,350,10.1,3.45,09/05/2026,0,0
Civic,42450,350,99.8,3.45,08/05/2026,0,0
Civic,42100,350,10.4,3.39,07/05/2026,0,0
Civic,41750,350,9.9,3.39,06/05/2026,0,0
Civic,4140,350,10.2,3.52,05/05/2026,0,0
Civic,41050,350,10.0,3.52,04/05/2026,0,0
Civic,40700,350,n/a,3.49,03/05/2026,0,0
Civic,40350,350,10.3,3.49,02/05/2026,0,0
Civic,40000,0,9.7,3.41,01/05/2026,0,0
Vespa,2100,100,1.2,3.41,02/06/2026,0,0
Vespa,2000,0,1.3,3.41,01/06/2026,0,0`;

async function previewCsv(app: PreviewApp, csv: string) {
  await app.restart('/settings');
  await app.pickFiles(/^Import data/, { 'fuelups.csv': csv });
}

function choose(app: PreviewApp, name: string) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

test('fuel log and form', async ({ app }) => {
  await app.open(FUEL_LOG_PATH, 'realistic');
  await expect(app.getButton('Export CSV')).toBeVisible();
  await app.capture('fuel-log', { isWide: true });

  await app.press('Add fill-up');
  await app.capture('fuel-form', { isWide: true });

  await app.fill('Odometer', '8000');
  await app.press('Save');
  await app.capture('fuel-form-errors');

  await app.fill('Volume', '12.4');
  await app.fill('Cost', '22.20');
  await app.fill('Odometer', '14250');
  await app.capture('fuel-form-above-total');

  await app.press('Back');
  await app.capture('fuel-form-discard');
  await app.press('Discard changes');

  await app.getButton(FILL_UP_ROW).first().click();
  await app.getButton('Delete fill-up').scrollIntoViewIfNeeded();
  await app.capture('fuel-edit');
  await app.press('Delete fill-up');
  await app.capture('fuel-delete');

  await app.press('Cancel');
  await app.page.getByRole('switch', { name: /^Missed a fill-up/ }).click();
  await app.press('Save');
  await expect(app.getText('Fill-up saved')).toBeVisible();
  await app.capture('fuel-log-after-gap');
  await app
    .getButton(/, Partial/)
    .first()
    .scrollIntoViewIfNeeded();
  await app.capture('fuel-log-rows');

  await app.restart('/fuel/deleted-entry');
  await app.capture('fuel-not-found');
});

test('fuel log from empty', async ({ app, page }) => {
  await app.open('/vehicle/new');
  await app.fill('Name', 'Golf');
  await app.fill('Starting odometer', '98000');
  await app.press('Save');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.restart('/vehicles');
  await app.press(/^Golf, /);
  await app.openTab('Fuel log');
  await app.capture('fuel-log-empty');

  await app.press('Add fill-up');
  await app.fill('Volume', '41.2');
  await app.fill('Odometer', '97300');
  await app.fill('Note', 'Last pump before the ferry');
  await app.press('Save');
  await expect(app.getText('1 fill-up')).toBeVisible();
  await app.capture('fuel-log-one-entry');

  await app.press('Add fill-up');
  await app.fill('Volume', '43.5');
  await app.press('Save');
  await expect(app.getText('2 fill-ups')).toBeVisible();
  await app.capture('fuel-log-no-tank-size');
});

test('fuel log at its longest', async ({ app }) => {
  await app.open(FUEL_LOG_PATH, 'worstCase');
  await expect(app.getButton('Export CSV')).toBeVisible();
  await app.capture('fuel-log-worst-case');
});

test('fuel log import', async ({ app }) => {
  await app.open('/settings', 'realistic');
  await previewCsv(app, FUELLY_CSV);
  await expect(app.getText('Fuelly fuel log')).toBeVisible();
  await app.capture('fuel-import-questions');

  await choose(app, 'US gallons');
  await choose(app, 'Month first');
  await app.getText('1 tank left out of the average').scrollIntoViewIfNeeded();
  await app.capture('fuel-import-problems');

  await app.press(/^Import \d+ fill-ups/);
  await expect(app.getText('Fuel log imported')).toBeVisible();
  await app.capture('fuel-import-result');

  await previewCsv(app, 'Date,Odometer (km),Volume (L),Full tank\n2026-01-10,1000,15,yes');
  await expect(app.getButton('Import 1 fill-up')).toBeVisible();
  await app.capture('fuel-import-preview', { isWide: true });

  await previewCsv(app, 'Date,Odometer (km),Full tank\n2026-01-10,1000,yes');
  await expect(app.getText('Unsupported file')).toBeVisible();
  await app.capture('fuel-import-unsupported');
});
