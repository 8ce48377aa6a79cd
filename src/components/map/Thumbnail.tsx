import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { fitCamera, getOffsetFromCenter } from '@/lib/geo/projection';
import { toSvgPath } from '@/lib/geo/svgPath';
import { decodeThumbnail } from '@/lib/geo/thumbnail';

const SIZE = 64;

/** Draws the outline that `encodeThumbnail` stored. */
export const Thumbnail = memo(function Thumbnail({ thumbnail }: { thumbnail: string }) {
  const colors = useColors();
  const positions = decodeThumbnail(thumbnail);

  function createPath(): string {
    const camera = fitCamera(positions, { width: SIZE, height: SIZE }, spacing.sm);
    return toSvgPath([positions.map((position) => getOffsetFromCenter(position, camera))]);
  }

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      {positions.length < 2 ? (
        <Icon name="map-marker-off-outline" color="onSurfaceVariant" />
      ) : (
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Path
            d={createPath()}
            fill="none"
            stroke={colors.routeLine}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
