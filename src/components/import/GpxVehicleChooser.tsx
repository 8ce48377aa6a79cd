import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { VehicleChips } from '@/components/vehicle/VehicleChips';
import { getOdometerAfterImport } from '@/lib/gpx/odometerAfterImport';
import type { VehicleWithTotals } from '@/lib/models';
import type { GpxSelection } from '@/services/gpx/types';
import { OdometerChange } from './OdometerChange';

const EARLIER_RIDES_NOTE =
  'Rides from before you last set this odometer are in it already, so they do not count twice.';

interface GpxVehicleChooserProps {
  vehicles: readonly VehicleWithTotals[];
  selection: GpxSelection;
  onSelect(vehicleId: string): void;
}

/** The vehicle that takes the imported rides, and their effect on its odometer. */
export function GpxVehicleChooser({
  vehicles,
  selection,
  onSelect,
}: GpxVehicleChooserProps): ReactElement {
  const vehicle = vehicles.find(({ id }) => id === selection.vehicleId);
  if (vehicle === undefined) {
    return (
      <Notice
        icon="garage-variant"
        title="Rides need a vehicle"
        message="Add the vehicle that you rode. Your files will wait here."
      >
        <Button label="Add vehicle" icon="plus" onPress={() => router.push('/vehicle/new')} />
      </Notice>
    );
  }

  const rides = selection.rideTracks.flatMap(({ ride }) => ride ?? []);
  const { startOdometerM, totalOdometerM } = getOdometerAfterImport(vehicle, rides);
  return (
    <>
      <Section title="Add to">
        <ChipGroup>
          <VehicleChips vehicles={vehicles} selectedId={vehicle.id} onSelect={onSelect} />
        </ChipGroup>
      </Section>
      <OdometerChange
        beforeM={vehicle.totalOdometerM}
        afterM={totalOdometerM}
        note={startOdometerM < vehicle.startOdometerM ? EARLIER_RIDES_NOTE : undefined}
      />
    </>
  );
}
