import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createSettingsStore } from './settingsStore';

test('an update is loaded by the next launch', async () => {
  const adapters = createFakeAdapters();
  await createSettingsStore(adapters).update({ theme: 'dark' });

  const settings = createSettingsStore(adapters);
  await settings.load();

  expect(settings.store.getState().theme).toBe('dark');
});

test('damaged stored text gives the defaults', async () => {
  const adapters = createFakeAdapters();
  await adapters.settingsStorage.write('{"theme": "da');

  const settings = createSettingsStore(adapters);
  await settings.load();

  expect(settings.store.getState().theme).toBe('system');
});
