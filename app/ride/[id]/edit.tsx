import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RideForm } from '@/components/ride/RideForm';
import { useRide } from '@/hooks/useRide';

export default function EditRideScreen(): ReactElement {
  const rideQuery = useRide(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <BackHeader title="Edit ride" />
      <QueryContent query={rideQuery} skeletonHeights={[78, 96, 70]} recordName="Ride">
        {(ride) => <RideForm ride={ride} />}
      </QueryContent>
    </Screen>
  );
}
