import { expect, test } from '../fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a wide window shows the portrait layout at phone size', async ({ app }) => {
  await app.open('/', 'realistic');

  await expect.poll(async () => (await app.getButton('Start').boundingBox())?.width).toBe(358);
});
