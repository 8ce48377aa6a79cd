import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FileReference } from '@/adapters/types';
import { previewGpxFiles } from '@/services/gpx/previewGpxFiles';
import { createGpxFileReader } from '@/services/gpx/readGpxFile';
import { saveGpxSelection } from '@/services/gpx/saveGpxSelection';
import type { GpxImportContext, GpxPreview, GpxSelection } from '@/services/gpx/types';
import { useRefreshQueries } from './useRefreshQueries';
import { useServices } from './useServices';

export type GpxImportState =
  | { step: 'reading' | 'saving'; fraction?: number }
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
  const refreshQueries = useRefreshQueries();
  const [readTracks] = useState(() => createGpxFileReader(services.adapters.files));
  const [state, setState] = useState<GpxImportState>({ step: 'reading' });
  const isCancelledRef = useRef(false);
  // A double tap arrives before the render that would remove the button.
  const hasStartedSavingRef = useRef(false);

  function createContext(step: 'reading' | 'saving'): GpxImportContext {
    function reportProgress(fraction: number): void {
      if (isCancelledRef.current) throw new Error('The GPX import was cancelled');
      if (files.length > 1) setState({ step, fraction });
    }
    return { services, readTracks, reportProgress };
  }

  function showFailure(error: unknown): void {
    setState({ step: 'failed', error });
  }

  async function save(selection: GpxSelection): Promise<void> {
    if (hasStartedSavingRef.current) return;
    hasStartedSavingRef.current = true;
    setState({ step: 'saving' });
    await saveGpxSelection(createContext('saving'), selection);
    await refreshQueries();
    setState({ step: 'done', selection });
  }

  async function handlePreview(preview: GpxPreview): Promise<void> {
    const selection = isRoutesOnly ? getSoleRouteSelection(preview) : null;
    if (selection) await save(selection);
    else setState({ step: 'choosing', preview });
  }

  const startReading = useEffectEvent(() => {
    previewGpxFiles(createContext('reading'), files, { includesRides: !isRoutesOnly })
      .then(handlePreview)
      .catch(showFailure);
  });
  useEffect(() => {
    isCancelledRef.current = false;
    startReading();
    return () => {
      isCancelledRef.current = true;
    };
  }, []);

  return { state, save: (selection) => void save(selection).catch(showFailure) };
}
