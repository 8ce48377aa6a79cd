import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetOdometer } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';

interface UpdateOdometerButtonProps {
  vehicleId: string;
  readingM: number;
  onUpdated(): void;
}

/** Offered under a reading that a form has rejected for being above the total odometer. */
export function UpdateOdometerButton({
  vehicleId,
  readingM,
  onUpdated,
}: UpdateOdometerButtonProps): ReactElement {
  const readingText = joinMeasurement(useFormatter().formatOdometer(readingM));
  const setOdometer = useSetOdometer(vehicleId);
  return (
    <Button
      label={`Update odometer to ${readingText}`}
      icon="counter"
      variant="tonal"
      isBusy={setOdometer.isPending}
      onPress={async () => {
        if (await setOdometer.run(readingM)) onUpdated();
      }}
    />
  );
}
