import type { Ride } from '@/lib/models';
import { parseWallClock } from '@/lib/time';

/** Returns the title that a ride has until the rider gives it one, from its local start time. */
export function getDefaultRideTitle(startedAt: Ride['startedAt']): string {
  const hour = parseWallClock(startedAt).getUTCHours();
  if (hour < 5 || hour >= 22) return 'Night ride';
  if (hour < 12) return 'Morning ride';
  return hour < 17 ? 'Afternoon ride' : 'Evening ride';
}

export function getRideTitle(ride: Pick<Ride, 'title' | 'startedAt'>): string {
  return ride.title ?? getDefaultRideTitle(ride.startedAt);
}
