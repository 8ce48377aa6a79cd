import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { BrightnessAdapter } from '@/adapters/types';
import { colorSchemes } from '@/constants/theme';

const useIsDimmed = create(() => false);

/** Shows dimming as a dark overlay. */
export const overlayBrightness: BrightnessAdapter = {
  dim: async () => useIsDimmed.setState(true),
  restore: async () => useIsDimmed.setState(false),
};

export function DimOverlay(): ReactElement | null {
  return useIsDimmed() ? <View testID="dimOverlay" style={styles.overlay} /> : null;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colorSchemes.dark.backdrop,
    pointerEvents: 'none',
  },
});
