import * as Haptics from 'expo-haptics';
import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe.each([
  ['playImpact', Haptics.impactAsync, Haptics.ImpactFeedbackStyle.Heavy],
  ['playSuccess', Haptics.notificationAsync, Haptics.NotificationFeedbackType.Success],
])('%s', (method, playFeedback, expectedStyle) => {
  it(`plays the ${expectedStyle} feedback`, () => {
    playFeedback.mockResolvedValue(undefined);
    expoHaptics[method]();
    expect(playFeedback).toHaveBeenLastCalledWith(expectedStyle);
  });

  it('handles a rejection', () => {
    const rejection = Promise.reject(new Error('no vibrator'));
    jest.spyOn(rejection, 'catch');
    playFeedback.mockReturnValue(rejection);
    expoHaptics[method]();
    expect(rejection.catch).toHaveBeenCalled();
  });
});
