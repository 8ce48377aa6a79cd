import type { SqlDriver } from '@/adapters/types';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

/**
 * Deletes the record that the screen shows. It calls `leaveScreen` before queries are refreshed,
 * so that the rider does not land on the screen's not-found state.
 */
export function useDeleteAction(
  deleteRecord: (sql: SqlDriver) => Promise<void>,
  leaveScreen: () => void,
  successMessage: string,
): Action {
  const { database } = useServices();
  return useAction(
    async () => {
      await database.write(deleteRecord);
      leaveScreen();
    },
    { successMessage, failureMessage: 'That could not be deleted. Try again.' },
  );
}
