import { useState } from 'react';
import type { VehicleWithTotals } from '@/lib/models';
import type { GpxSelection, TrackPreview } from '@/services/gpx/types';
import { useSetting } from './useSettings';
import { useActiveVehicles } from './useVehicles';

/** What tracks with usable times become. The others always become routes. */
type TimedTrackRole = 'ride' | 'route';

export interface TrackChoice {
  track: TrackPreview;
  /** Null if the track is offered as a route. */
  ride: TrackPreview['ride'];
  isDuplicate: boolean;
  isSelected: boolean;
}

interface GpxSelectionControls {
  choices: TrackChoice[];
  toggleTrack(key: string): void;
  timedTrackRole: TimedTrackRole;
  setTimedTrackRole(role: TimedTrackRole): void;
  /** The vehicles that can take rides; undefined while they load. */
  vehicles: VehicleWithTotals[] | undefined;
  selectVehicle(vehicleId: string): void;
  selection: GpxSelection;
}

/** Holds the rider's choices on a GPX preview. At first, every new track is selected. */
export function useGpxSelection(tracks: readonly TrackPreview[]): GpxSelectionControls {
  const [timedTrackRole, setTimedTrackRole] = useState<TimedTrackRole>('ride');
  const [deselectedKeys, setDeselectedKeys] = useState<string[]>([]);
  const [preferredVehicleId, selectVehicle] = useState(useSetting('lastVehicleId'));
  const vehicles = useActiveVehicles();
  const vehicle = vehicles?.find(({ id }) => id === preferredVehicleId) ?? vehicles?.at(0);

  const choices = tracks.map((track) => {
    const ride = timedTrackRole === 'ride' ? track.ride : null;
    const { isDuplicate } = ride ?? track.route;
    const isSelected = !isDuplicate && !deselectedKeys.includes(track.key);
    return { track, ride, isDuplicate, isSelected };
  });
  const selectedChoices = choices.filter(({ isSelected }) => isSelected);

  return {
    choices,
    toggleTrack: (key) =>
      setDeselectedKeys((keys) =>
        keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
      ),
    timedTrackRole,
    setTimedTrackRole,
    vehicles,
    selectVehicle,
    selection: {
      routeTracks: selectedChoices.filter(({ ride }) => ride === null).map(({ track }) => track),
      rideTracks: selectedChoices.filter(({ ride }) => ride !== null).map(({ track }) => track),
      vehicleId: vehicle?.id ?? null,
    },
  };
}
