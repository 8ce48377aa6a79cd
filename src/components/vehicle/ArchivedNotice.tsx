import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { updateVehicle } from '@/db/vehicleRepository';
import { type Action, useDatabaseAction } from '@/hooks/useAction';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useVehicles } from '@/hooks/useVehicles';
import type { Vehicle } from '@/lib/models';
import { createVehicleNameSchema, getTakenNames } from '@/lib/vehicles/vehicleForm';
import { getUniqueVehicleName, isVehicleNameTaken } from '@/lib/vehicles/vehicleName';

interface RenameFormProps {
  name: string;
  takenNames: readonly string[];
  restore: Action<string>;
}

function RenameForm({ name, takenNames, restore }: RenameFormProps): ReactElement {
  const { control, handleSubmit } = useDefinedForm({
    defaultValues: { name: getUniqueVehicleName(name, takenNames) },
    schema: z.object({ name: createVehicleNameSchema(takenNames) }),
  });
  return (
    <>
      <AppText color="onSurfaceVariant">Another vehicle is now called {name}.</AppText>
      <TextField control={control} name="name" label="Name" autoCorrect={false} />
      <Button
        label="Rename and restore"
        size="large"
        isBusy={restore.isPending}
        onPress={handleSubmit((values) => restore.run(values.name))}
      />
    </>
  );
}

/** Offers to restore an archived vehicle, under a new name if its own has been taken. */
export function ArchivedNotice({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const allVehicles = useVehicles().data;
  const [isRenaming, setIsRenaming] = useState(false);
  const restore = useDatabaseAction(
    (sql, name: string) => updateVehicle(sql, vehicle.id, { name, archived: false }),
    { successMessage: 'Vehicle restored' },
  );
  if (!allVehicles) return null;
  const takenNames = getTakenNames(allVehicles, vehicle.id);

  function restoreOrRename(): void {
    if (isVehicleNameTaken(vehicle.name, takenNames)) setIsRenaming(true);
    else restore.run(vehicle.name);
  }

  return (
    <>
      <Notice
        icon="archive-outline"
        tone="neutral"
        title="Archived"
        message="Its history is kept. Restore it to ride it again."
      >
        <Button label="Restore vehicle" isBusy={restore.isPending} onPress={restoreOrRename} />
      </Notice>
      <Sheet
        isVisible={isRenaming}
        title="Choose a new name"
        onDismiss={() => setIsRenaming(false)}
      >
        <RenameForm name={vehicle.name} takenNames={takenNames} restore={restore} />
      </Sheet>
    </>
  );
}
