import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TouchableCard } from '@/components/common/Card';
import { Icon, IconCircle } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Fill } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { VEHICLE_TYPE_DISPLAY } from '@/components/vehicle/vehicleTypes';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useVehicleReadings } from '@/hooks/useVehicleReadings';
import { useActiveVehicles } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { VehicleWithTotals } from '@/lib/models';

function VehicleOptions({
  selectedId,
  onDone,
}: {
  selectedId: string;
  onDone(): void;
}): ReactElement {
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const vehicles = useActiveVehicles();
  return (
    <>
      <View role="radiogroup">
        {vehicles?.map(({ id, name, type, totalOdometerM }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            title={name}
            description={joinMeasurement(formatter.formatOdometer(totalOdometerM))}
            leading={<IconCircle name={VEHICLE_TYPE_DISPLAY[type].icon} />}
            trailing={id === selectedId && <Icon name="check" color="primary" />}
            onPress={() => {
              updateSettings({ lastVehicleId: id });
              onDone();
            }}
          />
        ))}
      </View>
      <Button
        label="Add vehicle"
        icon="plus"
        variant="outlined"
        onPress={() => {
          onDone();
          router.push('/vehicle/new?select=true');
        }}
      />
    </>
  );
}

export function VehicleSwitcher({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const readingsText = useVehicleReadings(vehicle);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <TouchableCard
        label={`Switch vehicle. ${vehicle.name}, ${readingsText}`}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <IconCircle name={VEHICLE_TYPE_DISPLAY[vehicle.type].icon} />
        <Fill>
          <AppText variant="rowTitle" numberOfLines={1}>
            {vehicle.name}
          </AppText>
          <AppText color="onSurfaceVariant">{readingsText}</AppText>
        </Fill>
        <Icon name="unfold-more-horizontal" color="onSurfaceVariant" />
      </TouchableCard>
      <Sheet isVisible={isOpen} title="Choose a vehicle" onDismiss={close}>
        <VehicleOptions selectedId={vehicle.id} onDone={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
