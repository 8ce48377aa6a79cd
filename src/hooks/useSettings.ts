import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/lib/settings';
import { useServices } from './useServices';
import { useShowSnackbar } from './useShowSnackbar';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const showSnackbar = useShowSnackbar();
  return useCallback(
    (changes) => {
      settings
        .update(changes)
        .catch(() => showSnackbar('This setting could not be saved for next time.'));
    },
    [settings, showSnackbar],
  );
}
