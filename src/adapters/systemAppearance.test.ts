import { Appearance } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { syncSystemAppearance } from './systemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  const store = createStore(() => ({ theme: 'light' }));
  syncSystemAppearance(store);

  store.setState({ theme });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
