import type { FuelEntry } from '@/lib/models';
import { buildFuelEntry, buildFuelLog } from '@test/builders/fuel';
import { parseFuelCsv } from '@test/builders/fuelCsv';
import { mergeLog } from './mergeLog';
import { writeFuelCsv } from './writeFuelCsv';

/** Eight weekly tanks of 15 L, 300 km apart: 5 L/100 km. */
const CLEAN_LOG = buildFuelLog(
  Array.from({ length: 8 }, (_, index) => ({ odometerKm: 51_000 + 300 * index })),
);

function mergeEntries(fileEntries: FuelEntry[], storedEntries: FuelEntry[] = []) {
  const csv = writeFuelCsv('Golf', fileEntries, { units: 'metric', volumeUnit: 'litre' });
  return mergeLog(parseFuelCsv(csv)[0], storedEntries);
}

function withTypo(typoIndex: number, typo: Partial<FuelEntry>) {
  return CLEAN_LOG.map((entry, index) => (index === typoIndex ? { ...entry, ...typo } : entry));
}

describe('one typo', () => {
  const typos: [string, (entry: FuelEntry) => Partial<FuelEntry>][] = [
    ['an extra odometer digit', ({ odometerM }) => ({ odometerM: odometerM * 10 })],
    ['a missing odometer digit', ({ odometerM }) => ({ odometerM: odometerM / 10 })],
    ['an odometer 2,000 km too high', ({ odometerM }) => ({ odometerM: odometerM + 2_000_000 })],
    ['an odometer 2,000 km too low', ({ odometerM }) => ({ odometerM: odometerM - 2_000_000 })],
    ['a volume ten times too high', () => ({ volumeL: 150 })],
    ['a volume ten times too low', () => ({ volumeL: 1.5 })],
    ['a volume past the limit', () => ({ volumeL: 1500 })],
    ['an earlier year', ({ date }) => ({ date: date.replace('2026', '2016') })],
    ['a future year', ({ date }) => ({ date: date.replace('2026', '2062') })],
    ['an unreadable date', () => ({ date: 'Tuesday' })],
  ];

  it.each(typos)('costs at most its row and leaves the average exact: %s', (_, getTypo) => {
    for (const [index, entry] of CLEAN_LOG.entries()) {
      const oldestFirst = withTypo(index, getTypo(entry));
      for (const fileEntries of [oldestFirst, [...oldestFirst].reverse()]) {
        const merge = mergeEntries(fileEntries);
        expect(merge.newFillUps.length).toBeGreaterThanOrEqual(CLEAN_LOG.length - 1);
        expect(merge.avgConsumptionLPer100Km).toBeCloseTo(5, 6);
      }
    }
  });

  it('lists a row whose odometer runs backwards', () => {
    expect(mergeEntries(withTypo(3, { odometerM: 5_190_000 })).skippedRows).toMatchObject([
      { rowNumber: 5, reason: expect.stringContaining('“5190” runs backwards') },
    ]);
  });

  it('skips the one of two conflicting rows that does not fit its volume', () => {
    const { skippedRows } = mergeEntries(withTypo(3, { odometerM: 52_300_000 }));
    expect(skippedRows).toMatchObject([{ rowNumber: 5 }]);
  });

  it('skips a last reading that no vehicle could reach', () => {
    const { newFillUps } = mergeEntries(withTypo(7, { odometerM: 531_000_000 }));
    expect(newFillUps.at(-1)?.odometerM).toBe(52_800_000);
  });

  it('keeps and reports a fill-up with an implausible volume', () => {
    const merge = mergeEntries(withTypo(3, { volumeL: 150 }));
    expect(merge.implausibleFillUps).toMatchObject([{ volumeL: 150 }]);
    expect(merge.newFillUps[3]).toMatchObject({ volumeL: 150, hasMissedPreviousEntry: true });
  });

  it('marks nothing when a reading only moves distance between two tanks', () => {
    const merge = mergeEntries(withTypo(3, { odometerM: 52_150_000 }));
    expect(merge).toMatchObject({ implausibleFillUps: [], avgConsumptionLPer100Km: 5 });
  });
});

describe('duplicates', () => {
  it('counts a repeated row once', () => {
    const merge = mergeEntries([...CLEAN_LOG, CLEAN_LOG[2]]);
    expect(merge).toMatchObject({ duplicateCount: 1, avgConsumptionLPer100Km: 5 });
  });

  it('adds only the rows that a newer export gained', () => {
    const merge = mergeEntries(CLEAN_LOG, CLEAN_LOG.slice(0, 6));
    expect(merge.newFillUps.map(({ date }) => date)).toEqual(['2026-02-21', '2026-02-28']);
  });

  it('recognises a fill-up that the rider also typed, with other rounding', () => {
    const typedEntry = { ...CLEAN_LOG[7], odometerM: 53_100_400, volumeL: 15.04 };
    expect(mergeEntries(CLEAN_LOG, [typedEntry]).duplicateCount).toBe(1);
  });
});

describe('stored entries', () => {
  it('rule out the rows that contradict them', () => {
    const storedEntry = buildFuelEntry({ date: '2026-02-25', odometerM: 52_900_000 });
    const merge = mergeEntries(withTypo(7, { odometerM: 52_850_000 }), [storedEntry]);
    expect(merge.skippedRows).toMatchObject([{ reason: expect.stringContaining('this vehicle') }]);
  });

  it('are marked when an unlogged period separates them from the imported history', () => {
    const storedEntry = buildFuelEntry({ date: '2026-12-01', odometerM: 65_000_000 });
    expect(mergeEntries(CLEAN_LOG, [storedEntry])).toMatchObject({
      entriesToMark: [storedEntry],
      avgConsumptionLPer100Km: 5,
    });
  });

  it('are left alone where no imported row borders them', () => {
    const storedEntries = withTypo(2, { volumeL: 150 }).slice(0, 6);
    expect(mergeEntries(CLEAN_LOG.slice(6), storedEntries).entriesToMark).toEqual([]);
  });
});
