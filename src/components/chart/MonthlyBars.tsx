import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Fill, Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { spacing, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { convertToUnit } from '@/lib/format/units';
import type { CalendarMonth, MonthlyDistance } from '@/lib/vehicles/monthlyDistances';

const PLOT_HEIGHT = 148;
/** Above and below the bars, for the half of an axis label that overhangs its grid line. */
const PLOT_INSET = typography.caption.lineHeight / 2;
const BAR_WIDTH_FRACTION = 0.64;
const BAR_RADIUS = 3;
/** Keeps a month with one short ride distinct from an empty month. */
const MIN_BAR_HEIGHT = 3;
/** In display units. Keeps the ticks of a nearly empty chart on whole numbers. */
const MIN_AXIS_MAXIMUM = 10;

interface MonthlyBarsProps {
  months: readonly MonthlyDistance[];
  selectedMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
}

/** A bar chart in which each month's column is a button that announces its distance. */
export function MonthlyBars({ months, selectedMonth, onSelect }: MonthlyBarsProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const values = months.map(({ distanceM }) => convertToUnit(distanceM, formatter.units.distance));
  const getY = scaleLinear()
    .domain([0, Math.max(MIN_AXIS_MAXIMUM, ...values)])
    .range([PLOT_HEIGHT - PLOT_INSET, PLOT_INSET])
    .nice(4);
  const [, axisMaximum] = getY.domain();
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  // react-native-svg caches the path of a percentage length, which would not follow a rotation.
  const { size, onLayout } = useLayoutSize();
  const width = size?.width ?? 0;
  const columnWidth = width / months.length;

  return (
    <Row style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <AppText key={tick} variant="caption" maxFontSizeMultiplier={1}>
            {formatter.formatNumber(tick, Number.isInteger(tick) ? 0 : 1)}
          </AppText>
        ))}
      </View>
      <Fill onLayout={onLayout}>
        <Svg aria-hidden width={width} height={PLOT_HEIGHT} style={styles.plot}>
          {ticks.map(getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.outlineVariant} />
          ))}
          {months.map(({ month }, index) => {
            if (values[index] === 0) return null;
            const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(values[index]));
            return (
              <Rect
                key={month}
                x={(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnWidth}
                y={getY(0) - height}
                width={BAR_WIDTH_FRACTION * columnWidth}
                height={height}
                rx={BAR_RADIUS}
                fill={month === selectedMonth ? colors.primary : colors.outline}
              />
            );
          })}
        </Svg>
        <Row testID="chart" role="radiogroup" aria-label="Months" style={styles.columns}>
          {months.map(({ month, distanceM }) => (
            <Touchable
              key={month}
              role="radio"
              label={`${formatter.formatDate(month, 'monthYear')}: ${joinMeasurement(formatter.formatDistance(distanceM))}`}
              aria-checked={month === selectedMonth}
              onPress={() => onSelect(month)}
              style={styles.column}
            >
              <AppText
                variant={month === selectedMonth ? 'label' : 'caption'}
                color={month === selectedMonth ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1}
              >
                {formatter.formatDate(month, 'monthInitial')}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', gap: spacing.sm },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { position: 'absolute' },
  columns: { gap: 0 },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT },
});
