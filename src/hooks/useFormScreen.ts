import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { SqlDriver } from '@/adapters/types';
import { useDatabaseAction } from './useAction';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';
import { useServices } from './useServices';

interface FormScreen {
  leaveGuard: LeaveGuard;
  isSaving: boolean;
  onSave(): void;
}

/** Returns the props of `FormContent`: Save validates `form`, calls `write` and leaves the screen. */
export function useFormScreen<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  write: (sql: SqlDriver, values: Output) => Promise<void>,
  successMessage?: string,
): FormScreen {
  const { haptics } = useServices().adapters;
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const save = useDatabaseAction(write, { successMessage });

  async function saveAndLeave(values: Output): Promise<void> {
    if (!(await save.run(values))) return;
    haptics.playSuccess();
    leaveGuard.leave();
  }

  return { leaveGuard, isSaving: save.isPending, onSave: form.handleSubmit(saveAndLeave) };
}
