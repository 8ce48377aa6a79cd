import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

/** Gives Jest's iOS `BackHandler` Android's behaviour. Call it before rendering. */
export function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });

  /** Calls the handlers, newest first, until one returns true. */
  return async function pressBack() {
    await act(async () => [...handlers].reverse().some((handler) => handler()));
  };
}

export function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}
