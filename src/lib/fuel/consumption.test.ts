import { convertConsumption, METRES_PER_MILE } from '@/lib/format/units';
import { buildFuelLog } from '@test/builders/fuel';
import { findFuelIntervals, getAverageConsumption, getCostPerMetre } from './consumption';

function getAverage(entries: Parameters<typeof buildFuelLog>[0]) {
  return getAverageConsumption(findFuelIntervals(buildFuelLog(entries)));
}

describe('average consumption', () => {
  it('divides the later volume by the distance between two full tanks', () => {
    expect(
      getAverage([
        { odometerKm: 1000, volumeL: 9 },
        { odometerKm: 1300, volumeL: 15 },
      ]),
    ).toBe(5);
  });

  it('adds partial fill-ups to the full tank that follows them', () => {
    const average = getAverage([
      { odometerKm: 1000 },
      { odometerKm: 1400, volumeL: 19.67, fullTank: false },
      { odometerKm: 1700, volumeL: 12.71, fullTank: false },
      { odometerKm: 2371, volumeL: 53.8 },
    ]);
    expect(average).toBeCloseTo(6.29, 2);
  });

  it('is total volume over total distance, not a mean of means', () => {
    const average = getAverage([
      { odometerKm: 0 },
      { odometerKm: 100, volumeL: 10 },
      { odometerKm: 1000, volumeL: 36 },
    ]);
    expect(average).toBeCloseTo(4.6);
  });

  it('ignores partial fill-ups before the first full tank and after the last', () => {
    const average = getAverage([
      { odometerKm: 900, fullTank: false },
      { odometerKm: 1000 },
      { odometerKm: 1300 },
      { odometerKm: 1400, fullTank: false },
    ]);
    expect(average).toBe(5);
  });

  it('omits the interval with a missed fill-up, and resumes from its full tank', () => {
    const average = getAverage([
      { odometerKm: 1000 },
      { odometerKm: 2000, hasMissedPreviousEntry: true },
      { odometerKm: 2300 },
    ]);
    expect(average).toBe(5);
  });

  it('omits an interval whose partial fill-up follows a missed one', () => {
    const average = getAverage([
      { odometerKm: 1000 },
      { odometerKm: 1800, fullTank: false, hasMissedPreviousEntry: true },
      { odometerKm: 2000 },
    ]);
    expect(average).toBeNull();
  });

  it('is null over zero distance', () => {
    expect(getAverage([{ odometerKm: 1000 }, { odometerKm: 1000 }])).toBeNull();
  });

  it('omits an interval in which the odometer decreases', () => {
    const average = getAverage([
      { odometerKm: 1000 },
      { odometerKm: 900, fullTank: false },
      { odometerKm: 1300 },
    ]);
    expect(average).toBeNull();
  });

  it.each([
    ['ukMpg', 35.6],
    ['usMpg', 29.6],
  ] as const)('gives 421 mi on 53.8 L in %s as %d', (unit, expected) => {
    const odometerKm = (421 * METRES_PER_MILE) / 1000;
    const average = getAverage([{ odometerKm: 0 }, { odometerKm, volumeL: 53.8 }]);
    expect(convertConsumption(average!, unit)).toBeCloseTo(expected, 1);
  });
});

describe('cost per metre', () => {
  it('uses only the intervals in which every fill-up has a cost', () => {
    const entries = buildFuelLog([
      { odometerKm: 1000, cost: 99 },
      { odometerKm: 1300, cost: 30 },
      { odometerKm: 1400, cost: null, fullTank: false },
      { odometerKm: 1900, cost: 20 },
    ]);
    expect(getCostPerMetre(findFuelIntervals(entries))).toBeCloseTo(30 / 300_000, 9);
  });

  it('omits an interval with a missed fill-up', () => {
    const entries = buildFuelLog([
      { odometerKm: 1000, cost: 30 },
      { odometerKm: 1900, cost: 30, hasMissedPreviousEntry: true },
    ]);
    expect(getCostPerMetre(findFuelIntervals(entries))).toBeNull();
  });
});
