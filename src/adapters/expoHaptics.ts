import * as Haptics from 'expo-haptics';
import type { HapticsAdapter } from './types';

export const expoHaptics: HapticsAdapter = {
  playImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => undefined);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
  },
};
