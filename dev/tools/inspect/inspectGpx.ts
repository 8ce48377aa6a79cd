import type { FileAdapter, FileReference } from '@/adapters/types';
import type { LatLon } from '@/lib/models';
import { measureLine } from '@/lib/navigation/measuredLine';
import { findTurns, type TurnDirection } from '@/lib/navigation/turns';
import { readGpxFile } from '@/services/gpx/readGpxFile';

export interface InspectedRoute {
  name: string;
  pointCount: number;
  lengthM: number;
  turns: (LatLon & { direction: TurnDirection })[];
}

/** Returns the routes that importing `file` gives. Throws an `UnsupportedFileError`. */
export async function inspectGpx(
  files: FileAdapter,
  file: FileReference,
): Promise<{ kind: 'gpx'; routes: InspectedRoute[] }> {
  const routes = (await readGpxFile(files, file)).map(({ name, segments }) => {
    const line = measureLine(segments.flat());
    const turns = findTurns(line).map(({ routeIndex, direction }) => {
      const { lat, lon } = line.points[routeIndex];
      return { lat, lon, direction };
    });
    return { name, pointCount: line.points.length, lengthM: line.lengthM, turns };
  });
  return { kind: 'gpx', routes };
}
