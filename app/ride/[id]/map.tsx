import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { TrackMap } from '@/components/ride/TrackMap';
import { radii } from '@/constants/theme';
import { useRide, useTrackSamples } from '@/hooks/useRide';
import { getRideTitle } from '@/lib/rides/rideTitle';

export default function RideMapScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rideQuery = useRide(id);
  const samplesQuery = useTrackSamples(id, 'detailed');
  const query = rideQuery.data === null ? { ...samplesQuery, data: null } : samplesQuery;
  return (
    <Screen isFullWidth>
      {/* On iOS 26 a swipe anywhere goes back, which would compete with panning the map. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <BackHeader title={rideQuery.data ? getRideTitle(rideQuery.data) : 'Ride'} />
      <QueryContent query={query} skeletonHeights={[560]} recordName="Ride">
        {(samples) => (
          <View style={styles.panel}>
            <TrackMap samples={samples} isInteractive />
          </View>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
});
