import type { FileReference } from '@/adapters/types';
import type { GpxTrack } from '@/lib/gpx/gpxTrack';
import type { ReplayedTrack } from '@/lib/gpx/replayTrack';
import type { Services } from '../createServices';
import type { Checkpoint } from '../dataTransfer';

/** What one track of a file would become. It holds no points, so any number of files fit. */
export interface TrackPreview {
  /** Unique within a preview. */
  key: string;
  file: FileReference;
  trackIndex: number;
  name: string;
  thumbnail: string;
  route: { lengthM: number; isSparse: boolean; isDuplicate: boolean };
  /** Null if the track has no usable times, or the preview leaves rides out. */
  ride: (ReplayedTrack['ride'] & { isDuplicate: boolean }) | null;
}

export interface RefusedFile {
  fileName: string;
  message: string;
}

export interface GpxPreview {
  /** At least one. */
  tracks: TrackPreview[];
  refusedFiles: RefusedFile[];
}

export interface GpxSelection {
  routeTracks: readonly TrackPreview[];
  rideTracks: readonly TrackPreview[];
  /** Required if there are `rideTracks`. */
  vehicleId: string | null;
}

/** What the two steps of a GPX import, preview and save, run with. */
export interface GpxImportContext {
  services: Pick<Services, 'adapters' | 'database' | 'settings'>;
  readTracks(file: FileReference): Promise<GpxTrack[]>;
  checkpoint: Checkpoint;
}
