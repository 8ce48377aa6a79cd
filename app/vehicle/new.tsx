import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { VehicleForm } from '@/components/vehicle/VehicleForm';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useVehicles } from '@/hooks/useVehicles';

/** With `?select=true`, the new vehicle becomes the one selected on the Ride screen. */
export default function NewVehicleScreen(): ReactElement {
  const { select } = useLocalSearchParams<{ select?: string }>();
  const updateSettings = useUpdateSettings();

  function selectIfRequested(vehicleId: string): void {
    if (select === 'true') updateSettings({ lastVehicleId: vehicleId });
  }

  return (
    <Screen>
      <BackHeader title="Add vehicle" />
      <QueryContent query={useVehicles()} skeletonHeights={[78, 126, 78, 78]}>
        {(vehicles) => (
          <VehicleForm vehicle={null} allVehicles={vehicles} onInserted={selectIfRequested} />
        )}
      </QueryContent>
    </Screen>
  );
}
