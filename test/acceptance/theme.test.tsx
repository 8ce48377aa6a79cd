import { colorSchemes } from '@/constants/theme';
import { buildVehicle } from '../builders/records';
import { openTab, press, renderApp, screen } from '../renderApp';

test('acceptance check 11: theme', async () => {
  const { adapters } = await renderApp({
    vehicles: [buildVehicle()],
    settings: { theme: 'light' },
  });
  const darkTextStyle = { color: colorSchemes.dark.onSurface };
  await openTab('Settings');

  await press('Dark', 'radio');

  expect(screen.getByText('Navigate route', { includeHiddenElements: true })).toHaveStyle(
    darkTextStyle,
  );
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle(darkTextStyle);
  screen.unmount();
  await renderApp({ adapters });
  expect(screen.getByText('Navigate route')).toHaveStyle(darkTextStyle);
});
