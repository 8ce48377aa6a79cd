import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { TextField } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { spacing } from '@/constants/theme';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useSetOdometer } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { VehicleWithTotals } from '@/lib/models';
import { defineOdometerForm } from '@/lib/vehicles/odometerForm';

interface OdometerFormProps {
  vehicle: VehicleWithTotals;
  onDone(): void;
}

function OdometerForm({ vehicle, onDone }: OdometerFormProps): ReactElement {
  const formatter = useFormatter();
  const odometerM = useLiveOdometer(vehicle);
  const setOdometer = useSetOdometer(vehicle.id);
  const { control, formState, handleSubmit } = useDefinedForm(
    defineOdometerForm(formatter, odometerM, odometerM - vehicle.startOdometerM),
  );
  const { isDirty } = formState;

  async function saveReading({ readingM }: { readingM: number }): Promise<void> {
    if (!isDirty || (await setOdometer.run(readingM))) onDone();
  }

  return (
    <>
      <TextField
        control={control}
        name="readingM"
        label="Dashboard reading"
        hint="Catches up on distance you covered without the app. Your rides stay as they are."
        suffix={formatter.units.distance.symbol}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <Button
        label="Save"
        size="large"
        isBusy={setOdometer.isPending}
        onPress={handleSubmit(saveReading)}
      />
    </>
  );
}

export function OdometerCard({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const formatter = useFormatter();
  const [isUpdating, setIsUpdating] = useState(false);
  const startText = joinMeasurement(formatter.formatOdometer(vehicle.startOdometerM));
  const recordedText = joinMeasurement(formatter.formatDistance(vehicle.appDistanceM));
  const unsavedDistanceM = useLiveOdometer(vehicle) - vehicle.totalOdometerM;
  return (
    <Card style={styles.card}>
      <Figure
        label="Total odometer"
        value={formatter.formatOdometer(vehicle.totalOdometerM)}
        size="large"
      />
      <AppText variant="secondary">{`${startText} at start + ${recordedText} recorded`}</AppText>
      {unsavedDistanceM > 0 && (
        <AppText variant="secondary">{`Your ride in progress adds ${joinMeasurement(formatter.formatDistance(unsavedDistanceM))} when you save it.`}</AppText>
      )}
      <Button
        label="Update odometer"
        icon="counter"
        variant="tonal"
        onPress={() => setIsUpdating(true)}
        style={styles.button}
      />
      <Sheet isVisible={isUpdating} title="Update odometer" onDismiss={() => setIsUpdating(false)}>
        <OdometerForm vehicle={vehicle} onDone={() => setIsUpdating(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 }, button: { marginTop: spacing.md } });
