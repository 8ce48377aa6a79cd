import { type ReactElement, useState } from 'react';
import type { Action } from '@/hooks/useAction';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  dialog: { title: string; message: string; confirmLabel?: string };
  action: Action;
}

/** A button that runs `action` once the rider has confirmed `dialog`. */
export function DeleteButton({ label, dialog, action }: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="dangerText"
        isBusy={action.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialog}
        confirmLabel={dialog.confirmLabel ?? 'Delete'}
        isVisible={isConfirming}
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          action.run();
        }}
      />
    </>
  );
}
