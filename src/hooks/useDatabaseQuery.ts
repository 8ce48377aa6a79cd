import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SqlDriver } from '@/adapters/types';
import { useServices } from './useServices';

/**
 * Reads from the database, and again after every action (see `useAction`). `read` resolves to null
 * for a missing record. Pass `isImmutable` for large results that no action changes.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (sql: SqlDriver) => Promise<Data>,
  { isImmutable = false } = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    ...(isImmutable && { staleTime: 'static', gcTime: 0, structuralSharing: false }),
  });
}
