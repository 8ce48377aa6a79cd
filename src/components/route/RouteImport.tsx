import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect } from 'react';
import type { FileReference } from '@/adapters/types';
import { GpxImportProgress } from '@/components/import/GpxImportProgress';
import { GpxTrackChooser } from '@/components/import/GpxTrackChooser';
import { ImportError } from '@/components/import/ImportError';
import { useGpxImport } from '@/hooks/useGpxImport';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';

interface RouteImportProps {
  files: readonly FileReference[];
  onChooseFile(): void;
  onClose(): void;
}

/** Takes the place of the route list while picked files are imported. Back returns to the list. */
export function RouteImport({ files, onChooseFile, onClose }: RouteImportProps): ReactElement {
  const { state, save } = useGpxImport(files, { isRoutesOnly: true });
  const showSnackbar = useShowSnackbar();
  usePreventRemove(true, onClose);

  useEffect(() => {
    if (state.step !== 'done') return;
    if (state.selection.routeTracks.length === 0) showSnackbar('Already in your routes');
    onClose();
  }, [state, showSnackbar, onClose]);

  switch (state.step) {
    case 'choosing':
      return <GpxTrackChooser preview={state.preview} onImport={save} />;
    case 'failed':
      return <ImportError error={state.error} onChooseFile={onChooseFile} />;
    default:
      return <GpxImportProgress state={state} fileCount={files.length} onCancel={onClose} />;
  }
}
