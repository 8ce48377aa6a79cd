import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RideActions } from '@/components/ride/RideActions';
import { RideDetail } from '@/components/ride/RideDetail';
import { TRACK_CARD_HEIGHT } from '@/components/ride/TrackCard';
import { useRide } from '@/hooks/useRide';
import { getRideTitle } from '@/lib/rides/rideTitle';

export default function RideDetailScreen(): ReactElement {
  const rideQuery = useRide(useLocalSearchParams<{ id: string }>().id);
  const ride = rideQuery.data;
  return (
    <Screen>
      <BackHeader title={ride ? getRideTitle(ride) : 'Ride'}>
        {ride && <RideActions ride={ride} />}
      </BackHeader>
      <QueryContent
        query={rideQuery}
        skeletonHeights={[TRACK_CARD_HEIGHT, 240, 130]}
        recordName="Ride"
      >
        {(loadedRide) => <RideDetail ride={loadedRide} />}
      </QueryContent>
    </Screen>
  );
}
