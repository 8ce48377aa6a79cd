import * as Speech from 'expo-speech';
import { createSerialQueue } from '@/lib/serialQueue';
import type { SpeechAdapter } from './types';

const enqueue = createSerialQueue();

async function replacePrompt(text: string): Promise<void> {
  // Android queues prompts, and a late prompt is a wrong one.
  await Speech.stop();
  // Prompts are English; a session of its own keeps iOS from pausing the rider's music.
  Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
}

export const expoSpeech: SpeechAdapter = {
  speak: (text) => enqueue(() => replacePrompt(text)),
  stop: () => enqueue(Speech.stop),
};
