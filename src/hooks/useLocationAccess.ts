import { useQuery } from '@tanstack/react-query';
import type { LocationAccess } from '@/adapters/types';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Android's quick settings switch location off without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 3000;

/** Undefined until the first check has finished. Checked again on every return to the app. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices().adapters;
  return useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
    enabled: useIsAppActive(),
    staleTime: 0,
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
  }).data;
}
