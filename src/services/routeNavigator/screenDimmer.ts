import type { DeviceAdapters } from '@/adapters/types';
import {
  createDimmingState,
  DIMMED_BRIGHTNESS,
  shouldDim,
  updateDimming,
} from '@/lib/navigation/dimming';
import type { Guidance } from '@/lib/navigation/guidance';

/** Fixes may stop at a standstill, so the timeouts are also checked at this interval. */
const CHECK_INTERVAL_MS = 1000;

export interface ScreenDimmer {
  /** Allows dimming until the returned function is called, which restores the brightness. */
  enable(): () => void;
  handleGuidance(guidance: Guidance): void;
  handleTouch(): void;
}

export function createScreenDimmer({
  brightness,
  getNowMs,
}: Pick<DeviceAdapters, 'brightness' | 'getNowMs'>): ScreenDimmer {
  let state = createDimmingState(getNowMs());
  let isEnabled = false;
  let isDimmed = false;

  function applyBrightness(): void {
    const isDimmingDue = isEnabled && shouldDim(state, getNowMs());
    if (isDimmingDue === isDimmed) return;
    isDimmed = isDimmingDue;
    const change = isDimmed ? brightness.dim(DIMMED_BRIGHTNESS) : brightness.restore();
    // Navigation carries on at the current brightness.
    change.catch(() => undefined);
  }

  function handleTouch(): void {
    state = { ...state, lastTouchAtMs: getNowMs() };
    applyBrightness();
  }

  return {
    enable() {
      isEnabled = true;
      handleTouch();
      const timer = setInterval(applyBrightness, CHECK_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        isEnabled = false;
        applyBrightness();
      };
    },
    handleGuidance(guidance) {
      state = updateDimming(state, guidance, getNowMs());
      applyBrightness();
    },
    handleTouch,
  };
}
