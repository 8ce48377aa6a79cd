import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { joinMeasurement, type Measurement } from '@/lib/format/numberFormatter';
import type { ProfilePoint } from '@/lib/rides/profiles';

const CHART_HEIGHT = 72;
const LINE_WIDTH = 2;

interface ProfileCardProps {
  title: string;
  points: ProfilePoint[];
  /** The values at the bottom and the top of the chart. */
  range: [number, number];
  formatValue(value: number): Measurement;
}

/** A value over the distance of a ride. It is hidden when there is no line to draw. */
export function ProfileCard({
  title,
  points,
  range,
  formatValue,
}: ProfileCardProps): ReactElement | null {
  const colors = useColors();
  const { size, onLayout } = useLayoutSize();
  if (points.length < 2) return null;

  const width = size?.width ?? 0;
  const getX = scaleLinear([points[0].distanceM, points[points.length - 1].distanceM], [0, width]);
  const getY = scaleLinear(range, [CHART_HEIGHT - LINE_WIDTH, LINE_WIDTH]).clamp(true);
  const createArea = area<ProfilePoint>()
    .x((point) => getX(point.distanceM))
    .y0(CHART_HEIGHT)
    .y1((point) => getY(point.value))
    .curve(curveMonotoneX);
  const rangeText = `${formatValue(range[0]).value}–${joinMeasurement(formatValue(range[1]))}`;

  return (
    <Card>
      <Row accessible style={styles.header}>
        <AppText variant="label">{title}</AppText>
        <AppText color="onSurfaceVariant">{rangeText}</AppText>
      </Row>
      <View aria-hidden onLayout={onLayout} style={styles.chart}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={createArea(points) ?? ''} fill={colors.primaryContainer} />
          <Path
            d={createArea.lineY1()(points) ?? ''}
            fill="none"
            stroke={colors.primary}
            strokeWidth={LINE_WIDTH}
          />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
});
