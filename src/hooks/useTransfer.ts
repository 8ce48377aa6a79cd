import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { TransferOptions } from '@/services/dataTransfer';
import { useRefreshQueries } from './useRefreshQueries';
import { useServices } from './useServices';

export interface Transfer<Result, Input = void> {
  /** A call while the transfer runs is ignored. */
  start(input: Input): void;
  cancel(): void;
  isRunning: boolean;
  fraction: number;
  /** Null unless the last run completed. */
  result: Result | null;
  /** Null unless the last run failed; a cancelled run has no error. */
  error: Error | null;
}

type Perform<Result, Input = void> = (options: TransferOptions, input: Input) => Promise<Result>;

/** Reads or writes files with progress, keeps the screen on, and cancels on unmount. */
function useTransfer<Result, Input>(perform: Perform<Result, Input>): Transfer<Result, Input> {
  const { adapters, rideRecorder } = useServices();
  // Whole percents, so that the screen renders a hundred times at most.
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, data, error, isPending } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn({ signal, input }: { signal: AbortSignal; input: Input }) {
      setPercent(0);
      // Timers stop when the phone locks, and the transfer with them.
      adapters.keepAwake.activate().catch(() => undefined);
      try {
        const onProgress = (fraction: number): void => setPercent(Math.floor(100 * fraction));
        return await perform({ signal, onProgress }, input);
      } catch (failure) {
        if (signal.aborted) return null;
        throw failure;
      } finally {
        controllerRef.current = null;
        // An active ride holds the same lock, and releases it when it stops.
        if (rideRecorder.store.getState().rideState === 'idle') {
          adapters.keepAwake.deactivate().catch(() => undefined);
        }
      }
    },
  });

  const start = useCallback(
    (input: Input) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutate({ signal: controllerRef.current.signal, input });
    },
    [mutate],
  );
  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  return {
    start,
    cancel,
    isRunning: isPending,
    fraction: percent / 100,
    result: data ?? null,
    error,
  };
}

/** A transfer that starts on mount. */
export function useImmediateTransfer<Result>(perform: Perform<Result>): Transfer<Result> {
  const transfer = useTransfer(perform);
  const { start } = transfer;
  useEffect(() => start(), [start]);
  return transfer;
}

/** A transfer that writes to the database, and then refreshes all queries. */
export function useImportTransfer<Result, Input = void>(
  perform: Perform<Result, Input>,
): Transfer<Result, Input> {
  const { haptics } = useServices().adapters;
  const refreshQueries = useRefreshQueries();
  return useTransfer(async (options, input: Input) => {
    const result = await perform(options, input);
    await refreshQueries();
    haptics.playSuccess();
    return result;
  });
}
