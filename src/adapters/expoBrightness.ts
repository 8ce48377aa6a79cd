import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import type { BrightnessAdapter } from './types';

export function createExpoBrightness(): BrightnessAdapter {
  /** The rider's brightness while the screen is dimmed, else null. */
  let originalLevel: number | null = null;

  return {
    async dim(level) {
      originalLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(Math.min(originalLevel, level));
    },
    async restore() {
      if (originalLevel === null) return;
      // Android overrides only the window, and its adaptive mode has no level to set again.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(originalLevel);
      originalLevel = null;
    },
  };
}
