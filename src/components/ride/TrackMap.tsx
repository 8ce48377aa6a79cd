import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapLine, MapMarker } from '@/adapters/mapTypes';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MapView } from '@/components/map/MapView';
import { iconSizes, spacing } from '@/constants/theme';
import { fitCamera } from '@/lib/geo/projection';
import type { TrackSample } from '@/lib/rides/profiles';
import { splitSegments } from '@/lib/rides/splitSegments';

const TRACK_WIDTH = 4;

interface TrackMapProps {
  samples: TrackSample[];
  isInteractive?: boolean;
}

/** Fills its parent with a map of a recorded track. */
export function TrackMap({ samples, isInteractive = false }: TrackMapProps): ReactElement {
  const lines = useMemo(
    () =>
      splitSegments(samples).map((points): MapLine => ({
        points,
        color: 'routeLine',
        width: TRACK_WIDTH,
      })),
    [samples],
  );

  if (samples.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="map-marker-off-outline" size={iconSizes.large} color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant">No track was recorded</AppText>
      </View>
    );
  }
  const markers: MapMarker[] = [
    { kind: 'start', position: samples[0] },
    { kind: 'end', position: samples[samples.length - 1] },
  ];
  return (
    <MapView
      lines={lines}
      markers={markers}
      isInteractive={isInteractive}
      getInitialCamera={(size) => fitCamera(samples, size, spacing.xl)}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
