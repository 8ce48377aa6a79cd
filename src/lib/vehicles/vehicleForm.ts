import { z } from 'zod';
import type { NumberFormatter } from '@/lib/format/numberFormatter';
import { type FormDefinition, keepStoredValue } from '@/lib/forms/formField';
import { createNameSchema } from '@/lib/forms/nameSchema';
import {
  createOptionalNumberField,
  getOdometerRules,
  getVolumeRules,
} from '@/lib/forms/numberFields';
import { type Vehicle, VEHICLE_TYPES, type VehicleType } from '@/lib/models';
import { MAX_VEHICLE_NAME_LENGTH } from './limits';
import { isVehicleNameTaken } from './vehicleName';

export interface VehicleInput {
  name: string;
  type: VehicleType;
  motorised: boolean;
  startOdometerM: string;
  tankCapacityL: string;
}

export type VehicleDetails = Pick<Vehicle, keyof VehicleInput>;

export function isMotorisedByDefault(type: VehicleType): boolean {
  return type !== 'bicycle' && type !== 'other';
}

/** Returns the names that a vehicle in use cannot take: those of the others in use. */
export function getTakenNames(vehicles: readonly Vehicle[], ownId?: string): string[] {
  return vehicles.filter(({ id, archived }) => !archived && id !== ownId).map(({ name }) => name);
}

export function createVehicleNameSchema(takenNames: readonly string[]): z.ZodString {
  return createNameSchema(MAX_VEHICLE_NAME_LENGTH).refine(
    (name) => !isVehicleNameTaken(name, takenNames),
    'You already have a vehicle with this name.',
  );
}

/** Defines the form that edits `vehicle`, or that adds one when `vehicle` is null. */
export function defineVehicleForm(
  formatter: NumberFormatter,
  vehicle: Vehicle | null,
  allVehicles: readonly Vehicle[],
): FormDefinition<VehicleInput, VehicleDetails> {
  const nameSchema = createVehicleNameSchema(
    vehicle?.archived ? [] : getTakenNames(allVehicles, vehicle?.id),
  );
  const odometer = createOptionalNumberField(
    formatter,
    vehicle?.startOdometerM ?? null,
    getOdometerRules(formatter),
  );
  const tank = createOptionalNumberField(
    formatter,
    vehicle?.tankCapacityL ?? null,
    getVolumeRules(formatter),
  );

  return {
    defaultValues: {
      name: vehicle?.name ?? '',
      type: vehicle?.type ?? 'motorcycle',
      motorised: vehicle?.motorised ?? true,
      startOdometerM: odometer.initialText,
      tankCapacityL: tank.initialText,
    },
    schema: z.preprocess(
      // The tank field is hidden without a motor: it keeps its stored value and cannot fail.
      (input: VehicleInput) =>
        input.motorised ? input : { ...input, tankCapacityL: tank.initialText },
      z.object({
        name: vehicle ? keepStoredValue(vehicle.name, vehicle.name, nameSchema).schema : nameSchema,
        type: z.enum(VEHICLE_TYPES),
        motorised: z.boolean(),
        startOdometerM: odometer.schema.transform((readingM) => readingM ?? 0),
        tankCapacityL: tank.schema,
      }),
    ),
  };
}
