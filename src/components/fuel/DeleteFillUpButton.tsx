import type { ReactElement } from 'react';
import { DeleteButton } from '@/components/common/DeleteButton';
import { deleteFuelEntry } from '@/db/fuelEntryRepository';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useFormatter } from '@/hooks/useFormatter';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { FuelEntry } from '@/lib/models';

interface DeleteFillUpButtonProps {
  entry: FuelEntry;
  onDeleted(): void;
}

export function DeleteFillUpButton({ entry, onDeleted }: DeleteFillUpButtonProps): ReactElement {
  const { formatDate, formatVolume } = useFormatter();
  const deletion = useDeleteAction(
    (sql) => deleteFuelEntry(sql, entry.id),
    onDeleted,
    'Fill-up deleted',
  );
  const volumeText = joinMeasurement(formatVolume(entry.volumeL));
  return (
    <DeleteButton
      label="Delete fill-up"
      action={deletion}
      dialog={{
        title: 'Delete this fill-up?',
        message: `The ${volumeText} from ${formatDate(entry.date, 'dayYear')} will be removed from your log and your figures.`,
      }}
    />
  );
}
