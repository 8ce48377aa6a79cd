import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { DeleteButton } from '@/components/common/DeleteButton';
import { Notice } from '@/components/common/Notice';
import { archiveVehicle, deleteVehicle } from '@/db/vehicleRepository';
import type { VehicleRecordCounts } from '@/db/vehicleStatisticsRepository';
import { useDatabaseAction } from '@/hooks/useAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { type Formatter, useFormatter } from '@/hooks/useFormatter';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecorder } from '@/hooks/useRecorder';
import { useVehicleRecordCounts } from '@/hooks/useVehicles';
import { formatCount } from '@/lib/format/numberFormatter';
import type { VehicleWithTotals } from '@/lib/models';
import { returnToVehicles } from './vehicleRoutes';

function describeDeletion(
  formatter: Formatter,
  vehicle: VehicleWithTotals,
  counts: VehicleRecordCounts,
): string {
  const parts = Object.entries({
    ride: vehicle.rideCount,
    'fill-up': counts.fuelEntryCount,
    reminder: counts.maintenanceTaskCount,
    'service record': counts.maintenanceRecordCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(formatter, count, noun));
  if (parts.length === 0) return 'It has no rides, fill-ups or service records.';

  const listText = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  const archiveHint = vehicle.archived ? '' : ' To keep its history, archive the vehicle instead.';
  return `Its ${listText} will be deleted too. This cannot be undone.${archiveHint}`;
}

interface VehicleRemovalActionsProps {
  vehicle: VehicleWithTotals;
  leaveGuard: LeaveGuard;
}

/** Archive and Delete, at the end of a vehicle's form. */
export function VehicleRemovalActions({
  vehicle,
  leaveGuard,
}: VehicleRemovalActionsProps): ReactElement {
  const formatter = useFormatter();
  const counts = useVehicleRecordCounts(vehicle.id).data;
  const hasUnsavedRide = useRecorder((state) => state.currentRide?.vehicleId === vehicle.id);
  const archive = useDatabaseAction((sql) => archiveVehicle(sql, vehicle.id), {
    successMessage: `${vehicle.name} archived. Its history is kept.`,
  });
  const deletion = useDeleteAction(
    (sql) => deleteVehicle(sql, vehicle.id),
    () => leaveGuard.leave(returnToVehicles),
    `${vehicle.name} deleted`,
  );

  async function archiveAndLeave(): Promise<void> {
    // The leave guard stays active, because archiving does not save the form.
    if (await archive.run()) returnToVehicles();
  }

  if (hasUnsavedRide) {
    return (
      <Notice
        icon="lock-outline"
        tone="neutral"
        title="A ride is in progress"
        message="Finish it before you archive or delete this vehicle."
      />
    );
  }
  return (
    <>
      {!vehicle.archived && (
        <Button
          label="Archive vehicle"
          icon="archive-outline"
          variant="outlined"
          isBusy={archive.isPending}
          onPress={archiveAndLeave}
        />
      )}
      {counts && (
        <DeleteButton
          label="Delete vehicle"
          action={deletion}
          dialog={{
            title: `Delete ${vehicle.name}?`,
            message: describeDeletion(formatter, vehicle, counts),
            confirmLabel: vehicle.rideCount > 0 ? 'Also delete its rides' : 'Delete',
          }}
        />
      )}
    </>
  );
}
