import { colorSchemes } from '@/constants/theme';
import { buildVehicle } from '../builders/records';
import { openTab, press, renderApp, screen } from '../renderApp';

test('acceptance check 11: theme', async () => {
  const { adapters } = await renderApp({
    vehicles: [buildVehicle()],
    settings: { theme: 'light' },
  });
  const darkTitleStyle = { color: colorSchemes.dark.primary };
  await openTab('Settings');

  await press('Dark', 'radio');

  expect(
    screen.getByRole('heading', { name: 'Waywiser', includeHiddenElements: true }),
  ).toHaveStyle(darkTitleStyle);
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: colorSchemes.dark.onSurface,
  });
  screen.unmount();
  await renderApp({ adapters });
  expect(screen.getByRole('heading', { name: 'Waywiser' })).toHaveStyle(darkTitleStyle);
});
