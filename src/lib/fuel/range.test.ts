import { buildFuelLog } from '@test/builders/fuel';
import { summariseFuelLog } from './fuelSummary';
import { getRangeLeftM } from './range';

/** At 5 L/100 km, a 20 L tank that was filled at 1,300 km runs out at 1,700 km. */
function getRangeLeftKm(
  odometerKm: number,
  laterEntries: Parameters<typeof buildFuelLog>[0] = [],
  tankCapacityL: number | null = 20,
) {
  const entries = buildFuelLog([{ odometerKm: 1000 }, { odometerKm: 1300 }, ...laterEntries]);
  const rangeM = getRangeLeftM(summariseFuelLog(entries, tankCapacityL).range, odometerKm * 1000);
  return rangeM && rangeM / 1000;
}

describe('range left', () => {
  it('falls with the distance since the last full tank', () => {
    expect([1300, 1450, 1700].map((odometerKm) => getRangeLeftKm(odometerKm))).toEqual([
      400, 250, 0,
    ]);
  });

  it('rises with a partial fill-up', () => {
    expect(getRangeLeftKm(1500, [{ odometerKm: 1500, volumeL: 5, fullTank: false }])).toBe(300);
  });

  it('credits a partial fill-up with no more than the tank holds', () => {
    expect(getRangeLeftKm(1500, [{ odometerKm: 1400, volumeL: 15, fullTank: false }])).toBe(300);
  });

  it('is at most a full tank when the odometer is below the last fill-up', () => {
    expect(getRangeLeftKm(1200)).toBe(400);
  });

  it('stays at zero shortly past the estimate', () => {
    expect(getRangeLeftKm(1750)).toBe(0);
  });

  it('is unknown far past the estimate', () => {
    expect(getRangeLeftKm(1800)).toBeNull();
  });

  it('is unknown after a missed fill-up, until the next full tank', () => {
    const partialEntry = { odometerKm: 1500, fullTank: false, hasMissedPreviousEntry: true };
    expect(getRangeLeftKm(1500, [partialEntry])).toBeNull();
  });

  it('is unknown without a tank size', () => {
    expect(getRangeLeftKm(1400, [], null)).toBeNull();
  });
});
