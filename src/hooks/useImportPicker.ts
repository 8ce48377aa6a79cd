import { router } from 'expo-router';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that opens the system picker, and then "Import data" for the picked files. */
export function useImportPicker(): () => void {
  const { adapters } = useServices();
  const pick = useAction(
    async () => {
      const files = await adapters.files.pickFiles();
      if (files.length === 0) return;
      router.navigate({ pathname: '/backup/import', params: { files: JSON.stringify(files) } });
    },
    { failureMessage: 'That file could not be opened. Check your free storage and try again.' },
  );
  return () => void pick.run();
}
