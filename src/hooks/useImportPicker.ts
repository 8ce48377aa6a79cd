import { router } from 'expo-router';
import { useFilePicker } from './useFilePicker';

/** Returns a function that opens the system picker, and then "Import data" for the picked files. */
export function useImportPicker(): () => void {
  return useFilePicker((files) =>
    router.navigate({ pathname: '/backup/import', params: { files: JSON.stringify(files) } }),
  );
}
