import type { ReactElement } from 'react';
import { Chip } from '@/components/common/Chip';
import type { Vehicle } from '@/lib/models';
import { VEHICLE_TYPE_DISPLAY } from './vehicleTypes';

interface VehicleChipsProps {
  vehicles: readonly Vehicle[];
  selectedId: string | null;
  onSelect(vehicleId: string): void;
}

/** One chip per vehicle, for a `ChipGroup` or a horizontal scroll view. */
export function VehicleChips({
  vehicles,
  selectedId,
  onSelect,
}: VehicleChipsProps): ReactElement[] {
  return vehicles.map((vehicle) => (
    <Chip
      key={vehicle.id}
      label={vehicle.name}
      icon={VEHICLE_TYPE_DISPLAY[vehicle.type].icon}
      isSelected={vehicle.id === selectedId}
      onPress={() => onSelect(vehicle.id)}
    />
  ));
}
