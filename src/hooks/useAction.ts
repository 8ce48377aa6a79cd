import { useRef, useState } from 'react';
import type { SqlDriver } from '@/adapters/types';
import { useRefreshQueries } from './useRefreshQueries';
import { useServices } from './useServices';
import { useShowSnackbar } from './useShowSnackbar';

export interface Action<Input = void> {
  /** Resolves to whether the action succeeded. A call during a pending one is ignored. */
  run(input: Input): Promise<boolean>;
  isPending: boolean;
}

interface ActionMessages {
  successMessage?: string;
  failureMessage?: string;
}

const DEFAULT_FAILURE_MESSAGE = 'That could not be saved. Check your free storage and try again.';

/** Wraps something the rider asks for: refreshes all queries after it, and reports its outcome. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  { successMessage, failureMessage = DEFAULT_FAILURE_MESSAGE }: ActionMessages = {},
): Action<Input> {
  const refreshQueries = useRefreshQueries();
  const showSnackbar = useShowSnackbar();
  const [isPending, setIsPending] = useState(false);
  // A double tap arrives before the render that would disable the button.
  const isRunningRef = useRef(false);

  async function run(input: Input): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await perform(input);
      await refreshQueries();
      if (successMessage) showSnackbar(successMessage);
      return true;
    } catch {
      showSnackbar(failureMessage);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}

/** An action that runs `write` in one transaction. */
export function useDatabaseAction<Input = void>(
  write: (sql: SqlDriver, input: Input) => Promise<unknown>,
  messages?: ActionMessages,
): Action<Input> {
  const { database } = useServices();
  return useAction((input: Input) => database.write((sql) => write(sql, input)), messages);
}
