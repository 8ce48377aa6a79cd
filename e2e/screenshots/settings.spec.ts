import { test } from '../fixtures';

test('Settings', async ({ app }) => {
  await app.open('/settings', 'realistic');
  await app.capture('settings', { isWide: true });
  await app.getText('Map tiles').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('settings-privacy');
});
