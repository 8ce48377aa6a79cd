import type { IconName } from '@/components/common/Icon';
import type { VehicleType } from '@/lib/models';

export const VEHICLE_TYPE_DISPLAY: Record<VehicleType, { label: string; icon: IconName }> = {
  motorcycle: { label: 'Motorcycle', icon: 'motorbike' },
  car: { label: 'Car', icon: 'car-side' },
  scooter: { label: 'Scooter', icon: 'moped' },
  bicycle: { label: 'Bicycle', icon: 'bike' },
  other: { label: 'Other', icon: 'steering' },
};
