import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { VehicleChips } from '@/components/vehicle/VehicleChips';
import { VEHICLE_TYPE_DISPLAY } from '@/components/vehicle/vehicleTypes';
import type { LogPreview } from '@/hooks/useFuelImportPreview';
import { type Destination, NEW_VEHICLE_DESTINATION } from '@/lib/fuelCsv/importPlan';
import type { Vehicle } from '@/lib/models';
import { FuelPlanCard } from './FuelPlanCard';
import { FuelPlanProblems } from './FuelPlanProblems';
import { OdometerChange } from './OdometerChange';

const TYPE_OPTIONS = (['car', 'motorcycle', 'scooter'] as const).map((type) => ({
  value: type,
  label: VEHICLE_TYPE_DISPLAY[type].label,
}));

interface FuelLogSectionProps extends LogPreview {
  /** The stored vehicles that this log can go to. */
  vehicles: readonly Vehicle[];
  isOneOfSeveral: boolean;
  onChangeDestination(destination: Destination): void;
}

/** The preview of one vehicle's rows: where they go, and what that changes. */
export function FuelLogSection({
  log,
  destination,
  plan,
  vehicles,
  isOneOfSeveral,
  onChangeDestination,
}: FuelLogSectionProps): ReactElement {
  return (
    <Section title={isOneOfSeveral ? `Add “${log.vehicleName}” to` : 'Add to'}>
      <ChipGroup>
        <Chip
          label="New vehicle"
          icon="plus"
          isSelected={destination.kind === 'new'}
          onPress={() => onChangeDestination(NEW_VEHICLE_DESTINATION)}
        />
        <VehicleChips
          vehicles={vehicles}
          selectedId={destination.kind === 'existing' ? destination.vehicleId : null}
          onSelect={(vehicleId) => onChangeDestination({ kind: 'existing', vehicleId })}
        />
        {isOneOfSeveral && (
          <Chip
            label="Leave out"
            icon="close"
            isSelected={destination.kind === 'none'}
            onPress={() => onChangeDestination({ kind: 'none' })}
          />
        )}
      </ChipGroup>
      {destination.kind === 'new' && (
        <Field label="Type">
          <SegmentedControl
            label="Type of the new vehicle"
            options={TYPE_OPTIONS}
            value={destination.type}
            onChange={(type) => onChangeDestination({ kind: 'new', type })}
          />
        </Field>
      )}
      {plan && (
        <>
          <FuelPlanCard plan={plan} />
          <OdometerChange
            beforeM={plan.odometerBeforeM}
            afterM={plan.odometerAfterM}
            note={
              plan.odometerAfterM > plan.odometerBeforeM
                ? 'The odometer moves up to the latest fill-up.'
                : 'The odometer already covers these fill-ups.'
            }
          />
          <FuelPlanProblems plan={plan} />
        </>
      )}
    </Section>
  );
}
