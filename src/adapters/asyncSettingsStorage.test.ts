import { createAsyncSettingsStorage } from './asyncSettingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads what an earlier instance wrote under the same key', async () => {
  await createAsyncSettingsStorage('settings').write('{"theme":"dark"}');
  expect(await createAsyncSettingsStorage('settings').read()).toBe('{"theme":"dark"}');
});

it('reads null for a key that was never written', async () => {
  expect(await createAsyncSettingsStorage('unused').read()).toBeNull();
});
