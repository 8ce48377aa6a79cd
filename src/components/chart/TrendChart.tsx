import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const CHART_HEIGHT = 64;
const POINT_RADIUS = 4;
const CHART_INSET = POINT_RADIUS + 2;

/** The value axis spans at least this fraction of the average each way, so noise stays flat. */
const MIN_AXIS_FRACTION = 0.05;

interface TrendChartProps {
  /** At least two values, oldest first. */
  values: readonly number[];
  average: number;
  /** What a screen reader announces in place of the drawing. */
  label: string;
}

/** A line through evenly spaced values, over a dashed line at their average. */
export function TrendChart({ values, average, label }: TrendChartProps): ReactElement {
  const colors = useColors();
  const { size, onLayout } = useLayoutSize();
  const width = size?.width ?? 0;
  const getX = scaleLinear([0, values.length - 1], [CHART_INSET, width - CHART_INSET]);
  const getY = scaleLinear(
    [
      Math.min(average * (1 - MIN_AXIS_FRACTION), ...values),
      Math.max(average * (1 + MIN_AXIS_FRACTION), ...values),
    ],
    [CHART_HEIGHT - CHART_INSET, CHART_INSET],
  );
  const points = values.map((value, index): [number, number] => [getX(index), getY(value)]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={{ height: CHART_HEIGHT }}
    >
      {size && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={getY(average)}
            y2={getY(average)}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
          <Path d={line()(points) ?? ''} fill="none" stroke={colors.primary} strokeWidth={2.5} />
          {points.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={POINT_RADIUS} fill={colors.primary} />
          ))}
        </Svg>
      )}
    </View>
  );
}
