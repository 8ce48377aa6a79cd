import { Appearance } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import type { Settings } from '@/lib/settings';

/** Makes the system's own dialogs, bars and share sheet follow the rider's theme. */
export function syncSystemAppearance(settingsStore: StoreApi<Settings>): void {
  settingsStore.subscribe(({ theme }, previous) => {
    if (theme !== previous.theme)
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  });
}
