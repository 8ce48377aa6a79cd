import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RideSummary } from '@/components/ride/RideSummary';
import { TRACK_CARD_HEIGHT } from '@/components/ride/TrackCard';
import { useRide } from '@/hooks/useRide';
import { useServices } from '@/hooks/useServices';

export default function RideSummaryScreen(): ReactElement {
  const { rideRecorder } = useServices();
  // Read once: the recorder is reset by Save and Discard while this screen is still sliding away.
  const [{ currentRide, rideState, totals }] = useState(rideRecorder.store.getState);
  const rideQuery = useRide(currentRide?.id ?? '');

  if (!currentRide || rideState !== 'idle') return <Redirect href="/" />;
  return (
    <Screen>
      <QueryContent
        query={rideQuery}
        skeletonHeights={[48, TRACK_CARD_HEIGHT, 240]}
        recordName="Ride"
      >
        {/* After a failed write, the recorder's totals are ahead of the stored ones. */}
        {(ride) => <RideSummary ride={{ ...ride, ...totals }} />}
      </QueryContent>
    </Screen>
  );
}
