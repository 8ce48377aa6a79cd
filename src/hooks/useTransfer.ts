import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { TransferOptions } from '@/services/dataTransfer';
import { useServices } from './useServices';

export interface Transfer<Result> {
  /** A call while the transfer runs is ignored. */
  start(): void;
  cancel(): void;
  isRunning: boolean;
  fraction: number;
  /** Null unless the last run completed. */
  result: Result | null;
  /** Null unless the last run failed; a cancelled run has no error. */
  error: Error | null;
}

/** Runs an export or import with progress, keeps the screen on, and cancels it on unmount. */
export function useTransfer<Result>(
  perform: (options: TransferOptions) => Promise<Result>,
  { startsOnMount = false } = {},
): Transfer<Result> {
  const { keepAwake } = useServices().adapters;
  // Whole percents, so that the screen renders a hundred times at most.
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, data, error, isPending } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn({ signal }: AbortController) {
      setPercent(0);
      // Timers stop when the phone locks, and the transfer with them.
      keepAwake.activate().catch(() => undefined);
      try {
        return await perform({ signal, onProgress: (done) => setPercent(Math.floor(100 * done)) });
      } catch (failure) {
        if (signal.aborted) return null;
        throw failure;
      } finally {
        controllerRef.current = null;
        keepAwake.deactivate().catch(() => undefined);
      }
    },
  });

  const start = useCallback(() => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutate(controllerRef.current);
  }, [mutate]);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (startsOnMount) start();
    return cancel;
  }, [startsOnMount, start, cancel]);

  return {
    start,
    cancel,
    isRunning: isPending,
    fraction: percent / 100,
    result: data ?? null,
    error,
  };
}
