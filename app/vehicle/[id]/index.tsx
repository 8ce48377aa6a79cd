import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { openVehicleForm } from '@/components/vehicle/vehicleRoutes';
import { VehicleTabs } from '@/components/vehicle/VehicleTabs';
import { useVehicle } from '@/hooks/useVehicles';

export default function VehicleDetailScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = useVehicle(id);
  return (
    <Screen>
      <BackHeader title={query.data?.name ?? 'Vehicle'}>
        {query.data && (
          <IconButton
            icon="pencil-outline"
            label="Edit vehicle"
            onPress={() => openVehicleForm(id)}
          />
        )}
      </BackHeader>
      <QueryContent query={query} skeletonHeights={[56, 184, 240, 220]} recordName="Vehicle">
        {(vehicle) => <VehicleTabs vehicle={vehicle} initialTab={tab} />}
      </QueryContent>
    </Screen>
  );
}
