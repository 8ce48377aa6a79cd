import type { LocationAccess } from '@/adapters/types';
import type { VehicleWithTotals } from '@/lib/models';
import { useLocationAccess } from './useLocationAccess';
import { useRecorder } from './useRecorder';
import { useSetting } from './useSettings';
import { useActiveVehicles } from './useVehicles';

export type StartBlocker = 'noVehicle' | Exclude<LocationAccess, 'granted'>;

export interface RideReadiness {
  /** The vehicle of the current ride, or else the one that Start would use. */
  vehicle: VehicleWithTotals | undefined;
  /** What keeps a ride from starting; null when nothing does, and while that is being checked. */
  blocker: StartBlocker | null;
  canStart: boolean;
}

export function useRideReadiness(): RideReadiness {
  const vehicles = useActiveVehicles();
  const access = useLocationAccess();
  const lastVehicleId = useSetting('lastVehicleId');
  const vehicleId = useRecorder((state) => state.currentRide?.vehicleId) ?? lastVehicleId;
  const vehicle = vehicles?.find(({ id }) => id === vehicleId) ?? vehicles?.[0];

  if (!vehicles || !access) return { vehicle, blocker: null, canStart: false };
  if (!vehicle) return { vehicle, blocker: 'noVehicle', canStart: false };
  if (access !== 'granted') return { vehicle, blocker: access, canStart: false };
  return { vehicle, blocker: null, canStart: true };
}
