import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { VehicleForm } from '@/components/vehicle/VehicleForm';
import { useVehicles } from '@/hooks/useVehicles';

export default function EditVehicleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: allVehicles, isError, refetch } = useVehicles();
  const vehicle = allVehicles?.find((candidate) => candidate.id === id);
  const data = allVehicles && (vehicle ? { vehicle, allVehicles } : null);
  return (
    <Screen>
      <BackHeader title="Edit vehicle" />
      <QueryContent
        query={{ data, isError, refetch }}
        skeletonHeights={[78, 126, 78, 78]}
        recordName="Vehicle"
      >
        {(formProps) => <VehicleForm {...formProps} />}
      </QueryContent>
    </Screen>
  );
}
