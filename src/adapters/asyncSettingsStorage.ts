import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from './types';

export function createAsyncSettingsStorage(key: string): SettingsStorage {
  return {
    read: () => AsyncStorage.getItem(key),
    write: (text) => AsyncStorage.setItem(key, text),
  };
}
