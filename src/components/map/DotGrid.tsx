import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import type { Size } from '@/lib/geo/projection';

const DOT_SPACING = 24;

/** The background of a map without tiles. */
export const DotGrid = memo(function DotGrid({ width, height }: Size) {
  const patternId = useId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle
            cx={DOT_SPACING / 2}
            cy={DOT_SPACING / 2}
            r={1}
            fill={useColors().outlineVariant}
          />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
});
