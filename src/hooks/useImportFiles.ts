import { useEffect, useState } from 'react';
import { z } from 'zod';
import type { FileAdapter, FileReference } from '@/adapters/types';
import type { FileKind } from '@/lib/backup/fileKind';
import { recognizeFiles } from '@/services/dataImporter/recognizeFiles';
import { useServices } from './useServices';

/** The route parameters of "Import data". */
export interface ImportSource {
  /** A file that another app handed over. */
  uri?: string;
  /** The picker's `FileReference[]`, as JSON. */
  files?: string;
}

type ImportFilesState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; kind: FileKind; files: FileReference[] };

const pickedFilesSchema = z
  .array(z.object({ uri: z.string(), name: z.string(), sizeBytes: z.number() }))
  .min(1);

async function resolveFiles(adapter: FileAdapter, source: ImportSource): Promise<FileReference[]> {
  if (source.uri !== undefined) return [await adapter.resolveUri(source.uri)];
  return pickedFilesSchema.parse(JSON.parse(source.files ?? '[]'));
}

/** Recognises the files of `source`, and deletes the app's copies of them on unmount. */
export function useImportFiles({ uri, files }: ImportSource): ImportFilesState {
  const adapter = useServices().adapters.files;
  const [state, setState] = useState<ImportFilesState>({ status: 'loading' });

  useEffect(() => {
    const resolution = resolveFiles(adapter, { uri, files });
    resolution
      .then(async (resolvedFiles) => {
        const kind = await recognizeFiles(adapter, resolvedFiles);
        setState({ status: 'ready', kind, files: resolvedFiles });
      })
      .catch((error) => setState({ status: 'error', error }));

    return () => {
      resolution
        .then((copies) => Promise.all(copies.map((copy) => adapter.deleteTemporaryFile(copy))))
        // The next launch deletes any copy that is left.
        .catch(() => undefined);
    };
  }, [adapter, uri, files]);

  return state;
}
