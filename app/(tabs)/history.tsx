import { type ReactElement, useState } from 'react';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { HistoryHeader } from '@/components/history/HistoryHeader';
import { HistoryList } from '@/components/history/HistoryList';
import { NoMatchingRides, NoRides } from '@/components/history/NoRides';
import { VehicleFilter } from '@/components/history/VehicleFilter';
import { useHistory } from '@/hooks/useHistory';
import { useRecorder } from '@/hooks/useRecorder';
import { useVehicles } from '@/hooks/useVehicles';

function FilteredHistory(): ReactElement {
  const vehicles = useVehicles().data ?? [];
  const [selectedVehicleId, setSelectedVehicleId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  // The filter lapses when its vehicle is deleted.
  const vehicleId = vehicles.find(({ id }) => id === selectedVehicleId)?.id ?? null;
  const history = useHistory({ vehicleId, searchText: searchText ?? '' });
  const hasRides = vehicles.some((vehicle) => vehicle.rideCount > 0);

  function clearFilters(): void {
    setSelectedVehicleId(null);
    setSearchText(null);
  }

  return (
    <Screen isTab>
      <HistoryHeader
        canSearch={hasRides}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      {hasRides && vehicles.length > 1 && (
        <VehicleFilter vehicles={vehicles} selectedId={vehicleId} onSelect={setSelectedVehicleId} />
      )}
      <QueryContent query={history} skeletonHeights={[20, 90, 90, 90, 90]}>
        {(items) => {
          if (!hasRides) return <NoRides />;
          if (items.length === 0) return <NoMatchingRides onClear={clearFilters} />;
          return (
            <HistoryList
              key={vehicleId}
              items={items}
              vehicles={vehicles}
              onEndReached={() =>
                history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
              }
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}

export default function HistoryScreen(): ReactElement {
  // Each ride resets the filters and the scroll position, which could hide it once it is saved.
  return <FilteredHistory key={useRecorder((state) => state.currentRide?.id)} />;
}
