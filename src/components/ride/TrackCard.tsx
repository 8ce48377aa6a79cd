import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/Icon';
import { Skeleton } from '@/components/common/QueryContent';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useTrackSamples } from '@/hooks/useRide';
import { TrackMap } from './TrackMap';

export const TRACK_CARD_HEIGHT = 200;

/** A ride's track, which a tap opens at full screen. */
export function TrackCard({ rideId }: { rideId: string }): ReactElement {
  const { data: samples, isPending, refetch } = useTrackSamples(rideId, 'overview');
  if (isPending) return <Skeleton height={TRACK_CARD_HEIGHT} />;

  return (
    <Card style={styles.card}>
      {samples ? (
        <TrackMap samples={samples} />
      ) : (
        <Button label="Load the track again" variant="text" onPress={() => refetch()} />
      )}
      {samples && samples.length > 0 && (
        <Touchable
          label="Show the map at full screen"
          onPress={() => router.push({ pathname: '/ride/[id]/map', params: { id: rideId } })}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.expandIcon}>
            <IconCircle
              name="arrow-expand"
              diameter={32}
              color="onSurfaceVariant"
              backgroundColor="surfaceVariant"
            />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: TRACK_CARD_HEIGHT, padding: 0, justifyContent: 'center', overflow: 'hidden' },
  expandIcon: { alignSelf: 'flex-end', margin: spacing.sm },
});
