import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { DeleteButton } from '@/components/common/DeleteButton';
import { FormContent } from '@/components/common/FormContent';
import { TextField } from '@/components/common/FormFields';
import { IconCircle } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import {
  deleteMaintenanceRecord,
  insertMaintenanceRecord,
  updateMaintenanceRecord,
} from '@/db/maintenanceRepository';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormScreen } from '@/hooks/useFormScreen';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { defineRecordForm, type RecordDetails } from '@/lib/maintenance/recordForm';
import type { MaintenanceRecord, MaintenanceTask, VehicleWithTotals } from '@/lib/models';
import { ReadingFields } from './ReadingFields';

interface DeleteRecordButtonProps {
  record: MaintenanceRecord;
  taskName: string;
  leaveGuard: LeaveGuard;
}

function DeleteRecordButton({
  record,
  taskName,
  leaveGuard,
}: DeleteRecordButtonProps): ReactElement {
  const dateText = useFormatter().formatDate(record.date, 'dayYear');
  const deletion = useDeleteAction(
    (sql) => deleteMaintenanceRecord(sql, record.id),
    leaveGuard.leave,
    'Service record deleted',
  );
  return (
    <DeleteButton
      label="Delete record"
      action={deletion}
      dialog={{
        title: 'Delete this record?',
        message: `${taskName} on ${dateText} will no longer count as done.`,
      }}
    />
  );
}

interface RecordFormProps {
  vehicle: VehicleWithTotals;
  task: MaintenanceTask;
  /** Null to mark the task done. */
  record: MaintenanceRecord | null;
}

export function RecordForm({ vehicle, task, record }: RecordFormProps): ReactElement {
  const formatter = useFormatter();
  const { createId } = useServices().adapters;
  const now = { date: useToday(), odometerM: useLiveOdometer(vehicle) };
  const form = useDefinedForm(defineRecordForm(formatter, record, now));

  const formScreen = useFormScreen(
    form,
    (sql, details: RecordDetails) =>
      record
        ? updateMaintenanceRecord(sql, record.id, details)
        : insertMaintenanceRecord(sql, { ...details, id: createId(), taskId: task.id }),
    record ? 'Service record saved' : `${task.name} marked done`,
  );

  return (
    <FormContent {...formScreen}>
      <ListRow
        title={task.name}
        description={vehicle.name}
        leading={<IconCircle name="wrench-outline" />}
      />
      <FormProvider {...form}>
        <ReadingFields vehicle={vehicle} dateLabel="Date" odometerLabel="Odometer" />
      </FormProvider>
      <TextField
        control={form.control}
        name="cost"
        label="Cost"
        placeholder="Optional"
        suffix={formatter.currencySymbol}
        inputMode="decimal"
      />
      <TextField control={form.control} name="note" label="Note" placeholder="Optional" multiline />
      {record && (
        <DeleteRecordButton
          record={record}
          taskName={task.name}
          leaveGuard={formScreen.leaveGuard}
        />
      )}
    </FormContent>
  );
}
