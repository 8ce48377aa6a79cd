import type { FuelEntry } from '@/lib/models';

export function buildFuelEntry(overrides: Partial<FuelEntry> = {}): FuelEntry {
  return {
    id: 'fuel-entry-1',
    vehicleId: 'vehicle-1',
    date: '2026-01-10',
    volumeL: 15,
    cost: null,
    odometerM: 1_000_000,
    fullTank: true,
    hasMissedPreviousEntry: false,
    note: null,
    ...overrides,
  };
}

/** Builds entries a week apart from 10 January 2026, each at the reading `odometerKm`. */
export function buildFuelLog(
  entries: ({ odometerKm: number } & Partial<FuelEntry>)[],
): FuelEntry[] {
  return entries.map(({ odometerKm, ...overrides }, index) =>
    buildFuelEntry({
      id: `fuel-entry-${index + 1}`,
      date: new Date(Date.UTC(2026, 0, 10 + 7 * index)).toISOString().slice(0, 10),
      odometerM: odometerKm * 1000,
      ...overrides,
    }),
  );
}
