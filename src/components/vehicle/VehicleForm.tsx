import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ListCard } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { FormContent } from '@/components/common/FormContent';
import { SwitchField, TextField } from '@/components/common/FormFields';
import { insertVehicle, updateVehicle } from '@/db/vehicleRepository';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormScreen } from '@/hooks/useFormScreen';
import { useServices } from '@/hooks/useServices';
import {
  type Vehicle,
  VEHICLE_TYPES,
  type VehicleType,
  type VehicleWithTotals,
} from '@/lib/models';
import {
  defineVehicleForm,
  isMotorisedByDefault,
  type VehicleDetails,
} from '@/lib/vehicles/vehicleForm';
import { VehicleRemovalActions } from './VehicleRemovalActions';
import { VEHICLE_TYPE_DISPLAY } from './vehicleTypes';

interface VehicleFormProps {
  /** Null for a new vehicle. */
  vehicle: VehicleWithTotals | null;
  allVehicles: readonly Vehicle[];
  onInserted?(vehicleId: string): void;
}

export function VehicleForm({ vehicle, allVehicles, onInserted }: VehicleFormProps): ReactElement {
  const formatter = useFormatter();
  const { createId, getNowMs } = useServices().adapters;
  const form = useDefinedForm(defineVehicleForm(formatter, vehicle, allVehicles));
  const { control, setValue } = form;
  const [selectedType, isMotorised] = useWatch({ control, name: ['type', 'motorised'] });

  const formScreen = useFormScreen(form, async (sql, details: VehicleDetails) => {
    if (vehicle) return updateVehicle(sql, vehicle.id, details);
    const id = createId();
    const createdAt = new Date(getNowMs()).toISOString();
    await insertVehicle(sql, { ...details, id, odometerReadAt: null, archived: false, createdAt });
    onInserted?.(id);
  });

  function selectType(type: VehicleType): void {
    if (type === selectedType) return;
    setValue('type', type, { shouldDirty: true });
    setValue('motorised', isMotorisedByDefault(type), { shouldDirty: true });
  }

  return (
    <FormContent {...formScreen}>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Model or nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label="Type">
        <ChipGroup>
          {VEHICLE_TYPES.map((type) => (
            <Chip
              key={type}
              {...VEHICLE_TYPE_DISPLAY[type]}
              isSelected={type === selectedType}
              onPress={() => selectType(type)}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        control={control}
        name="startOdometerM"
        label="Starting odometer"
        hint="Rides that you record are added to this reading."
        placeholder="0"
        suffix={formatter.units.distance.symbol}
        inputMode="decimal"
      />
      <ListCard>
        <SwitchField control={control} name="motorised" label="Motorised" hint="Has a fuel log" />
      </ListCard>
      {isMotorised && (
        <TextField
          control={control}
          name="tankCapacityL"
          label="Tank size"
          hint="Used to estimate the range you have left."
          placeholder="Optional"
          suffix={formatter.units.volume.symbol}
          inputMode="decimal"
        />
      )}
      {vehicle && <VehicleRemovalActions vehicle={vehicle} leaveGuard={formScreen.leaveGuard} />}
    </FormContent>
  );
}
