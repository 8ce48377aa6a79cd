import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from '@/lib/serialQueue';
import type { BrightnessAdapter } from './types';

/** The first of Android's 255 steps; 0 switches the backlight off on some phones. */
const LOWEST_ANDROID_LEVEL = 1 / 255;

/** Android's adaptive mode does not reveal its level, so only the lowest cannot exceed it. */
async function getLevelLowerBound(): Promise<number> {
  const mode = await Brightness.getSystemBrightnessModeAsync();
  if (mode === Brightness.BrightnessMode.AUTOMATIC) return LOWEST_ANDROID_LEVEL;
  return Brightness.getBrightnessAsync();
}

export function createExpoBrightness(): BrightnessAdapter {
  // `dim` reads before it sets, and a `restore` in between would leave the screen dimmed.
  const enqueue = createSerialQueue();
  /** The level before `dim`; null while the screen is not dimmed. */
  let originalLevel: number | null = null;

  async function dim(level: number): Promise<void> {
    originalLevel ??= await getLevelLowerBound();
    await Brightness.setBrightnessAsync(Math.min(originalLevel, level));
  }

  async function restore(): Promise<void> {
    if (originalLevel === null) return;
    // Android overrides only the window, which returns to the system's level or adaptive mode.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(originalLevel);
    originalLevel = null;
  }

  return { dim: (level) => enqueue(() => dim(level)), restore: () => enqueue(restore) };
}
