import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenFooter } from '@/components/common/Screen';
import { useFuelEntries } from '@/hooks/useFuelEntries';
import { useImportPicker } from '@/hooks/useImportPicker';
import type { VehicleWithTotals } from '@/lib/models';
import { FuelEntryList } from './FuelEntryList';

/** Fills a `Screen` under its header: it brings its own scrolling list and footer. */
export function FuelLogTab({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const pickFiles = useImportPicker();
  return (
    <>
      <QueryContent query={useFuelEntries(vehicle.id)} skeletonHeights={[250, 290]}>
        {(entries) =>
          entries.length > 0 ? (
            <FuelEntryList vehicle={vehicle} entries={entries} />
          ) : (
            <EmptyState
              icon="gas-station-outline"
              title="No fill-ups logged"
              message="Log two full tanks to see your consumption, costs and range."
            >
              <Button
                label="Import from Fuelio or Fuelly"
                icon="tray-arrow-down"
                variant="text"
                onPress={pickFiles}
              />
            </EmptyState>
          )
        }
      </QueryContent>
      <ScreenFooter>
        <Button
          label="Add fill-up"
          icon="gas-station-outline"
          size="large"
          onPress={() => router.push({ pathname: '/fuel/new', params: { vehicleId: vehicle.id } })}
        />
      </ScreenFooter>
    </>
  );
}
