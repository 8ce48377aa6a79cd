import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextField } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { useRenameRoute } from '@/hooks/useRoutes';
import { routeNameSchema } from '@/lib/gpx/routeName';
import type { Route } from '@/lib/models';

const renameSchema = z.object({ name: routeNameSchema });

interface RenameRouteSheetProps {
  route: Pick<Route, 'id' | 'name'>;
  onClose(): void;
}

export function RenameRouteSheet({ route, onClose }: RenameRouteSheetProps): ReactElement {
  const renameRoute = useRenameRoute();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: route.name },
  });
  const saveName = handleSubmit(async ({ name }) => {
    if (await renameRoute.run({ id: route.id, name })) onClose();
  });

  return (
    <>
      <Sheet
        isVisible
        title="Rename route"
        onDismiss={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <TextField
          control={control}
          name="name"
          label="Name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => saveName()}
        />
        <Button
          label="Save"
          size="large"
          isBusy={renameRoute.isPending}
          onPress={() => saveName()}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title="Discard the new name?"
        message={`The route will still be called “${route.name}”.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
