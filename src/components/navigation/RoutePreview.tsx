import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { MapView } from '@/components/map/MapView';
import { spacing } from '@/constants/theme';
import { fitCamera } from '@/lib/geo/projection';
import { simplifyLine } from '@/lib/geo/simplifyLine';
import type { LatLon } from '@/lib/models';

/** About the width of the widest card, in points. */
const PREVIEW_RESOLUTION = 600;

/** The whole route in a card that takes the height its siblings leave. */
export function RoutePreview({ points }: { points: readonly LatLon[] }): ReactElement {
  const line = useMemo(() => simplifyLine(points, PREVIEW_RESOLUTION), [points]);
  return (
    <Card style={styles.card}>
      <MapView
        isInteractive={false}
        lines={[{ points: line, color: 'routeLine', width: 4 }]}
        markers={[]}
        getInitialCamera={(size) => fitCamera(line, size, spacing.xxl)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: 140, overflow: 'hidden' } });
