import { useEffect, useState } from 'react';
import type { FileReference } from '@/adapters/types';
import { useFilePicker } from './useFilePicker';
import { useServices } from './useServices';

interface PickedFiles {
  /** Null until the rider has picked files. `key` changes with every pick. */
  selection: { key: string; files: FileReference[] } | null;
  /** Opens the system picker; cancelling it changes nothing. */
  pickFiles(): void;
  clearSelection(): void;
}

/** Holds the picker's temporary copies, and deletes them once they are no longer selected. */
export function usePickedFiles(): PickedFiles {
  const { adapters } = useServices();
  const [selection, setSelection] = useState<PickedFiles['selection']>(null);
  const pickFiles = useFilePicker((files) => setSelection({ key: adapters.createId(), files }));

  useEffect(
    () => () => {
      // The next launch deletes any copy that this fails to.
      for (const file of selection?.files ?? []) {
        adapters.files.deleteTemporaryFile(file).catch(() => undefined);
      }
    },
    [adapters, selection],
  );

  return { selection, pickFiles, clearSelection: () => setSelection(null) };
}
