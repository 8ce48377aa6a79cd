import { useState } from 'react';
import type { FileReference } from '@/adapters/types';
import { createCheckpoint, type TransferOptions } from '@/services/dataTransfer';
import { previewGpxFiles } from '@/services/gpx/previewGpxFiles';
import { createGpxFileReader } from '@/services/gpx/readGpxFile';
import { saveGpxSelection } from '@/services/gpx/saveGpxSelection';
import type { GpxImportContext, GpxPreview, GpxSelection } from '@/services/gpx/types';
import { useServices } from './useServices';
import { useImmediateTransfer, useImportTransfer } from './useTransfer';

export type GpxImportState =
  | { step: 'reading' | 'saving'; fraction: number }
  | { step: 'choosing'; preview: GpxPreview }
  | { step: 'done'; selection: GpxSelection }
  | { step: 'failed'; error: unknown };

interface GpxImport {
  state: GpxImportState;
  save(selection: GpxSelection): void;
}

/** Returns the selection for a preview that leaves nothing to choose, and otherwise null. */
function getSoleRouteSelection({ tracks, refusedFiles }: GpxPreview): GpxSelection | null {
  if (tracks.length > 1 || refusedFiles.length > 0) return null;
  const routeTracks = tracks.filter(({ route }) => !route.isDuplicate);
  return { routeTracks, rideTracks: [], vehicleId: null };
}

/**
 * Reads `files` once, on mount; unmounting cancels the step in progress. With `isRoutesOnly`, no
 * ride is offered and a sole route is saved without a question.
 */
export function useGpxImport(
  files: readonly FileReference[],
  { isRoutesOnly }: { isRoutesOnly: boolean },
): GpxImport {
  const services = useServices();
  const [readTracks] = useState(() => createGpxFileReader(services.adapters.files));

  function createContext(options: TransferOptions): GpxImportContext {
    return { services, readTracks, checkpoint: createCheckpoint(options) };
  }

  const saving = useImportTransfer(async (options, selection: GpxSelection) => {
    await saveGpxSelection(createContext(options), selection);
    return selection;
  });
  const reading = useImmediateTransfer(async (options) => {
    const includesRides = !isRoutesOnly;
    const preview = await previewGpxFiles(createContext(options), files, { includesRides });
    const selection = isRoutesOnly ? getSoleRouteSelection(preview) : null;
    if (selection) saving.start(selection);
    return preview;
  });

  function getState(): GpxImportState {
    const error = reading.error ?? saving.error;
    if (error) return { step: 'failed', error };
    if (saving.result) return { step: 'done', selection: saving.result };
    if (saving.isRunning) return { step: 'saving', fraction: saving.fraction };
    if (reading.result) return { step: 'choosing', preview: reading.result };
    return { step: 'reading', fraction: reading.fraction };
  }

  return { state: getState(), save: saving.start };
}
