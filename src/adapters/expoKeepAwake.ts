import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createSerialQueue } from '@/lib/serialQueue';
import type { KeepAwakeAdapter } from './types';

const KEEP_AWAKE_TAG = 'waywiser';

const enqueue = createSerialQueue();

async function renewKeepAwake(): Promise<void> {
  // Android ignores a tag that it still holds for a destroyed Activity.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export const expoKeepAwake: KeepAwakeAdapter = {
  activate: () => enqueue(renewKeepAwake),
  deactivate: () => enqueue(() => deactivateKeepAwake(KEEP_AWAKE_TAG)),
};
