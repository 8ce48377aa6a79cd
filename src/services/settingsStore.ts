import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceAdapters } from '@/adapters/types';
import { createSerialQueue } from '@/lib/serialQueue';
import { getDefaultSettings, parseSettings, type Settings } from '@/lib/settings';

export interface SettingsStore {
  store: StoreApi<Settings>;
  load(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not be stored for the next launch. */
  update(changes: Partial<Settings>): Promise<void>;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '{}');
  } catch {
    // Damaged settings must not keep the rider from the rides; the defaults apply.
    return {};
  }
}

export function createSettingsStore(
  adapters: Pick<DeviceAdapters, 'settingsStorage' | 'getLocale'>,
): SettingsStore {
  const defaults = getDefaultSettings(adapters.getLocale().regionCode);
  const store = createStore<Settings>(() => defaults);
  const enqueue = createSerialQueue();

  return {
    store,
    load: () =>
      enqueue(async () => {
        store.setState(parseSettings(parseJson(await adapters.settingsStorage.read()), defaults));
      }),
    update(changes) {
      store.setState(changes);
      const text = JSON.stringify(store.getState());
      return enqueue(() => adapters.settingsStorage.write(text));
    },
  };
}
