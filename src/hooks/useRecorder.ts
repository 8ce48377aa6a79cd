import { useStore } from 'zustand';
import type { RecorderState } from '@/services/rideRecorder/types';
import { useServices } from './useServices';

/** Subscribes to one value of the recorder. Select narrowly: the state changes with every fix. */
export function useRecorder<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useServices().rideRecorder.store, select);
}

export function useIsRideActive(): boolean {
  return useRecorder((state) => state.rideState !== 'idle');
}
