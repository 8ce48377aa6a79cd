import { useMemo } from 'react';
import { type FuelSummary, summariseFuelLog } from '@/lib/fuel/fuelSummary';
import type { Vehicle } from '@/lib/models';
import { useFuelEntries } from './useFuelEntries';

/** Every figure is null while the log loads, and for a vehicle that is not motorised. */
export function useFuelSummary({ id, motorised, tankCapacityL }: Vehicle): FuelSummary {
  const entries = useFuelEntries(id).data;
  return useMemo(
    () => summariseFuelLog(motorised && entries ? entries : [], tankCapacityL),
    [entries, motorised, tankCapacityL],
  );
}
