import * as Speech from 'expo-speech';
import type { SpeechAdapter } from './types';

export const expoSpeech: SpeechAdapter = {
  async speak(text) {
    // Android queues prompts, and a late prompt is a wrong one.
    await Speech.stop();
    // Prompts are English; a session of its own keeps iOS from pausing the rider's music.
    Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
  },
  stop: () => Speech.stop(),
};
