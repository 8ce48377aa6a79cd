import { insertFuelEntry, listFuelEntries } from '@/db/fuelEntryRepository';
import { buildVehicle } from './builders/records';
import { fill, press, renderApp } from './renderApp';

/** Opens the Fuel log tab of a vehicle at 2,000 km that has `entries`. */
export async function renderFuelLog({ entries = [], vehicle = {}, ...options } = {}) {
  const app = await renderApp({
    url: '/vehicle/vehicle-1?tab=fuel',
    vehicles: [buildVehicle({ startOdometerM: 2_000_000, ...vehicle })],
    async seed(sql) {
      for (const entry of entries) await insertFuelEntry(sql, entry);
    },
    ...options,
  });
  const listEntries = () => app.services.database.read((sql) => listFuelEntries(sql, 'vehicle-1'));
  return { ...app, listEntries };
}

/** Opens the form, types `texts` (label to text) and presses Save. */
export async function addFillUp(texts: Record<string, string>) {
  await press('Add fill-up');
  for (const [label, text] of Object.entries(texts)) await fill(label, text);
  await press('Save');
}
