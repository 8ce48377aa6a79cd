import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoKeepAwake } from './expoKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let calls;

beforeEach(() => {
  calls = [];
  activateKeepAwakeAsync.mockImplementation(async (tag) => calls.push(`activate ${tag}`));
  deactivateKeepAwake.mockImplementation(async (tag) => calls.push(`deactivate ${tag}`));
});

it('releases the tag before it activates it', async () => {
  await expoKeepAwake.activate();
  expect(calls).toEqual(['deactivate waywiser', 'activate waywiser']);
});

it('ends deactivated when a deactivation overlaps an activation', async () => {
  await Promise.all([expoKeepAwake.activate(), expoKeepAwake.deactivate()]);
  expect(calls.at(-1)).toBe('deactivate waywiser');
});

it('activates after a deactivation that failed', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('no Activity'));
  await expect(expoKeepAwake.deactivate()).rejects.toThrow('no Activity');
  await expoKeepAwake.activate();
  expect(calls.at(-1)).toBe('activate waywiser');
});
