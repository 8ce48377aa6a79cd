import type { Ride, Vehicle } from '@/lib/models';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    name: 'Ténéré 700',
    type: 'motorcycle',
    motorised: true,
    startOdometerM: 12_000_000,
    odometerReadAt: null,
    tankCapacityL: null,
    archived: false,
    createdAt: '2026-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildRide(overrides: Partial<Ride> = {}): Ride {
  return {
    id: 'ride-1',
    vehicleId: 'vehicle-1',
    title: null,
    note: null,
    startedAt: '2027-01-09T08:52:00.000+01:00',
    endedAt: '2027-01-09T09:17:00.000+01:00',
    distanceM: 10_000,
    movingTimeS: 1200,
    totalTimeS: 1500,
    maxSpeedMps: 12,
    avgSpeedMps: 10_000 / 1200,
    routeId: null,
    ...overrides,
  };
}
