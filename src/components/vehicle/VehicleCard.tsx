import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider, TouchableCard } from '@/components/common/Card';
import { Figure, FigureValue } from '@/components/common/Figure';
import { IconCircle } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { TaskStatusLine } from '@/components/maintenance/TaskStatusLine';
import { spacing, touchTargets } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useFuelSummary } from '@/hooks/useFuelSummary';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useMostUrgentTask } from '@/hooks/useMaintenance';
import { formatCount, joinMeasurement } from '@/lib/format/numberFormatter';
import { formatAverageConsumption } from '@/lib/fuel/fuelFigures';
import { describeTask } from '@/lib/maintenance/taskText';
import type { VehicleWithTotals } from '@/lib/models';
import { openVehicleDetail, openVehicleForm } from './vehicleRoutes';
import { VEHICLE_TYPE_DISPLAY } from './vehicleTypes';

export function VehicleCard({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const formatter = useFormatter();
  const { avgConsumptionLPer100Km } = useFuelSummary(vehicle);
  const urgentTask = useMostUrgentTask(vehicle.id, useLiveOdometer(vehicle, useIsFocused()));
  const typeDisplay = VEHICLE_TYPE_DISPLAY[vehicle.type];
  const odometer = formatter.formatOdometer(vehicle.totalOdometerM);
  const buttonCount = vehicle.motorised ? 2 : 1;
  const labelParts = [
    vehicle.name,
    typeDisplay.label,
    joinMeasurement(odometer),
    formatCount(formatter, vehicle.rideCount, 'ride'),
    urgentTask && describeTask(formatter, urgentTask),
  ];

  return (
    <View>
      <TouchableCard
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openVehicleDetail(vehicle.id)}
        style={styles.card}
      >
        <Row
          style={[styles.header, { paddingRight: buttonCount * touchTargets.regular - spacing.md }]}
        >
          <IconCircle name={typeDisplay.icon} />
          <TextScaleLimit value={textScaleLimits.narrowColumn}>
            <Fill>
              <AppText variant="heading">{vehicle.name}</AppText>
              <AppText variant="secondary">{typeDisplay.label}</AppText>
            </Fill>
          </TextScaleLimit>
        </Row>
        <FigureValue value={odometer} size="large" />
        <Row style={styles.figures}>
          <Figure
            label="Rides"
            value={formatter.formatNumber(vehicle.rideCount)}
            style={styles.rideCount}
          />
          <Figure
            label="In app"
            value={formatter.formatDistance(vehicle.appDistanceM)}
            style={styles.appDistance}
          />
          {vehicle.motorised && (
            <Figure
              label="Average"
              value={formatAverageConsumption(formatter, avgConsumptionLPer100Km)}
            />
          )}
        </Row>
        {urgentTask && (
          <>
            <Divider />
            <TaskStatusLine progress={urgentTask} />
          </>
        )}
      </TouchableCard>
      {/* The buttons overlay the card: a screen reader cannot reach a control inside another. */}
      <Row style={styles.buttons}>
        {vehicle.motorised && (
          <IconButton
            icon="gas-station-outline"
            label={`Add fill-up for ${vehicle.name}`}
            onPress={() =>
              router.push({ pathname: '/fuel/new', params: { vehicleId: vehicle.id } })
            }
          />
        )}
        <IconButton
          icon="pencil-outline"
          label={`Edit ${vehicle.name}`}
          onPress={() => openVehicleForm(vehicle.id)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { alignItems: 'flex-start' },
  figures: { flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  // Minimum widths align the columns of all cards, and let long figures wrap.
  rideCount: { minWidth: 56 },
  appDistance: { minWidth: 96 },
  buttons: { position: 'absolute', top: spacing.lg, right: spacing.xs, gap: 0 },
});
