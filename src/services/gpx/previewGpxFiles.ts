import type { FileReference } from '@/adapters/types';
import { listRideSpans } from '@/db/rideRepository';
import { listRouteSummaries } from '@/db/routeRepository';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import { createRoute, isSparseRoute } from '@/lib/gpx/createRoute';
import type { GpxTrack } from '@/lib/gpx/gpxTrack';
import { replayTrack } from '@/lib/gpx/replayTrack';
import { getRideSpan, isCoveredBy } from '@/lib/gpx/rideSpan';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import type { GpxImportContext, GpxPreview, RefusedFile, TrackPreview } from './types';

type TrackPreviewer = (track: GpxTrack) => Omit<TrackPreview, 'key' | 'file' | 'trackIndex'>;

/** The previewer marks a track as a duplicate if it is stored, or equals one that it was given. */
async function createTrackPreviewer(
  { adapters, database, settings }: GpxImportContext['services'],
  includesRides: boolean,
): Promise<TrackPreviewer> {
  const nowMs = adapters.getNowMs();
  const knownRouteIds = new Set((await database.read(listRouteSummaries)).map(({ id }) => id));
  const knownSpans = includesRides ? await database.read(listRideSpans) : [];

  function previewRide(track: GpxTrack): TrackPreview['ride'] {
    const replayedTrack = replayTrack(track, settings.store.getState(), nowMs);
    if (replayedTrack === null) return null;
    const span = getRideSpan(replayedTrack);
    const isDuplicate = knownSpans.some((knownSpan) => isCoveredBy(span, knownSpan));
    if (!isDuplicate) knownSpans.push(span);
    return { ...replayedTrack.ride, isDuplicate };
  }

  return (track) => {
    const route = createRoute(track.name, track.segments.flat(), nowMs);
    const isDuplicate = knownRouteIds.has(route.id);
    knownRouteIds.add(route.id);
    return {
      name: track.name,
      thumbnail: encodeThumbnail(route.points),
      route: { lengthM: route.lengthM, isSparse: isSparseRoute(route), isDuplicate },
      ride: includesRides ? previewRide(track) : null,
    };
  };
}

function describeRefusals(refusedFiles: readonly RefusedFile[]): string {
  const [{ fileName, message }] = refusedFiles;
  return refusedFiles.length === 1
    ? message
    : `None of these files can be imported. ${fileName}: ${message}`;
}

/** Reads `files` and writes nothing. Throws an `UnsupportedFileError` if all are refused. */
export async function previewGpxFiles(
  { services, readTracks, checkpoint }: GpxImportContext,
  files: readonly FileReference[],
  { includesRides }: { includesRides: boolean },
): Promise<GpxPreview> {
  const previewTrack = await createTrackPreviewer(services, includesRides);
  const tracks: TrackPreview[] = [];
  const refusedFiles: RefusedFile[] = [];

  for (const [fileIndex, file] of files.entries()) {
    try {
      for (const [trackIndex, track] of (await readTracks(file)).entries()) {
        await checkpoint(fileIndex / files.length);
        tracks.push({
          key: `${fileIndex}:${trackIndex}`,
          file,
          trackIndex,
          ...previewTrack(track),
        });
      }
    } catch (error) {
      if (!(error instanceof UnsupportedFileError)) throw error;
      refusedFiles.push({ fileName: file.name, message: error.message });
    }
    await checkpoint((fileIndex + 1) / files.length);
  }

  if (tracks.length === 0) throw new UnsupportedFileError(describeRefusals(refusedFiles));
  return { tracks, refusedFiles };
}
