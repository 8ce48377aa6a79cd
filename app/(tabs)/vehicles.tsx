import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { TitleHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { FirstVehiclePrompt } from '@/components/vehicle/FirstVehiclePrompt';
import { VehicleList } from '@/components/vehicle/VehicleList';
import { useVehicles } from '@/hooks/useVehicles';

export default function VehiclesScreen(): ReactElement {
  const query = useVehicles();
  return (
    <Screen isTab>
      <TitleHeader title="Vehicles">
        {Boolean(query.data?.length) && (
          <Button label="Add" icon="plus" onPress={() => router.push('/vehicle/new')} />
        )}
      </TitleHeader>
      <QueryContent query={query} skeletonHeights={[196, 196]}>
        {(vehicles) =>
          vehicles.length > 0 ? <VehicleList vehicles={vehicles} /> : <FirstVehiclePrompt />
        }
      </QueryContent>
    </Screen>
  );
}
