import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FileReference } from '@/adapters/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useGpxImport } from '@/hooks/useGpxImport';
import { useVehicles } from '@/hooks/useVehicles';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { GpxSelection } from '@/services/gpx/types';
import { GpxImportProgress } from './GpxImportProgress';
import { formatSelectionCounts, GpxTrackChooser } from './GpxTrackChooser';
import { ImportError } from './ImportError';
import { ImportResult } from './ImportResult';

function GpxImportResult({ selection }: { selection: GpxSelection }): ReactElement {
  const formatter = useFormatter();
  const vehicle = useVehicles().data?.find(({ id }) => id === selection.vehicleId);
  const title = `${formatSelectionCounts(formatter, selection)} imported`;

  if (vehicle === undefined || selection.rideTracks.length === 0) {
    return (
      <ImportResult
        title={title}
        message="Find your routes under Navigate route on the Ride tab."
        action={{ label: 'Show routes', onPress: () => router.replace('/route') }}
      />
    );
  }
  const odometerText = joinMeasurement(formatter.formatOdometer(vehicle.totalOdometerM));
  return (
    <ImportResult
      title={title}
      message={`Find your rides in History. The odometer of ${vehicle.name} reads ${odometerText}.`}
    />
  );
}

/** The content and footer of "Import data" for GPX files. Remount it to read other `files`. */
export function GpxImport({ files }: { files: readonly FileReference[] }): ReactElement {
  const { state, save } = useGpxImport(files, { isRoutesOnly: false });
  switch (state.step) {
    case 'choosing':
      return <GpxTrackChooser preview={state.preview} onImport={save} />;
    case 'done':
      return <GpxImportResult selection={state.selection} />;
    case 'failed':
      return <ImportError error={state.error} />;
    default:
      return <GpxImportProgress state={state} fileCount={files.length} />;
  }
}
