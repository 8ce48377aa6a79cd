import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createExpoBrightness } from './expoBrightness';

jest.mock('expo-brightness', () => ({
  BrightnessMode: jest.requireActual('expo-brightness').BrightnessMode,
  getSystemBrightnessModeAsync: jest.fn(),
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let screenLevel;
let brightness;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  screenLevel = 0.8;
  brightness = createExpoBrightness();
  Brightness.getSystemBrightnessModeAsync.mockResolvedValue(Brightness.BrightnessMode.UNKNOWN);
  Brightness.getBrightnessAsync.mockImplementation(async () => screenLevel);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => (screenLevel = level));
});

it('dims to the given level', async () => {
  await brightness.dim(0.1);
  expect(screenLevel).toBe(0.1);
});

it('never raises a lower level', async () => {
  screenLevel = 0.03;
  await brightness.dim(0.1);
  expect(screenLevel).toBe(0.03);
});

it('restores the level from before two overlapping dims', async () => {
  await Promise.all([brightness.dim(0.1), brightness.dim(0.1)]);
  await brightness.restore();
  expect(screenLevel).toBe(0.8);
});

it('applies a restore that overlaps a dim after it', async () => {
  await Promise.all([brightness.dim(0.1), brightness.restore()]);
  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.1], [0.8]]);
});

it('reads the level again for each dim', async () => {
  await brightness.dim(0.1);
  await brightness.restore();
  screenLevel = 0.5;
  await brightness.dim(0.1);
  await brightness.restore();
  expect(screenLevel).toBe(0.5);
});

it('sets nothing on a restore without a dim', async () => {
  await brightness.restore();
  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
});

it('can repeat a failed restore', async () => {
  await brightness.dim(0.1);
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(brightness.restore()).rejects.toThrow('refused');
  await brightness.restore();
  expect(screenLevel).toBe(0.8);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('dims to the lowest level in adaptive mode', async () => {
    Brightness.getSystemBrightnessModeAsync.mockResolvedValue(Brightness.BrightnessMode.AUTOMATIC);
    await brightness.dim(0.1);
    expect(screenLevel).toBe(1 / 255);
  });

  it('restores by removing the override, not by setting a level', async () => {
    await brightness.dim(0.1);
    await brightness.restore();
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
    expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.1]]);
  });
});
