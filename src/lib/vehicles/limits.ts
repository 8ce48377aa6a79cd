import { METRES_PER_KILOMETRE } from '@/lib/format/units';

/** In UTF-16 code units, as `String.length` counts. */
export const MAX_VEHICLE_NAME_LENGTH = 40;

export const MAX_ODOMETER_M = 2_000_000 * METRES_PER_KILOMETRE;

/** Limits both a tank's capacity and the volume of one fill-up. */
export const MAX_FUEL_VOLUME_L = 500;
