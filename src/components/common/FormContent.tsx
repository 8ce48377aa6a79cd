import type { ReactElement, ReactNode } from 'react';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ScreenContent, ScreenFooter } from './Screen';

interface FormContentProps {
  leaveGuard: LeaveGuard;
  isSaving: boolean;
  onSave(): void;
  children: ReactNode;
}

/** The body of a form screen: its fields, Save, and the question before changes are lost. */
export function FormContent({
  leaveGuard,
  isSaving,
  onSave,
  children,
}: FormContentProps): ReactElement {
  return (
    <>
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        <Button label="Save" size="large" isBusy={isSaving} onPress={onSave} />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={leaveGuard.isConfirming}
        title="Discard your changes?"
        message="What you have entered here has not been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={leaveGuard.confirm}
        onCancel={leaveGuard.cancel}
      />
    </>
  );
}
