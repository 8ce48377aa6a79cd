import * as Speech from 'expo-speech';
import { expoSpeech } from './expoSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

let queuedTexts;

beforeEach(() => {
  queuedTexts = [];
  Speech.speak.mockImplementation((text) => queuedTexts.push(text));
  Speech.stop.mockImplementation(async () => (queuedTexts = []));
});

it('speaks English in an audio session of its own', async () => {
  await expoSpeech.speak('Turn left');
  expect(Speech.speak).toHaveBeenLastCalledWith('Turn left', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

it('keeps only the latest of two overlapping prompts', async () => {
  await Promise.all([expoSpeech.speak('Turn left'), expoSpeech.speak('Turn right')]);
  expect(queuedTexts).toEqual(['Turn right']);
});

it('stops a prompt that has not started yet', async () => {
  await Promise.all([expoSpeech.speak('Turn left'), expoSpeech.stop()]);
  expect(queuedTexts).toEqual([]);
});
