import { type ReactElement, useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { DeleteButton } from '@/components/common/DeleteButton';
import { FormContent } from '@/components/common/FormContent';
import { TextField } from '@/components/common/FormFields';
import {
  deleteMaintenanceTask,
  insertMaintenanceTask,
  updateMaintenanceTask,
} from '@/db/maintenanceRepository';
import { useDefinedForm } from '@/hooks/useDefinedForm';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormScreen } from '@/hooks/useFormScreen';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/lib/format/numberFormatter';
import { defineTaskForm, formatIntervalInput, type TaskDetails } from '@/lib/maintenance/taskForm';
import type { MaintenanceLog } from '@/lib/maintenance/taskProgress';
import type { TaskSuggestion } from '@/lib/maintenance/taskSuggestions';
import type { MaintenanceTask, VehicleWithTotals } from '@/lib/models';
import { ReadingFields } from './ReadingFields';
import { SuggestionChips } from './SuggestionChips';

interface DeleteTaskButtonProps {
  task: MaintenanceTask;
  recordCount: number;
  leaveGuard: LeaveGuard;
}

function DeleteTaskButton({ task, recordCount, leaveGuard }: DeleteTaskButtonProps): ReactElement {
  const recordsText = formatCount(useFormatter(), recordCount, 'service record');
  const deletion = useDeleteAction(
    (sql) => deleteMaintenanceTask(sql, task.id),
    leaveGuard.leave,
    'Reminder deleted',
  );
  const message =
    recordCount > 0
      ? `Its ${recordsText} will be deleted too. This cannot be undone.`
      : 'You will no longer be reminded of it.';
  return (
    <DeleteButton
      label="Delete reminder"
      action={deletion}
      dialog={{ title: `Delete ${task.name}?`, message }}
    />
  );
}

interface TaskFormProps {
  vehicle: VehicleWithTotals;
  log: MaintenanceLog;
  /** Null for a new task. */
  task: MaintenanceTask | null;
}

export function TaskForm({ vehicle, log, task }: TaskFormProps): ReactElement {
  const formatter = useFormatter();
  const { createId } = useServices().adapters;
  const now = { date: useToday(), odometerM: useLiveOdometer(vehicle) };
  const form = useDefinedForm(defineTaskForm(formatter, task, now));
  const { control, getFieldState, trigger } = form;
  const [name, monthsText] = useWatch({ control, name: ['name', 'intervalMonths'] });
  const recordCount = log.records.filter(({ taskId }) => taskId === task?.id).length;

  const formScreen = useFormScreen(
    form,
    (sql, details: TaskDetails) =>
      task
        ? updateMaintenanceTask(sql, task.id, details)
        : insertMaintenanceTask(sql, { ...details, id: createId(), vehicleId: vehicle.id }),
    'Reminder saved',
  );

  // The error for two blank intervals is on the distance field, and entering months resolves it.
  useEffect(() => {
    if (getFieldState('intervalM').invalid) trigger('intervalM');
  }, [monthsText, getFieldState, trigger]);

  function applySuggestion(suggestion: TaskSuggestion): void {
    form.reset(
      { ...form.getValues(), ...formatIntervalInput(formatter, suggestion) },
      { keepDefaultValues: true },
    );
  }

  return (
    <FormContent {...formScreen}>
      {!task && (
        <SuggestionChips
          vehicleType={vehicle.type}
          existingTasks={log.tasks}
          selectedName={name}
          onSelect={applySuggestion}
        />
      )}
      <TextField control={control} name="name" label="Task" placeholder="What needs doing" />
      <TextField
        control={control}
        name="intervalM"
        label="Distance interval"
        suffix={formatter.units.distance.symbol}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="intervalMonths"
        label="Time interval"
        hint="Set one or both. Whichever comes first counts."
        suffix="months"
        inputMode="numeric"
      />
      {recordCount === 0 && (
        <FormProvider {...form}>
          <ReadingFields vehicle={vehicle} dateLabel="Last done on" odometerLabel="Last done at" />
        </FormProvider>
      )}
      {task && (
        <DeleteTaskButton
          task={task}
          recordCount={recordCount}
          leaveGuard={formScreen.leaveGuard}
        />
      )}
    </FormContent>
  );
}
