import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { VehicleForm } from '@/components/vehicle/VehicleForm';
import { useVehicles } from '@/hooks/useVehicles';

export default function NewVehicleScreen(): ReactElement {
  return (
    <Screen>
      <BackHeader title="New vehicle" />
      <QueryContent query={useVehicles()} skeletonHeights={[78, 126, 78, 78]}>
        {(vehicles) => <VehicleForm vehicle={null} allVehicles={vehicles} />}
      </QueryContent>
    </Screen>
  );
}
