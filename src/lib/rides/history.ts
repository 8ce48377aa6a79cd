import type { Ride } from '@/lib/models';

export interface HistoryFilter {
  vehicleId: string | null;
  searchText: string;
}

export type HistoryRide = Omit<Ride, 'note' | 'endedAt' | 'totalTimeS' | 'routeId'> & {
  thumbnail: string;
};

export interface MonthTotals {
  /** `yyyy-MM` */
  month: string;
  rideCount: number;
  distanceM: number;
}

export type HistoryItem =
  | { kind: 'month'; key: string; totals: MonthTotals }
  | { kind: 'ride'; key: string; ride: HistoryRide };

/** Puts a month header before each ride whose local month differs from the previous ride's. */
export function createHistoryItems(
  rides: HistoryRide[],
  monthTotals: MonthTotals[],
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let totals: MonthTotals | undefined;
  for (const ride of rides) {
    if (!totals || !ride.startedAt.startsWith(totals.month)) {
      totals = monthTotals.find(({ month }) => ride.startedAt.startsWith(month));
      if (totals) items.push({ kind: 'month', key: `month of ${ride.id}`, totals });
    }
    items.push({ kind: 'ride', key: ride.id, ride });
  }
  return items;
}
