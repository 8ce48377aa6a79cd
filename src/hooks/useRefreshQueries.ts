import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that reads every shown query again. Call it after any write. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    // A form that opens later must not start from an outdated cached result.
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    return queryClient.invalidateQueries();
  };
}
