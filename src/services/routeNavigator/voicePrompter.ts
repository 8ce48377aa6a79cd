import type { SpeechAdapter } from '@/adapters/types';
import { LENGTH_UNITS } from '@/lib/format/units';
import type { Guidance } from '@/lib/navigation/guidance';
import { updatePrompts } from '@/lib/navigation/prompts';
import type { SettingsStore } from '../settingsStore';

export interface VoicePrompter {
  handleGuidance(guidance: Guidance): void;
  stop(): void;
}

/** Speech is optional: its failures are ignored, since the screen shows every prompt too. */
export function createVoicePrompter(speech: SpeechAdapter, settings: SettingsStore): VoicePrompter {
  let givenKeys: readonly string[] = [];

  return {
    handleGuidance(guidance) {
      const { units, isVoiceMuted } = settings.store.getState();
      const update = updatePrompts(givenKeys, guidance, LENGTH_UNITS[units]);
      givenKeys = update.givenKeys;
      if (update.text !== null && !isVoiceMuted) speech.speak(update.text).catch(() => undefined);
    },
    stop() {
      speech.stop().catch(() => undefined);
    },
  };
}
