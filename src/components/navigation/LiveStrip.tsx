import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FigureValue } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { RIDE_STATE_DISPLAY } from '@/components/ride/RideStateBadge';
import { type ColorRole, iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { formatCompactStopwatch } from '@/lib/format/duration';
import {
  joinMeasurement,
  type Measurement,
  type NumberFormatter,
} from '@/lib/format/numberFormatter';
import { convertToUnit } from '@/lib/format/units';

/** The smallest distance, in display units, that rounds to 100.0 at one decimal. */
const WHOLE_DISTANCE_THRESHOLD = 99.95;

/** At most four characters, so that three 48-point figures fit a 360-point screen. */
function formatCompactDistance(distanceM: number, formatter: NumberFormatter): Measurement {
  const unit = formatter.units.distance;
  const distance = convertToUnit(distanceM, unit);
  return distance < WHOLE_DISTANCE_THRESHOLD
    ? formatter.formatDistance(distanceM)
    : { value: formatter.formatInput(distance, 0), unit: unit.symbol };
}

interface StripFigureProps {
  name: string;
  measurement: Measurement;
  /** Shown under the digits, in the position of their unit. */
  caption?: string;
  isPaused?: boolean;
}

function StripFigure({ name, measurement, caption, isPaused }: StripFigureProps): ReactElement {
  const color: ColorRole | undefined = isPaused ? 'warning' : undefined;
  const label = `${name}: ${joinMeasurement(measurement)}`;
  return (
    <View accessible aria-label={isPaused ? `${label}, ${caption}` : label}>
      <FigureValue size="live" color={color} value={caption ? measurement : measurement.value} />
      <Row style={styles.caption}>
        {isPaused && <Icon name="pause" size={iconSizes.small} color={color} />}
        <AppText variant="label" color={color}>
          {caption ?? measurement.unit}
        </AppText>
      </Row>
    </View>
  );
}

/** Speed, distance and moving time. The time's caption tells when the ride is paused. */
export function LiveStrip(): ReactElement {
  const formatter = useFormatter();
  const speedMps = useRecorder((state) => state.speedMps);
  const { distanceM, movingTimeS } = useRecorder((state) => state.totals);
  const rideState = useRecorder((state) => state.rideState);
  const isPaused = rideState === 'paused' || rideState === 'autoPaused';

  return (
    <Row style={styles.strip}>
      <StripFigure name="Speed" measurement={formatter.formatSpeed(speedMps)} />
      <StripFigure name="Distance" measurement={formatCompactDistance(distanceM, formatter)} />
      <StripFigure
        name="Moving time"
        measurement={formatCompactStopwatch(movingTimeS)}
        caption={isPaused ? RIDE_STATE_DISPLAY[rideState].label : 'Moving'}
        isPaused={isPaused}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'space-between', alignItems: 'flex-start', gap: 0 },
  caption: { height: 20, gap: 0, marginTop: -spacing.xs },
});
