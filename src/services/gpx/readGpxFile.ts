import type { FileAdapter, FileReference } from '@/adapters/types';
import type { GpxTrack } from '@/lib/gpx/gpxTrack';
import { readGpx } from '@/lib/gpx/readGpx';
import { readTextFile } from '../textFiles';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** Parsing is synchronous and holds the whole document in memory. */
const MAX_GPX_SIZE_MB = 25;

export async function readGpxFile(files: FileAdapter, file: FileReference): Promise<GpxTrack[]> {
  const text = await readTextFile(files, file, MAX_GPX_SIZE_MB);
  // The caller's progress screen has to be drawn before parsing blocks the thread.
  await yieldToEventLoop();
  return readGpx(text, file.name);
}

/** Returns a `readGpxFile` that caches its last result, so a single file is parsed only once. */
export function createGpxFileReader(
  files: FileAdapter,
): (file: FileReference) => Promise<GpxTrack[]> {
  let cache: { file: FileReference; tracks: GpxTrack[] } | undefined;
  return async (file) => {
    if (cache?.file !== file) cache = { file, tracks: await readGpxFile(files, file) };
    return cache.tracks;
  };
}
