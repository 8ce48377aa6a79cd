import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { VEHICLE_TYPE_DISPLAY } from '@/components/vehicle/vehicleTypes';
import { spacing } from '@/constants/theme';
import { useVehicleReadings } from '@/hooks/useVehicleReadings';
import type { VehicleWithTotals } from '@/lib/models';

/** The vehicle of the running ride, which cannot be switched, with its rising odometer. */
export function RideVehicleLine({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  return (
    <Row style={styles.line}>
      <Icon name={VEHICLE_TYPE_DISPLAY[vehicle.type].icon} color="onSurfaceVariant" />
      <Fill style={styles.texts}>
        <AppText variant="bodyStrong" color="onSurfaceVariant" numberOfLines={1}>
          {vehicle.name}
        </AppText>
        <AppText color="onSurfaceVariant">{useVehicleReadings(vehicle)}</AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
