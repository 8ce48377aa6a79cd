import type { FileReference } from '@/adapters/types';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that opens the system picker. Cancelling it does not call `onPick`. */
export function useFilePicker(onPick: (files: FileReference[]) => void): () => void {
  const { adapters } = useServices();
  const pick = useAction(
    async () => {
      const files = await adapters.files.pickFiles();
      if (files.length > 0) onPick(files);
    },
    { failureMessage: 'That file could not be opened. Check your free storage and try again.' },
  );
  return () => void pick.run();
}
