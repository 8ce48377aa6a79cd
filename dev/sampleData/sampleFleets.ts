import type { Vehicle } from '@/lib/models';

export interface SampleVehicle extends Pick<
  Vehicle,
  'name' | 'type' | 'motorised' | 'startOdometerM' | 'tankCapacityL'
> {
  rideCount: number;
  typicalDistanceM: number;
  typicalSpeedMps: number;
  litresPer100Km: number;
  pricePerLitre: number;
  /** Used in turn, newest ride first. */
  rideTexts: { title: string | null; note?: string }[];
  /** `usedFraction` is how much of the interval has passed. */
  tasks: { name: string; intervalM: number; usedFraction: number }[];
}

export interface SampleFleet {
  historyDays: number;
  /** Only this many of each vehicle's newest rides get track points, which keeps loading quick. */
  trackedRideCount: number;
  routeNames: string[];
  vehicles: SampleVehicle[];
}

const MOTORCYCLE: SampleVehicle = {
  name: 'Ténéré 700',
  type: 'motorcycle',
  motorised: true,
  startOdometerM: 8_000_000,
  tankCapacityL: 16,
  rideCount: 36,
  typicalDistanceM: 90_000,
  typicalSpeedMps: 19,
  litresPer100Km: 4.3,
  pricePerLitre: 1.79,
  rideTexts: [
    { title: 'Lake loop', note: 'Gravel on the north shore after the bridge.' },
    { title: null },
    { title: 'Over the pass' },
  ],
  tasks: [
    { name: 'Chain lube', intervalM: 800_000, usedFraction: 0.92 },
    { name: 'Oil change', intervalM: 10_000_000, usedFraction: 0.4 },
  ],
};

const BICYCLE: SampleVehicle = {
  ...MOTORCYCLE,
  name: 'Commuter',
  type: 'bicycle',
  motorised: false,
  startOdometerM: 2_400_000,
  tankCapacityL: null,
  rideCount: 48,
  typicalDistanceM: 12_000,
  typicalSpeedMps: 7,
  rideTexts: [{ title: 'To the office' }, { title: null }],
  tasks: [{ name: 'Brake pads', intervalM: 3_000_000, usedFraction: 0.3 }],
};

const CAR: SampleVehicle = {
  ...MOTORCYCLE,
  name: 'Golf',
  type: 'car',
  startOdometerM: 95_500_000,
  tankCapacityL: 50,
  rideCount: 20,
  typicalDistanceM: 140_000,
  typicalSpeedMps: 23,
  litresPer100Km: 6.1,
  rideTexts: [{ title: 'Coast road' }, { title: null }],
  tasks: [],
};

const LONG_TEXT =
  'Wonderful mountain weekend with everyone from the Wednesday morning motorcycle club';

const WORST_CASE_VEHICLE: SampleVehicle = {
  ...MOTORCYCLE,
  name: 'Multistrada V4 Rally Adventure Travel MW',
  startOdometerM: 1_980_000_000,
  tankCapacityL: 500,
  rideCount: 12,
  typicalDistanceM: 1_800_000,
  typicalSpeedMps: 44,
  litresPer100Km: 28.8,
  pricePerLitre: 24.5,
  rideTexts: [{ title: LONG_TEXT, note: `${LONG_TEXT}. `.repeat(4) }],
  tasks: [
    { name: 'Desmodromic valve clearance measurements', intervalM: 9_000_000, usedFraction: 2 },
  ],
};

export const SAMPLE_FLEETS = {
  realistic: {
    historyDays: 420,
    trackedRideCount: 48,
    routeNames: ['Lake loop', 'Three valleys'],
    vehicles: [MOTORCYCLE, BICYCLE, CAR],
  },
  worstCase: {
    historyDays: 90,
    trackedRideCount: 1,
    routeNames: [LONG_TEXT],
    vehicles: [WORST_CASE_VEHICLE],
  },
  tenYears: {
    historyDays: 3650,
    trackedRideCount: 3,
    routeNames: ['Lake loop'],
    vehicles: [
      { ...MOTORCYCLE, rideCount: 1500 },
      { ...BICYCLE, rideCount: 2500 },
      { ...CAR, rideCount: 1000 },
    ],
  },
} satisfies Record<string, SampleFleet>;
