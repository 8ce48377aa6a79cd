import { buildVehicle } from '@test/builders/records';
import { getOdometerAfterImport } from './odometerAfterImport';

const VEHICLE = {
  ...buildVehicle({ startOdometerM: 10_000, createdAt: '2026-01-01T09:00:00Z' }),
  rideCount: 1,
  appDistanceM: 500,
  totalOdometerM: 10_500,
};

describe('getOdometerAfterImport', () => {
  it('adds a ride from after the vehicle was added', () => {
    const rides = [{ endedAt: '2026-01-02T09:00:00Z', distanceM: 4000 }];
    expect(getOdometerAfterImport(VEHICLE, rides)).toEqual({
      startOdometerM: 10_000,
      totalOdometerM: 14_500,
    });
  });

  it('keeps the total for a ride from before the vehicle was added', () => {
    const rides = [{ endedAt: '2026-01-01T09:30:00+01:00', distanceM: 4000 }];
    expect(getOdometerAfterImport(VEHICLE, rides)).toEqual({
      startOdometerM: 6000,
      totalOdometerM: 10_500,
    });
  });

  it('keeps the total for a ride from before the odometer was last updated', () => {
    const vehicle = { ...VEHICLE, odometerReadAt: '2026-03-01T09:00:00Z' };
    const rides = [{ endedAt: '2026-02-01T09:00:00Z', distanceM: 4000 }];
    expect(getOdometerAfterImport(vehicle, rides).totalOdometerM).toBe(10_500);
  });

  it('keeps the starting odometer at or above 0', () => {
    const rides = [{ endedAt: '2025-06-01T09:00:00Z', distanceM: 12_000 }];
    expect(getOdometerAfterImport(VEHICLE, rides)).toEqual({
      startOdometerM: 0,
      totalOdometerM: 12_500,
    });
  });
});
