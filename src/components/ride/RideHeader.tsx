import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsRideActive, useRecorder } from '@/hooks/useRecorder';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { RideStateBadge } from './RideStateBadge';

const SIGNAL_DISPLAY = {
  available: { icon: 'crosshairs-gps', color: 'onSurfaceVariant', label: 'GPS' },
  searching: { icon: 'crosshairs-question', color: 'warning', label: 'Finding GPS' },
  lost: { icon: 'crosshairs-off', color: 'error', label: 'No GPS signal' },
} as const;

function GpsStatus(): ReactElement {
  const formatter = useFormatter();
  const { icon, color, label } = SIGNAL_DISPLAY[useRecorder((state) => state.signal)];
  const accuracyText = useRecorder(({ signal, latestFix }) =>
    signal === 'available' && latestFix
      ? ` ±${joinMeasurement(formatter.formatShortDistance(latestFix.accuracyM))}`
      : '',
  );
  return (
    <Row style={styles.gpsStatus}>
      <Icon name={icon} size={iconSizes.small} color={color} />
      <AppText variant="secondaryStrong" color={color}>
        {label + accuracyText}
      </AppText>
    </Row>
  );
}

/** `children` go between the state badge and the GPS status. */
export function RideHeader({ children }: { children?: ReactNode }): ReactElement {
  const isRideActive = useIsRideActive();
  return (
    <Row style={styles.header}>
      {!isRideActive && (
        <AppText variant="screenTitle" color="primary" role="heading">
          Waywiser
        </AppText>
      )}
      <RideStateBadge />
      {children}
      {isRideActive && <GpsStatus />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg, justifyContent: 'space-between' },
  gpsStatus: { gap: 6 },
});
